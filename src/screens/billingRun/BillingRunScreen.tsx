import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DividedList } from '@/components/DividedList';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Row } from '@/components/layout/Stack';
import { Notice } from '@/components/Notice';
import type { Option } from '@/components/option';
import { QueryFallback } from '@/components/QueryFallback';
import { PeriodNavigator } from '@/screens/invoices/PeriodNavigator';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import type { BillingRun } from '@/database/queries/billingRun';
import { getCycleRange, type BillingCycle } from '@/domain/billing/billingRun';
import { formatPence } from '@/domain/money/pence';
import { formatCount } from '@/domain/text/formatText';
import { formatDate, formatDateRange } from '@/domain/time/formatDate';
import { addDays, isInRange, type DateRange } from '@/domain/time/localDate';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useNow';
import { useIsOnline, useSyncState } from '@/hooks/useSyncState';
import { CategoryTotals } from '@/screens/invoices/CategoryTotals';
import { HistoryGate } from '@/screens/sync/syncGates';
import { BatchResults } from './BatchResults';
import { RunItemRow } from './RunItemRow';
import { sumTotals, useBillingRun, type BillingRunState } from './useBillingRun';

const CYCLE_OPTIONS: Option<BillingCycle>[] = [
  { value: 'month', label: 'Month' },
  { value: 'week', label: 'Week' },
];

interface PeriodCardProps {
  cycle: BillingCycle;
  period: DateRange;
  onChange: (cycle: BillingCycle, period: DateRange) => void;
}

function PeriodCard({ cycle, period, onChange }: PeriodCardProps) {
  const today = useToday();
  const selectCycle = (newCycle: BillingCycle) =>
    onChange(newCycle, getCycleRange(newCycle, isInRange(today, period) ? today : period.start));
  return (
    <Card>
      <Row gap="lg" isWrapping>
        <View style={styles.stepper}>
          <PeriodNavigator
            title={cycle === 'month' ? formatDate(period.start, 'monthYear') : formatDateRange(period)}
            periodName={cycle}
            onPrevious={() => onChange(cycle, getCycleRange(cycle, addDays(period.start, -1)))}
            onNext={() => onChange(cycle, getCycleRange(cycle, addDays(period.end, 1)))}
          />
        </View>
        <View style={styles.cycle}>
          <SegmentedControl label="Bill by" role="radio" options={CYCLE_OPTIONS} value={cycle} onChange={selectCycle} />
        </View>
      </Row>
    </Card>
  );
}

function RegisterPeriodNotice({ period, registerPeriod, items }: BillingRun) {
  if (registerPeriod.end === period.end || !items.some(({ fields }) => fields.periodEnd === registerPeriod.end)) {
    return null;
  }
  return (
    <Notice
      variant="info"
      message={`Contracts are billed for ${formatDate(period.start, 'monthYear')}. Everyone else is billed for ${formatDate(registerPeriod.start, 'monthYear')}, from your register.`}
    />
  );
}

function RunItemList({ run }: { run: BillingRunState }) {
  const navigation = useAppNavigation();
  const { data, error, retry } = run.query;
  if (!data) {
    return <QueryFallback error={error} onRetry={retry} />;
  }
  if (data.items.length === 0) {
    return (
      <EmptyState isCompact title="Nobody to invoice yet" message="Add a child, and their hours will appear here.">
        <Button label="Add a child" icon="add" onPress={() => navigation.navigate('ChildForm', {})} />
      </EmptyState>
    );
  }
  const items = [...data.items].sort(
    (first, second) => Number(second.state === 'ready') - Number(first.state === 'ready'),
  );
  return (
    <Card variant="list">
      <DividedList>
        {items.map((item) => (
          <RunItemRow key={item.child.id} item={item} run={run} />
        ))}
      </DividedList>
    </Card>
  );
}

function getSendLabel(invoiceCount: number, isOnline: boolean): string {
  if (!isOnline) {
    return 'Connect to send';
  }
  return invoiceCount === 0 ? 'Nothing to send' : `Send ${formatCount(invoiceCount, 'invoice')}`;
}

export function BillingRunScreen() {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const hasHistory = useSyncState((state) => state.hasHistory);
  const run = useBillingRun();
  const [cycle, setCycle] = useState<BillingCycle>('month');
  const selectedItems = hasHistory ? run.selectedItems : [];

  if (run.batch) {
    return <BatchResults batch={run.batch} onReview={run.closeBatch} />;
  }
  return (
    <Screen
      header={<ScreenHeader eyebrow="Invoices" title="Bill everyone" onBack={navigation.goBack} />}
      sidePanel={
        <Card variant="lead" eyebrow="Total to bill">
          <Text variant="display">{formatPence(sumTotals(selectedItems))}</Text>
          <CategoryTotals lines={selectedItems.flatMap(({ fields }) => fields.lines)} />
        </Card>
      }
      footer={
        <Button
          label={getSendLabel(selectedItems.length, isOnline)}
          icon={isOnline ? 'paper-plane' : 'cloud-offline'}
          size="large"
          isDisabled={!isOnline || selectedItems.length === 0}
          onPress={run.sendAction.run}
        />
      }
    >
      <HistoryGate>
        {run.period && (
          <PeriodCard
            cycle={cycle}
            period={run.period}
            onChange={(newCycle, period) => {
              setCycle(newCycle);
              run.setPeriod(period);
            }}
          />
        )}
        {run.query.data && <RegisterPeriodNotice {...run.query.data} />}
        <RunItemList run={run} />
      </HistoryGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cycle: { flexBasis: 200, flexGrow: 1 },
  stepper: { flexBasis: 280, flexGrow: 3, flexShrink: 1 },
});
