import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { SectionHeader } from '@/components/SectionHeader';
import { findParentChild, listVisits } from '@/database/queries/parentHome';
import { formatDate } from '@/domain/time/formatDate';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useToday } from '@/hooks/useNow';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import type { ScreenProps } from '@/navigation/routes';
import { spacing } from '@/styles/tokens';
import type { Id, ParentAttendance } from '@/types/api';

import { VisitRow } from './VisitRow';

const VISIT_CARD_HEIGHT = 76;

export function AttendanceHistoryScreen({ route }: ScreenProps<{ childId: Id }>) {
  const { childId } = route.params;
  const navigation = useAppNavigation();
  const today = useToday();
  const child = useLiveQuery(findParentChild, childId).data;
  const { data: visits, error, retry, loadMore } = usePagedQuery(listVisits, childId);

  function renderVisit(visit: ParentAttendance, index: number) {
    const month = formatDate(visit.date, 'monthYear');
    const newerVisit = visits?.[index - 1];
    const isFirstOfMonth = !newerVisit || formatDate(newerVisit.date, 'monthYear') !== month;
    return (
      <>
        {isFirstOfMonth && (
          <View style={[styles.month, newerVisit && styles.earlierMonth]}>
            <SectionHeader title={month} />
          </View>
        )}
        <VisitRow visit={visit} today={today} />
      </>
    );
  }

  const header = <ScreenHeader title="Attendance" subtitle={child?.firstName} onBack={navigation.goBack} />;
  return (
    <Screen variant="narrowFixed" header={header}>
      {error ? (
        <ErrorState onRetry={retry} />
      ) : (
        <PagedList
          items={visits}
          getKey={(visit) => visit.id}
          renderItem={renderVisit}
          estimatedRowHeight={VISIT_CARD_HEIGHT}
          onEndReached={loadMore}
          emptyState={<EmptyState title="No days yet" message="Each drop-off and pick-up will appear here." />}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  month: { paddingBottom: spacing.md },
  earlierMonth: { paddingTop: spacing.lg },
});
