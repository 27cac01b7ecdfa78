import { deriveId } from '@/domain/deriveId';
import type { Match } from '@/domain/statement/matchCredits';
import { SCHEMA_LIMITS } from '@/types/schemaLimits';
import type { RecordWriter } from '../RecordWriter';
import { recordPayment } from './payments';

export type ConfirmedMatch = Pick<Match, 'credit' | 'evidence' | 'allocations'>;

async function recordMatch(writer: RecordWriter, { credit, evidence, allocations }: ConfirmedMatch): Promise<void> {
  const rowPayments = await writer.list('payment', {
    fromDate: credit.date,
    toDate: credit.date,
    where: `data ->> 'statementRowId' = ?`,
    parameters: [credit.id],
  });
  if (rowPayments.some(({ reversedAt }) => reversedAt === null)) {
    return;
  }

  const isTaxFreeChildcare =
    evidence === 'taxFreeChildcare' || credit.tokens.references.some(({ hasSuffix }) => hasSuffix);
  for (const [index, { invoice, amountPence }] of allocations.entries()) {
    await recordPayment(writer, invoice.id, {
      // Two devices that import one row create the same records. A reversed payment keeps its id.
      id: deriveId('statementPayment', credit.id, rowPayments.length + index),
      statementRowId: credit.id,
      date: credit.date,
      amountPence,
      method: isTaxFreeChildcare ? 'taxFreeChildcare' : 'transfer',
      reference: Array.from(credit.description).slice(0, SCHEMA_LIMITS.ShortText.maxLength).join('').trim(),
    });
  }
}

/** Records a payment for each allocation, except for a credit that is already recorded. */
export async function recordMatches(writer: RecordWriter, matches: readonly ConfirmedMatch[]): Promise<void> {
  for (const match of matches) {
    await recordMatch(writer, match);
  }
}
