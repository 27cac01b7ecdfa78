import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ActionTile } from '@/components/ActionTile';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Grid } from '@/components/layout/Grid';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { QueryFallback } from '@/components/QueryFallback';
import { Text } from '@/components/Text';
import { findDiaryDay } from '@/database/queries/diary';
import { formatDate } from '@/domain/time/formatDate';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayout } from '@/hooks/useLayout';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useToday } from '@/hooks/useNow';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { ScreenProps } from '@/navigation/routes';
import { ChildAvatar } from '@/screens/children/ChildAvatar';
import { colors } from '@/styles/tokens';
import type { DiaryEntry, Id, LocalDate } from '@/types/api';

import { DayNavigator } from './DayNavigator';
import { DiaryDialog } from './DiaryDialog';
import { DiaryHighlights } from './DiaryHighlights';
import { DiaryTimeline } from './DiaryTimeline';
import { useDiaryTiles } from './useDiaryTiles';

/** One child's day. The childminder can add and edit entries; a parent only reads them. */
export function DiaryScreen({ route: { params } }: ScreenProps<{ childId: Id; date?: LocalDate }>) {
  const { childId } = params;
  const navigation = useAppNavigation();
  const canEdit = useWorkspace().membership.role === 'childminder';
  const { hasTwoPanes } = useLayout();
  const today = useToday();
  const [selectedDate, setSelectedDate] = useState(params.date);
  const date = selectedDate ?? today;
  const { latestData: day, error, retry } = useLiveQuery(findDiaryDay, childId, date);
  const { tiles, dialog } = useDiaryTiles(date, childId);
  const [editedEntry, setEditedEntry] = useState<DiaryEntry>();
  const isDayEmpty = day?.entries.length === 0 && day.visits.length === 0;

  function renderDay() {
    if (day === undefined) {
      return <QueryFallback error={error} onRetry={retry} />;
    }
    if (day === null) {
      return <EmptyState isCompact title="This diary is no longer available" />;
    }
    if (isDayEmpty) {
      const message = canEdit
        ? `Add a meal, nap or nappy, and ${day.child.firstName}’s family will see it.`
        : 'Meals, naps and nappies appear here as they happen.';
      return <EmptyState title="Nothing noted for this day" message={message} />;
    }
    return <DiaryTimeline day={day} today={today} onEdit={canEdit ? setEditedEntry : undefined} />;
  }

  const header = (
    <ScreenHeader
      title={day ? `${day.child.firstName}’s day` : 'Diary'}
      subtitle={formatDate(date, 'longWeekday')}
      leading={day && <ChildAvatar child={day.child} size={44} />}
      onBack={navigation.goBack}
    />
  );
  const highlights = <DiaryHighlights childId={childId} date={date} />;
  const tileGrid = canEdit && day && (
    <Grid minColumnWidth={96} maxColumnCount={tiles.length} gap="md">
      {tiles.map((tile) => (
        <ActionTile key={tile.label} {...tile} />
      ))}
    </Grid>
  );
  const sidePanel = hasTwoPanes && (
    <>
      <Card variant="lead" eyebrow="At a glance">
        {day?.entries.length === 0 ? (
          <Text variant="bodySmall" color={colors.textMuted}>
            No meals, naps or nappies noted.
          </Text>
        ) : (
          highlights
        )}
      </Card>
      {tileGrid}
    </>
  );
  return (
    <Screen header={header} sidePanel={sidePanel}>
      <DayNavigator date={date} today={today} onChange={setSelectedDate} />
      {!hasTwoPanes && tileGrid}
      {!hasTwoPanes && highlights}
      <Card style={isDayEmpty && styles.emptyCard}>{renderDay()}</Card>
      {dialog}
      {editedEntry && (
        <DiaryDialog
          kind={editedEntry.kind}
          date={editedEntry.date}
          childId={childId}
          entry={editedEntry}
          onClose={() => setEditedEntry(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  emptyCard: { flexGrow: 1 },
});
