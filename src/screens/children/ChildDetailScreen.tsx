import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Notice } from '@/components/Notice';
import { QueryFallback } from '@/components/QueryFallback';
import { SegmentedControl } from '@/components/SegmentedControl';
import { listDayAttendance, loadCareTerms } from '@/database/queries/attendance';
import { findChild } from '@/database/queries/children';
import type { RecordReader } from '@/database/RecordReader';
import { getAttendanceStatus } from '@/domain/attendance/attendanceStatus';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayout } from '@/hooks/useLayout';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useToday } from '@/hooks/useNow';
import type { ScreenProps } from '@/navigation/routes';
import { spacing } from '@/styles/tokens';
import type { Id, LocalDate } from '@/types/api';

import { ChildProfileHeader } from './ChildProfileHeader';
import { CHILD_TABS, type ChildTab, type ChildTabName } from './childTabs';
import { useRestoreChild } from './useRestoreChild';

/** The keyboard leaves less than this on a phone, and on a tablet in landscape. */
const MIN_HEIGHT_FOR_HEADER_AND_THREAD = 640;

async function findChildWithStatus(reader: RecordReader, childId: Id, today: LocalDate) {
  const child = await findChild(reader, childId);
  if (!child) {
    return null;
  }
  const { bookings } = await loadCareTerms(reader, child, today);
  const records = (await listDayAttendance(reader, today)).filter((record) => record.childId === childId);
  return { child, status: getAttendanceStatus(records, bookings, today) };
}

interface ChildDetailPaneProps {
  childId: Id;
  initialTab?: ChildTabName;
  onBack?: () => void;
}

/** Keeps its tab when childId changes, so that children can be compared. */
export function ChildDetailPane({ childId, initialTab = 'Attendance', onBack }: ChildDetailPaneProps) {
  const { latestData: detail, error, retry } = useLiveQuery(findChildWithStatus, childId, useToday());
  const [tabName, setTabName] = useState(initialTab);
  const { isPhone } = useLayout();
  const window = useWindowDimensions();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const isHeaderHidden =
    tabName === 'Messages' && keyboardHeight > 0 && window.height - keyboardHeight < MIN_HEIGHT_FOR_HEADER_AND_THREAD;
  const restore = useRestoreChild();

  if (!detail) {
    return (
      <Screen header={onBack && <ScreenHeader title="Child" onBack={onBack} />}>
        {detail === undefined && <QueryFallback error={error} onRetry={retry} />}
        {detail === null && <EmptyState title="This child has been deleted" />}
      </Screen>
    );
  }

  const { child, status } = detail;
  const Tab: ChildTab = CHILD_TABS[tabName];
  const tabOptions = (Object.keys(CHILD_TABS) as ChildTabName[]).map((name) => ({ value: name, label: name }));
  return (
    <Screen
      variant="fixed"
      header={!isHeaderHidden && <ChildProfileHeader child={child} status={status} onBack={onBack} />}
    >
      <View style={[styles.tabBar, !isPhone && styles.tabletTabBar]}>
        {child.archived && (
          <Notice
            variant="info"
            icon="archive"
            message={`${child.firstName} is archived. Their records are kept.`}
            action={<Button label="Restore" variant="surface" onPress={() => restore(child)} />}
          />
        )}
        <SegmentedControl role="tab" label="Records" options={tabOptions} value={tabName} onChange={setTabName} />
      </View>
      <View style={styles.tab}>
        <Tab key={child.id} child={child} />
      </View>
    </Screen>
  );
}

export function ChildDetailScreen({ route: { params } }: ScreenProps<{ childId: Id; tab?: ChildTabName }>) {
  const navigation = useAppNavigation();
  return (
    <ChildDetailPane key={params.tab} childId={params.childId} initialTab={params.tab} onBack={navigation.goBack} />
  );
}

const styles = StyleSheet.create({
  tabBar: { gap: spacing.md },
  tabletTabBar: { paddingTop: spacing.md },
  tab: { flex: 1 },
});
