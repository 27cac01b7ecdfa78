import { discardChange, listRefusedChanges, retryChange } from '@/database/outbox/refusedChanges';
import type { RecordWriter } from '@/database/RecordWriter';
import type { ActionContext, Feature } from '../Feature';

async function resolveRefusedChange<Catalog>({ writer, random }: ActionContext<Catalog>): Promise<void> {
  const transaction = writer as unknown as RecordWriter;
  const changes = await listRefusedChanges(transaction);
  if (changes.length > 0) {
    await random.pick([retryChange, discardChange])(transaction, random.pick(changes));
  }
}

export const FEATURE: Feature = {
  childminderActions: { resolveRefusedChange },
  parentActions: { resolveRefusedChange },
};
