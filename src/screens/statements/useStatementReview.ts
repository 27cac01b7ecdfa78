import { useMemo, useState } from 'react';
import { showToast } from '@/components/overlay/toast';
import { recordMatches, type ConfirmedMatch } from '@/database/commands/statements';
import { getLedger } from '@/database/queries/statements';
import { groupBy } from '@/domain/groupBy';
import { formatPence, sumBy } from '@/domain/money/pence';
import { matchCredits } from '@/domain/statement/matchCredits';
import type { Statement } from '@/domain/statement/readStatement';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useToday } from '@/hooks/useNow';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { Id } from '@/types/api';

/** Matches statement again whenever an invoice or payment changes, on this device or another. */
export function useStatementReview(statement: Statement) {
  const { database } = useWorkspace();
  const today = useToday();
  const { data: ledger, error, retry } = useLiveQuery(getLedger);
  const [skippedIds, setSkippedIds] = useState<ReadonlySet<Id>>(new Set());

  // At a weekend a bank dates a transfer on the next working day, and a payment cannot be in the future.
  const credits = useMemo(() => statement.credits.filter(({ date }) => date <= today), [statement, today]);
  const matchesByStatus = useMemo(
    () => ledger && groupBy(matchCredits(credits, ledger, skippedIds), ({ status }) => status),
    [credits, ledger, skippedIds],
  );

  async function confirmMatches(matches: readonly ConfirmedMatch[]) {
    await database.write((writer) => recordMatches(writer, matches));
    showToast({ message: `${formatPence(sumBy(matches, ({ credit }) => credit.amountPence))} recorded` });
  }

  return {
    matchesByStatus,
    unpaidInvoices: ledger?.invoices.filter(({ balancePence }) => balancePence > 0) ?? [],
    postdatedCount: statement.credits.length - credits.length,
    error,
    retry,
    confirmMatches,
    skipCredit: (creditId: Id) => setSkippedIds(new Set([...skippedIds, creditId])),
  };
}
