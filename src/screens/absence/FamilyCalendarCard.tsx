import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DividedList } from '@/components/DividedList';
import { ErrorState } from '@/components/ErrorState';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { requestConfirmation } from '@/components/overlay/confirmation';
import { showToast } from '@/components/overlay/toast';
import { endAbsence } from '@/database/commands/planner';
import { getFamilyCalendar } from '@/database/queries/absences';
import type { RecordWriter } from '@/database/RecordWriter';
import type { UpcomingEvent } from '@/domain/planner/upcomingEvents';
import { formatDateRange, formatRelativeDate } from '@/domain/time/formatDate';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useWorkspace } from '@/hooks/useWorkspace';
import { SyncMark } from '@/screens/sync/SyncMark';
import { spacing } from '@/styles/tokens';
import type { Absence, LocalDate } from '@/types/api';

import { AbsenceDialog } from './AbsenceDialog';
import { MISSED_DAY_STYLES } from './missedDayStyles';

const COLLAPSED_EVENT_COUNT = 3;

function EventRow({ event, today }: { event: UpcomingEvent; today: LocalDate }) {
  const { database, user } = useWorkspace();
  const { absence, title, detail, start, end } = event;
  const datesText = start === end ? formatRelativeDate(start, today) : formatDateRange(event);
  // A report has no reportedByUserId until it is uploaded.
  const isOwnReport = absence !== undefined && (absence.reportedByUserId ?? user.id) === user.id;

  const cancellation = useAsyncAction(async (report: Absence) => {
    const isConfirmed = await requestConfirmation({
      title: 'Cancel this absence?',
      message: `${title}: ${datesText}. If you cancel, they’ll be expected as usual${start < today ? ' from today' : ''}.`,
      confirmLabel: 'Cancel absence',
      cancelLabel: 'Keep it',
    });
    if (isConfirmed) {
      await database.write((writer: RecordWriter) => endAbsence(writer, report, today));
      showToast({ message: 'Absence cancelled' });
    }
  });

  return (
    <ListRow
      title={title}
      subtitle={detail ? `${datesText} · ${detail}` : datesText}
      subtitleLineCount={3}
      leading={<IconTile {...MISSED_DAY_STYLES[event.kind]} />}
      trailing={<SyncMark recordId={absence?.id} />}
      action={
        isOwnReport && (
          <IconButton
            icon="close"
            variant="filled"
            label={`Cancel absence: ${title}, ${datesText}`}
            onPress={() => cancellation.run(absence)}
          />
        )
      }
    />
  );
}

/** The closures and absences ahead of a parent, and the way to report one. */
export function FamilyCalendarCard({ today }: { today: LocalDate }) {
  const { latestData: calendar, error, retry } = useLiveQuery(getFamilyCalendar, today);
  const [isReporting, setIsReporting] = useState(false);
  const [isExpanded, setIsExpanded] = useState(false);

  if (error) {
    return <ErrorState onRetry={retry} />;
  }
  if (!calendar?.children.length) {
    return null;
  }
  const { children, events } = calendar;
  const hiddenCount = events.length - COLLAPSED_EVENT_COUNT;
  const reportButton = (
    <Button label="Report an absence" icon="thermometer" variant="outline" onPress={() => setIsReporting(true)} />
  );

  return (
    <>
      {events.length === 0 ? (
        reportButton
      ) : (
        <Card variant="list" title="Days off" style={styles.card}>
          <DividedList>
            {events.slice(0, isExpanded ? undefined : COLLAPSED_EVENT_COUNT).map((event) => (
              <EventRow key={event.key} event={event} today={today} />
            ))}
          </DividedList>
          {hiddenCount > 0 && (
            <Button
              label={isExpanded ? 'Show fewer' : `Show ${hiddenCount} more`}
              variant="text"
              onPress={() => setIsExpanded(!isExpanded)}
            />
          )}
          {reportButton}
        </Card>
      )}
      {isReporting && <AbsenceDialog choices={children} date={today} onClose={() => setIsReporting(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.lg },
});
