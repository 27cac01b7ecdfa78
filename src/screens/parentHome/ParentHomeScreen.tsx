import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Column, Row } from '@/components/layout/Stack';
import { QueryFallback } from '@/components/QueryFallback';
import { Skeleton } from '@/components/Skeleton';
import { listChildDays } from '@/database/queries/parentHome';
import { getParentSetting } from '@/database/queries/setting';
import { getFirstName } from '@/domain/text/formatText';
import { useLayout } from '@/hooks/useLayout';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useToday } from '@/hooks/useNow';
import { useWorkspace } from '@/hooks/useWorkspace';
import { FamilyCalendarCard } from '@/screens/absence/FamilyCalendarCard';
import { CareLinksCard, CareUpdatesCard } from '@/screens/care/ParentCareCards';
import { useUnreadCounts } from '@/screens/messages/useUnreadCounts';
import { LatestObservations } from '@/screens/observations/LatestObservations';
import { useInterruptedEditorRecovery } from '@/screens/observations/useInterruptedEditorRecovery';
import { UnpaidInvoiceCards } from '@/screens/parentInvoices/UnpaidInvoiceCards';
import { SharedProgressCheckCard } from '@/screens/progressCheck/SharedProgressCheckCard';

import { ChildDayCard } from './ChildDayCard';

const SUMMARY_COLUMN_WIDTH = 360;
/** The width below which the two columns stack, at the default font scale. */
const MIN_COLUMN_WIDTH = 320;

function ParentHomeContent() {
  const { isPhone, hasTwoPanes } = useLayout();
  const { fontScale } = useWindowDimensions();
  const today = useToday();
  const unreadCounts = useUnreadCounts();
  const { data: days, error, retry } = useLiveQuery(listChildDays, today);

  if (!days) {
    return <QueryFallback error={error} onRetry={retry} skeleton={<Skeleton height={148} />} />;
  }
  if (days.length === 0) {
    return (
      <EmptyState title="No children here yet" message="Ask your childminder to add you to your child’s record." />
    );
  }
  const childList = days.map(({ child }) => child);
  const columnStyle = [styles.column, { flexBasis: MIN_COLUMN_WIDTH * fontScale }];
  return (
    <Row gap="xl" align="stretch" isWrapping style={styles.columns}>
      <Column style={hasTwoPanes ? styles.summaryColumn : columnStyle}>
        <CareUpdatesCard childList={childList} />
        {days.map((day) => (
          <ChildDayCard key={day.child.id} day={day} today={today} unreadCount={unreadCounts[day.child.id] ?? 0} />
        ))}
        <UnpaidInvoiceCards />
        {days.map(({ child }) => (
          <SharedProgressCheckCard key={child.id} childId={child.id} today={today} />
        ))}
        {isPhone && <LatestObservations count={2} />}
        <CareLinksCard childList={childList} />
        <FamilyCalendarCard today={today} />
      </Column>
      {!isPhone && (
        <View style={columnStyle}>
          <LatestObservations count={4} />
        </View>
      )}
    </Row>
  );
}

export function ParentHomeScreen() {
  const { membership } = useWorkspace();
  const settingName = useLiveQuery(getParentSetting).data?.name ?? membership.settingName;
  useInterruptedEditorRecovery();
  return (
    <Screen header={<ScreenHeader eyebrow={settingName} title={`Hello, ${getFirstName(membership.displayName)}`} />}>
      <ParentHomeContent />
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { alignContent: 'stretch', flexGrow: 1 },
  column: { flexGrow: 1, flexShrink: 1 },
  summaryColumn: { width: SUMMARY_COLUMN_WIDTH },
});
