import { useMemo, useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { ChoiceChips } from '@/components/ChoiceChips';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { QueryFallback } from '@/components/QueryFallback';
import type { Match, MatchStatus } from '@/domain/statement/matchCredits';
import type { Statement } from '@/domain/statement/readStatement';
import { formatCount } from '@/domain/text/formatText';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSyncState } from '@/hooks/useSyncState';
import { ReviewScreen } from '@/screens/csv/ReviewScreen';
import { HistoryGate } from '@/screens/sync/syncGates';
import { AssignCreditDialog } from './AssignCreditDialog';
import { MatchRow } from './MatchRow';
import { MATCH_STATUS_CHIPS, MATCH_STATUSES } from './matchStatuses';
import { StatementSummary } from './StatementSummary';
import { useStatementReview } from './useStatementReview';

export function StatementReview({ header, statement }: { header: ReactNode; statement: Statement }) {
  const navigation = useAppNavigation();
  const hasHistory = useSyncState((state) => state.hasHistory);
  const review = useStatementReview(statement);
  const { matchesByStatus } = review;
  const confirmation = useAsyncAction(review.confirmMatches);
  const [requestedStatus, setRequestedStatus] = useState<MatchStatus | null>(null);
  const [openMatch, setOpenMatch] = useState<Match | null>(null);

  const shownStatus = requestedStatus && matchesByStatus?.has(requestedStatus) ? requestedStatus : null;
  const shownMatches = useMemo(
    () => (shownStatus ? [shownStatus] : MATCH_STATUSES).flatMap((status) => matchesByStatus?.get(status) ?? []),
    [matchesByStatus, shownStatus],
  );

  if (!hasHistory || !matchesByStatus) {
    return (
      <Screen header={header}>
        <HistoryGate>
          <QueryFallback error={review.error} onRetry={review.retry} />
        </HistoryGate>
      </Screen>
    );
  }

  const certainMatches = matchesByStatus.get('certain');
  const statusOptions = MATCH_STATUSES.filter((status) => matchesByStatus.has(status)).map((status) => ({
    value: status,
    label: `${MATCH_STATUS_CHIPS[status].label} (${matchesByStatus.get(status)?.length})`,
  }));
  const filter = statusOptions.length > 1 && (
    <ChoiceChips<MatchStatus | null>
      label="Show"
      options={[{ value: null, label: 'All' }, ...statusOptions]}
      value={shownStatus}
      onChange={setRequestedStatus}
    />
  );
  const footer = certainMatches ? (
    <Button
      label={`Record ${formatCount(certainMatches.length, 'payment')}`}
      icon="checkmark-done"
      size="large"
      isLoading={confirmation.isRunning}
      onPress={() => confirmation.run(certainMatches)}
    />
  ) : (
    <Button label="Done" size="large" variant="outline" onPress={navigation.goBack} />
  );

  return (
    <>
      <ReviewScreen
        header={header}
        summary={
          <StatementSummary
            statement={statement}
            matchesByStatus={matchesByStatus}
            postdatedCount={review.postdatedCount}
          />
        }
        filter={filter}
        footer={footer}
        renderList={(listHeader) => (
          <PagedList
            items={shownMatches}
            getKey={({ credit }) => credit.id}
            renderItem={(match) => <MatchRow match={match} onAssign={() => setOpenMatch(match)} />}
            header={listHeader}
            emptyState={
              <EmptyState
                isCompact
                title="No money in"
                message="Try a statement for other dates, or another account."
              />
            }
          />
        )}
      />
      {openMatch && (
        <AssignCreditDialog
          match={openMatch}
          unpaidInvoices={review.unpaidInvoices}
          onConfirm={(match) => review.confirmMatches([match])}
          onSkip={() => review.skipCredit(openMatch.credit.id)}
          onClose={() => setOpenMatch(null)}
        />
      )}
    </>
  );
}
