import { useState } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Dialog } from '@/components/overlay/Dialog';
import { QueryFallback } from '@/components/QueryFallback';
import { Skeleton } from '@/components/Skeleton';
import { getPlannerPage } from '@/database/queries/planner';
import { getPeriod, type PlannerView } from '@/domain/planner/plannerPeriod';
import { formatDate } from '@/domain/time/formatDate';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayout } from '@/hooks/useLayout';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useToday } from '@/hooks/useNow';
import type { LocalDate } from '@/types/api';

import { ClashList } from './ClashList';
import { DayDetail, formatDayEyebrow } from './DayDetail';
import { MonthGrid } from './MonthGrid';
import { PlannerToolbar } from './PlannerToolbar';
import { usePlannerActions } from './usePlannerActions';
import { WeekGrid } from './WeekGrid';

export function PlannerScreen() {
  const { isPhone, hasTwoPanes } = useLayout();
  const navigation = useAppNavigation();
  const today = useToday();
  const [view, setView] = useState<PlannerView>('week');
  const [chosenDate, setChosenDate] = useState<LocalDate>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedDate = chosenDate ?? today;
  const { latestData: page, error, retry } = useLiveQuery(getPlannerPage, view, getPeriod(view, selectedDate).start);
  const actions = usePlannerActions(page?.children ?? []);
  const selectedDay = page?.days.find(({ date }) => date === selectedDate);
  const closeSheet = () => setIsSheetOpen(false);

  function selectDate(date: LocalDate) {
    setChosenDate(date);
    setIsSheetOpen(isPhone);
  }

  const gridProps = { today, selectedDate, onSelectDate: selectDate };
  const dayTitle = formatDate(selectedDate, 'longWeekday');
  const dayDetail = selectedDay && <DayDetail day={selectedDay} actions={actions} />;
  const dayCard = selectedDay ? (
    <Card variant="lead" eyebrow={formatDayEyebrow(selectedDay, today)} title={dayTitle}>
      {dayDetail}
    </Card>
  ) : (
    !error && <Skeleton height={320} />
  );
  const openEnquiry = () => navigation.navigate('Enquiry');
  const openAddMenu = () => actions.openAddMenu(selectedDate);

  return (
    <Screen
      header={
        <ScreenHeader
          title="Planner"
          actions={
            isPhone ? (
              <IconButton
                icon="add"
                label="Add to Planner"
                variant="primary"
                isDisabled={!page}
                onPress={openAddMenu}
              />
            ) : (
              <>
                <Button label="Can I take this child?" icon="person-add" variant="outline" onPress={openEnquiry} />
                <Button label="Add" aria-label="Add to Planner" icon="add" isDisabled={!page} onPress={openAddMenu} />
              </>
            )
          }
        />
      }
      sidePanel={hasTwoPanes && dayCard}
    >
      <PlannerToolbar
        view={view}
        date={selectedDate}
        today={today}
        onChangeView={setView}
        onChangeDate={setChosenDate}
      />
      {!page && <QueryFallback error={error} onRetry={retry} skeleton={<Skeleton height={420} />} />}
      {page?.view === 'week' && <WeekGrid page={page} {...gridProps} />}
      {page?.view === 'month' && <MonthGrid page={page} {...gridProps} />}
      {!isPhone && !hasTwoPanes && dayCard}
      {page && <ClashList days={page.days} today={today} onSelectDate={selectDate} />}

      {isPhone && <Button label="Can I take this child?" icon="person-add" variant="outline" onPress={openEnquiry} />}
      <Button
        label="Terms, closures and bank holidays"
        icon="school"
        variant="soft"
        onPress={() => navigation.navigate('SettingCalendar')}
      />

      {isPhone && isSheetOpen && selectedDay && (
        <Dialog
          eyebrow={formatDayEyebrow(selectedDay, today)}
          title={dayTitle}
          onClose={closeSheet}
          footer={<Button label="Done" variant="soft" onPress={closeSheet} />}
        >
          {dayDetail}
        </Dialog>
      )}
      {actions.dialog}
    </Screen>
  );
}
