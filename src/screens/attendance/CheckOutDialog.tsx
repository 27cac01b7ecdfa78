import { useState } from 'react';

import { checkOutChild, undoCheckOut } from '@/database/commands/attendance';
import { findCurrentBooking } from '@/domain/attendance/attendanceStatus';
import type { RegisterEntry } from '@/domain/attendance/register';
import { toLocalTime } from '@/domain/time/londonTime';
import { useAdapters } from '@/hooks/useAdapters';
import { UnsignedRecordsNotice } from '@/screens/care/UnsignedRecordsNotice';
import type { Attendance } from '@/types/api';

import { CollectorPicker } from './CollectorPicker';
import { LatenessNotice } from './LatenessNotice';
import { TimeStepper } from './TimeStepper';
import { useTimeSelection } from './useTimeSelection';
import { useUndoToast } from './useUndoToast';
import { useVisitSave } from './useVisitSave';
import { VisitDialog } from './VisitDialog';

interface CheckOutDialogProps {
  entry: RegisterEntry;
  record: Attendance;
  onClose: () => void;
}

export function CheckOutDialog({ entry: { child, usualCollector }, record, onClose }: CheckOutDialogProps) {
  const { clock } = useAdapters();
  const time = useTimeSelection(record.checkIn);
  const [collectedBy, setCollectedBy] = useState(usualCollector?.name ?? '');
  const showUndoToast = useUndoToast();
  const { save, ...saveState } = useVisitSave({
    onInvalid: time.showError,
    onSaved() {
      onClose();
      showUndoToast(time.formatAction(`${child.firstName} checked out`), 'Check-out undone', (writer) =>
        undoCheckOut(writer, record.id, clock.getNow()),
      );
    },
  });
  const booking = findCurrentBooking(record);

  return (
    <VisitDialog
      child={child}
      eyebrow="Check out"
      subtitle={`In since ${toLocalTime(record.checkIn)}${booking ? ` · booked until ${booking.end}` : ''}`}
      confirmLabel={time.formatAction('Check out')}
      onConfirm={() =>
        time.submit((checkOut) =>
          save((writer, { now }) => checkOutChild(writer, record.id, { checkOut, collectedBy }, now)),
        )
      }
      onClose={onClose}
      {...saveState}
    >
      <TimeStepper label="Check-out time" {...time.stepperProps} />
      <LatenessNotice record={{ ...record, checkOut: time.value }} />
      <CollectorPicker childId={child.id} initialName={usualCollector?.name ?? ''} onChange={setCollectedBy} />
      <UnsignedRecordsNotice child={child} collectorName={collectedBy} />
    </VisitDialog>
  );
}
