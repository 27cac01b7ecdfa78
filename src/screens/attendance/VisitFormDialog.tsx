import { Button } from '@/components/Button';
import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/FieldRow';
import { TimeField } from '@/components/form/TimeField';
import { ToggleField } from '@/components/form/ToggleField';
import { isMissingCheckOut } from '@/domain/attendance/attendanceStatus';
import { formatList } from '@/domain/text/formatText';
import { formatTimeRange } from '@/domain/time/formatDate';
import { toLocalDate } from '@/domain/time/londonTime';
import { AdjustmentLimitNotice } from '@/screens/contracts/AdjustmentLimitNotice';
import type { Attendance, Child, LocalDate } from '@/types/api';

import { CollectorPicker } from './CollectorPicker';
import { LatenessNotice } from './LatenessNotice';
import { useVisitForm } from './useVisitForm';
import { VisitDialog } from './VisitDialog';

interface VisitFormDialogProps {
  child: Child;
  /** The record to edit. Without it, the dialog adds one. */
  record?: Attendance;
  onClose: () => void;
}

function getEyebrow(record: Attendance | undefined, today: LocalDate): string {
  if (!record) {
    return 'Add attendance';
  }
  return isMissingCheckOut(record, today) ? 'Missing check-out' : 'Edit attendance';
}

export function VisitFormDialog({ child, record, onClose }: VisitFormDialogProps) {
  const { form, today, saveState, isOvernight, parsedVisit, submit, remove, close } = useVisitForm(
    child,
    record,
    onClose,
  );
  const { control } = form;

  return (
    <VisitDialog
      child={child}
      eyebrow={getEyebrow(record, today)}
      subtitle={record?.bookings.length ? `Booked ${formatList(record.bookings.map(formatTimeRange))}` : undefined}
      confirmLabel="Save attendance"
      onConfirm={submit}
      onClose={close}
      {...saveState}
    >
      <DateField control={control} name="date" label="Date" maxDate={today} />
      <FieldRow minFieldWidth={130}>
        <TimeField control={control} name="checkIn" label="Check-in time" />
        <TimeField control={control} name="checkOut" label="Check-out time" />
      </FieldRow>
      <ToggleField control={control} name="isOvernight" label="Stayed overnight" />
      {isOvernight && <DateField control={control} name="checkOutDate" label="Check-out date" maxDate={today} />}
      {record && parsedVisit && toLocalDate(parsedVisit.checkIn) === record.date && (
        <LatenessNotice record={{ ...record, ...parsedVisit }} />
      )}
      <AdjustmentLimitNotice
        childId={child.id}
        dates={[record?.date, parsedVisit && toLocalDate(parsedVisit.checkIn)]}
      />
      <CollectorPicker
        childId={child.id}
        initialName={record?.collectedBy ?? ''}
        onChange={(name) => form.setValue('collectedBy', name, { shouldDirty: true })}
      />
      {record && (
        <Button label="Remove this visit" icon="trash-outline" variant="dangerSoft" onPress={() => remove(record)} />
      )}
    </VisitDialog>
  );
}
