import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { ValueRow } from '@/components/ValueRow';
import { formatPence, sumBy } from '@/domain/money/pence';
import type { Match, MatchStatus } from '@/domain/statement/matchCredits';
import type { Statement } from '@/domain/statement/readStatement';
import { formatCount } from '@/domain/text/formatText';
import { formatDateRange } from '@/domain/time/formatDate';
import { colors } from '@/styles/tokens';
import { MATCH_STATUS_CHIPS, MATCH_STATUSES } from './matchStatuses';

interface StatementSummaryProps {
  statement: Statement;
  matchesByStatus: Map<MatchStatus, Match[]>;
  postdatedCount: number;
}

export function StatementSummary({
  statement: { credits, debitCount },
  matchesByStatus,
  postdatedCount,
}: StatementSummaryProps) {
  const formatTotal = (status: MatchStatus) =>
    formatPence(sumBy(matchesByStatus.get(status) ?? [], ({ credit }) => credit.amountPence));
  const leadStatus = matchesByStatus.has('recorded') && !matchesByStatus.has('certain') ? 'recorded' : 'certain';
  const start = credits[0]?.date;
  const end = credits[credits.length - 1]?.date;
  const notes = [
    start && end && `Money in, ${formatDateRange({ start, end })}.`,
    debitCount > 0 && `${formatCount(debitCount, 'outgoing payment')} ignored.`,
  ];

  return (
    <>
      <Card variant="lead" eyebrow={leadStatus === 'certain' ? 'Ready to record' : 'Recorded'}>
        <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
          {formatTotal(leadStatus)}
        </Text>
        {MATCH_STATUSES.filter((status) => status !== leadStatus && matchesByStatus.has(status)).map((status) => (
          <ValueRow key={status} label={MATCH_STATUS_CHIPS[status].label} value={formatTotal(status)} />
        ))}
        <Text variant="caption" color={colors.textMuted}>
          {notes.filter(Boolean).join(' ')}
        </Text>
      </Card>
      {postdatedCount > 0 && (
        <Notice
          variant="warning"
          title={`${formatCount(postdatedCount, 'payment')} dated after today`}
          message="Choose this file again once that date has come."
        />
      )}
    </>
  );
}
