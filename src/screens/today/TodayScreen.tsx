import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Grid } from '@/components/layout/Grid';
import { Screen } from '@/components/layout/Screen';
import { QueryFallback } from '@/components/QueryFallback';
import { Skeleton } from '@/components/Skeleton';
import { listRegisterEntries } from '@/database/queries/attendance';
import { getSetting } from '@/database/queries/setting';
import type { RecordReader } from '@/database/RecordReader';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayout } from '@/hooks/useLayout';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useToday } from '@/hooks/useNow';
import { useWorkspace } from '@/hooks/useWorkspace';
import { LateArrivalsCard } from '@/screens/absence/LateArrivalsCard';
import { SleepingChildrenCard } from '@/screens/diary/SleepingChildrenCard';
import { useInterruptedEditorRecovery } from '@/screens/observations/useInterruptedEditorRecovery';
import type { LocalDate } from '@/types/api';

import { ActionItemList } from './ActionItemList';
import { GettingStartedCard } from './GettingStartedCard';
import { HeadCountCard } from './HeadCountCard';
import { NextPickUpCard } from './NextPickUpCard';
import { RegisterGrid } from './RegisterGrid';
import { TimelineCard } from './TimelineCard';
import { TodayActionTiles } from './TodayActionTiles';
import { TodayHeader } from './TodayHeader';

const SKELETON_CARD_COUNT = 6;

async function getRegister(reader: RecordReader, date: LocalDate) {
  return {
    setting: await getSetting(reader),
    entries: await listRegisterEntries(reader, date),
    isFirstUse: (await reader.count('child')) === 0,
  };
}

function RegisterSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <Grid minColumnWidth={200}>
        {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
          <Skeleton key={index} height={184} />
        ))}
      </Grid>
    </View>
  );
}

function EmptyRegister({ isFirstUse }: { isFirstUse: boolean }) {
  const navigation = useAppNavigation();
  return (
    <Card style={styles.emptyCard}>
      <EmptyState
        title="Who’s coming through the door?"
        message="Add a child with their usual days, and they’ll be here each morning, ready to check in."
      >
        <Button
          label={isFirstUse ? 'Add your first child' : 'Add a child'}
          icon="add"
          size="large"
          onPress={() => navigation.navigate('ChildForm', {})}
        />
        <Button label="Import from a spreadsheet" variant="text" onPress={() => navigation.navigate('ChildImport')} />
      </EmptyState>
    </Card>
  );
}

/** Each check-in renders this screen again, so the parts that do not take the register's entries are memoized. */
export function TodayScreen() {
  const { hasTwoPanes } = useLayout();
  const { membership } = useWorkspace();
  const today = useToday();
  const { latestData: register, error, retry } = useLiveQuery(getRegister, today);
  useInterruptedEditorRecovery();

  if (!register) {
    return (
      <Screen header={<TodayHeader ownerName={membership.displayName} isFirstUse={false} />}>
        <QueryFallback error={error} onRetry={retry} skeleton={<RegisterSkeleton />} />
      </Screen>
    );
  }

  const { setting, entries, isFirstUse } = register;
  const hasEntries = entries.length > 0;
  const headCountCard = <HeadCountCard entries={entries} capacity={setting.capacity} />;
  return (
    <Screen
      header={<TodayHeader ownerName={setting.ownerName} isFirstUse={isFirstUse} />}
      isSidePanelFullHeight={hasEntries}
      sidePanel={
        <>
          {hasTwoPanes && headCountCard}
          {!isFirstUse && <ActionItemList />}
          <GettingStartedCard today={today} />
          {hasEntries && <TimelineCard date={today} />}
        </>
      }
    >
      {!hasTwoPanes && headCountCard}
      {hasEntries ? (
        <>
          <TodayActionTiles />
          <SleepingChildrenCard today={today} />
          <RegisterGrid entries={entries} today={today} />
          <LateArrivalsCard entries={entries} />
          <NextPickUpCard entries={entries} />
        </>
      ) : (
        <EmptyRegister isFirstUse={isFirstUse} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  emptyCard: { flexGrow: 1, justifyContent: 'center' },
});
