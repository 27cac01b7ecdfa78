import { Notice } from '@/components/Notice';
import { addVisit, removeVisit } from '@/database/commands/attendance';
import type { RegisterEntry } from '@/domain/attendance/register';
import { formatAbsenceTitle } from '@/domain/planner/upcomingEvents';
import { formatList } from '@/domain/text/formatText';
import { formatTimeRange } from '@/domain/time/formatDate';
import { toLocalTime } from '@/domain/time/londonTime';

import { TimeStepper } from './TimeStepper';
import { useTimeSelection } from './useTimeSelection';
import { useUndoToast } from './useUndoToast';
import { useVisitSave } from './useVisitSave';
import { VisitDialog } from './VisitDialog';

export function CheckInDialog({ entry, onClose }: { entry: RegisterEntry; onClose: () => void }) {
  const { child, bookings, status, absence } = entry;
  const lastCheckOut = status.kind === 'out' ? status.since : undefined;
  const time = useTimeSelection(lastCheckOut);
  const showUndoToast = useUndoToast();
  const { save, ...saveState } = useVisitSave({
    onInvalid: time.showError,
    onSaved(record) {
      onClose();
      showUndoToast(`${child.firstName} checked in at ${toLocalTime(record.checkIn)}`, 'Check-in undone', (writer) =>
        removeVisit(writer, record.id),
      );
    },
  });

  return (
    <VisitDialog
      child={child}
      eyebrow="Check in"
      subtitle={bookings.length > 0 ? `Booked ${formatList(bookings.map(formatTimeRange))}` : 'Not booked today'}
      confirmLabel={time.formatAction('Check in')}
      onConfirm={() =>
        time.submit((checkIn) => save((writer, context) => addVisit(writer, child.id, { checkIn }, context)))
      }
      onClose={onClose}
      {...saveState}
    >
      <TimeStepper label="Check-in time" {...time.stepperProps} />
      {absence && (
        <Notice
          variant="info"
          message={`${formatAbsenceTitle(child.firstName, absence)} in your Planner. If that’s changed, edit the absence from the menu on their card.`}
        />
      )}
      {lastCheckOut !== undefined && (
        <Notice
          variant="info"
          message={`${child.firstName} left at ${toLocalTime(lastCheckOut)}. This starts another visit.`}
        />
      )}
    </VisitDialog>
  );
}
