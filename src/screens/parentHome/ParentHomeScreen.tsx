import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Column } from '@/components/layout/Stack';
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
import { spacing } from '@/styles/tokens';

import { ChildDayCard } from './ChildDayCard';

const SUMMARY_COLUMN_WIDTH = 360;

function ParentHomeContent() {
  const { hasTwoPanes } = useLayout();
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
  return (
    <View style={[styles.sections, hasTwoPanes && styles.columns]}>
      <Column style={hasTwoPanes && styles.summaryColumn}>
        <CareUpdatesCard childList={childList} />
        {days.map((day) => (
          <ChildDayCard key={day.child.id} day={day} today={today} unreadCount={unreadCounts[day.child.id] ?? 0} />
        ))}
        <UnpaidInvoiceCards />
        {days.map(({ child }) => (
          <SharedProgressCheckCard key={child.id} childId={child.id} today={today} />
        ))}
        <CareLinksCard childList={childList} />
        <FamilyCalendarCard today={today} />
      </Column>
      <View style={hasTwoPanes && styles.observationColumn}>
        <LatestObservations />
      </View>
    </View>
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
  sections: { gap: spacing.lg },
  columns: { flexDirection: 'row', gap: spacing.xl },
  summaryColumn: { width: SUMMARY_COLUMN_WIDTH },
  observationColumn: { flex: 1 },
});
