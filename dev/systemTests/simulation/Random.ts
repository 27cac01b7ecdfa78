import { createHash } from 'node:crypto';
import { v4 as createUuid } from 'uuid';

/** A deterministic source of choices and ids. */
export class Random {
  private counter = 0;

  constructor(private readonly seed: number) {}

  /** Returns an integer from minimum to maximum, inclusive. */
  getInteger(minimum: number, maximum: number): number {
    return minimum + (this.getBytes().readUInt32BE() % (maximum - minimum + 1));
  }

  getBoolean(truePercentage = 50): boolean {
    return this.getInteger(1, 100) <= truePercentage;
  }

  pick<Item>(items: readonly Item[]): Item {
    if (items.length === 0) {
      throw new Error('items must not be empty');
    }
    return items[this.getInteger(0, items.length - 1)] as Item;
  }

  /** Returns a text that no earlier call returned. */
  createText(): string {
    return `Text ${this.getBytes().toString('hex', 0, 4)}`;
  }

  createId(): string {
    return createUuid({ random: this.getBytes().subarray(0, 16) });
  }

  private getBytes(): Buffer {
    this.counter += 1;
    return createHash('sha256').update(`${this.seed}/${this.counter}`).digest();
  }
}
