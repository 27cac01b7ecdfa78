import { useState } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DividedList } from '@/components/DividedList';
import { EmptyState } from '@/components/EmptyState';
import { IconTile } from '@/components/IconTile';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ListRow } from '@/components/ListRow';
import { PeriodNavigator } from '@/screens/invoices/PeriodNavigator';
import { ProgressBar } from '@/components/ProgressBar';
import { QueryFallback } from '@/components/QueryFallback';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { ValueRow } from '@/components/ValueRow';
import { getFundingSummary, type ChildFunding, type FundingSummary } from '@/database/queries/funding';
import { getChildName } from '@/domain/child/childName';
import { getFundingTerm } from '@/domain/contract/funding';
import { formatHundredths, formatPence, sumBy } from '@/domain/money/pence';
import { preventLineBreaks } from '@/domain/text/formatText';
import { formatDate, formatDateRange } from '@/domain/time/formatDate';
import { addDays } from '@/domain/time/localDate';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useToday } from '@/hooks/useNow';
import type { ScreenProps } from '@/navigation/routes';
import { ChildAvatar } from '@/screens/children/ChildAvatar';
import { TermDatesNotice } from '@/screens/contracts/TermDatesNotice';
import { HistoryGate } from '@/screens/sync/syncGates';
import { SyncMark } from '@/screens/sync/SyncMark';
import type { CouncilPayment, LocalDate } from '@/types/api';
import { CouncilPaymentDialog } from './CouncilPaymentDialog';

function TermTotalsCard({ summary: { children, payments } }: { summary: FundingSummary }) {
  const expectedPence = sumBy(children, (item) => item.expectedPence);
  const receivedPence = sumBy(payments, (payment) => payment.amountPence);
  return (
    <Card variant="lead" eyebrow="Expected from the council">
      <Text variant="display">{formatPence(expectedPence)}</Text>
      {expectedPence > 0 && (
        <ProgressBar label="Share received" progress={Math.min(receivedPence / expectedPence, 1)} />
      )}
      <ValueRow
        label="Funded hours"
        value={`${formatHundredths(sumBy(children, (item) => item.fundedHundredths))} h`}
      />
      <ValueRow label="Received" value={formatPence(receivedPence)} />
      <ValueRow
        label={receivedPence > expectedPence ? 'More than expected' : 'Still to come'}
        value={formatPence(Math.abs(expectedPence - receivedPence))}
      />
    </Card>
  );
}

function ChildFundingRow({ child, funding, fundedHundredths, expectedPence }: ChildFunding) {
  const navigation = useAppNavigation();
  const rateText =
    funding.councilRatePence > 0 ? `${formatPence(funding.councilRatePence)} an hour` : 'add the council’s rate';
  return (
    <ListRow
      title={getChildName(child)}
      subtitle={`${formatHundredths(fundedHundredths)} h ${funding.weeks === 'term' ? 'in term time' : 'stretched'} · ${preventLineBreaks(rateText)}`}
      leading={<ChildAvatar child={child} size={44} />}
      trailing={<Text variant="label">{formatPence(expectedPence)}</Text>}
      onPress={() => navigation.push('ChildDetail', { childId: child.id, tab: 'Contract' })}
    />
  );
}

function FundingLists({
  summary,
  onEditPayment,
}: {
  summary: FundingSummary;
  onEditPayment: (payment: CouncilPayment) => void;
}) {
  return (
    <>
      {summary.lacksTermDates && (
        <TermDatesNotice message="Some term dates are missing, so these funded hours may be too low." />
      )}
      <Card variant="list" title="Funded children">
        {summary.children.length === 0 && (
          <EmptyState
            isCompact
            title="No funded hours this term"
            message="Add funding to a child’s contract to see it here."
          />
        )}
        <DividedList>
          {summary.children.map((item) => (
            <ChildFundingRow key={item.child.id} {...item} />
          ))}
        </DividedList>
      </Card>
      <Card variant="list" title="Council payments">
        <DividedList>
          {summary.payments.map((payment) => (
            <ListRow
              key={payment.id}
              title={formatPence(payment.amountPence)}
              subtitle={[formatDate(payment.date, 'year'), payment.reference].filter(Boolean).join(' · ')}
              leading={<IconTile icon="business" tone="purple" size={44} />}
              action={<SyncMark recordId={payment.id} />}
              onPress={() => onEditPayment(payment)}
            />
          ))}
          {summary.payments.length === 0 && (
            <ListRow
              title="None yet"
              subtitle="Record each one as it reaches your bank."
              leading={<IconTile icon="business" tone="grey" size={44} />}
            />
          )}
        </DividedList>
      </Card>
    </>
  );
}

/** Shows the funding term that contains date, or today. */
export function FundingScreen({ route }: ScreenProps<{ date?: LocalDate }>) {
  const navigation = useAppNavigation();
  const today = useToday();
  const [term, setTerm] = useState(getFundingTerm(route.params.date ?? today));
  const [editor, setEditor] = useState<{ payment?: CouncilPayment } | null>(null);
  const { data: summary, error, retry } = useLiveQuery(getFundingSummary, term);

  return (
    <Screen
      header={<ScreenHeader title="Funding" onBack={navigation.goBack} />}
      sidePanel={summary ? <TermTotalsCard summary={summary} /> : !error && <Skeleton height={220} />}
      footer={<Button label="Record a payment" icon="add" size="large" onPress={() => setEditor({})} />}
    >
      <Card>
        <PeriodNavigator
          title={term.name}
          subtitle={formatDateRange(term)}
          periodName="term"
          onPrevious={() => setTerm(getFundingTerm(addDays(term.start, -1)))}
          onNext={() => setTerm(getFundingTerm(addDays(term.end, 1)))}
        />
      </Card>
      <HistoryGate>
        {summary && <FundingLists summary={summary} onEditPayment={(payment) => setEditor({ payment })} />}
        {!summary && <QueryFallback error={error} onRetry={retry} />}
      </HistoryGate>
      {editor && <CouncilPaymentDialog term={term} payment={editor.payment} onClose={() => setEditor(null)} />}
    </Screen>
  );
}
