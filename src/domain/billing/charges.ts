import { groupBy } from '@/domain/groupBy';
import { multiplyPence, sumBy } from '@/domain/money/pence';
import type { InvoiceEntry, InvoiceLine, LocalDate, Pence } from '@/types/api';

/** The quantity of one item, such as a day's food. */
export const ONE_ITEM_HUNDREDTHS = 100;

/** A quantity of one category at one unit price on one date. A negative quantity reverses an earlier charge. */
export type Charge = Pick<InvoiceEntry, 'date' | 'category' | 'quantityHundredths' | 'unitPence'>;

/** A line with the dated charges that add up to it. */
export interface ChargedLine {
  line: InvoiceLine;
  charges: Charge[];
}

export function sumQuantities(charges: readonly Pick<Charge, 'quantityHundredths'>[]): number {
  return sumBy(charges, (charge) => charge.quantityHundredths);
}

export function getPriceKey({ category, unitPence }: Charge): string {
  return `${category} ${unitPence}`;
}

/** Returns the total of charges as an invoice rounds it: once for each category and unit price. */
export function getChargesPence(charges: readonly Charge[]): Pence {
  return sumBy([...groupBy(charges, getPriceKey).values()], (group) =>
    multiplyPence(sumQuantities(group), group[0].unitPence),
  );
}

/** Returns the charges that turn billedCharges into dueCharges. All of them must have one date. */
export function subtractCharges(dueCharges: readonly Charge[], billedCharges: readonly Charge[]): Charge[] {
  const differences: Charge[] = [];
  function addCharge({ date, category, unitPence }: Charge, quantityHundredths: number) {
    const difference = differences.find((other) => other.category === category && other.unitPence === unitPence);
    if (difference) {
      difference.quantityHundredths += quantityHundredths;
    } else {
      differences.push({ date, category, unitPence, quantityHundredths });
    }
  }
  billedCharges.forEach((charge) => addCharge(charge, -charge.quantityHundredths));
  dueCharges.forEach((charge) => addCharge(charge, charge.quantityHundredths));
  return differences.filter(({ quantityHundredths }) => quantityHundredths !== 0);
}

/** Adds what is already billed for the date and category of charge, which the server checks when it sends. */
export function toEntry(charge: Charge, billedByDate: ReadonlyMap<LocalDate, Charge[]>): InvoiceEntry {
  const billedCharges = billedByDate.get(charge.date)?.filter(({ category }) => category === charge.category) ?? [];
  return {
    ...charge,
    billedQuantityHundredths: sumQuantities(billedCharges),
    billedPence: sumBy(billedCharges, (billed) => multiplyPence(billed.quantityHundredths, billed.unitPence)),
  };
}
