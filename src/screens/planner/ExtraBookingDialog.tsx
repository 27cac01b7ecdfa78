import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/FieldRow';
import { FormDialog } from '@/components/form/FormDialog';
import { TimeField } from '@/components/form/TimeField';
import { showToast } from '@/components/overlay/toast';
import { saveExtraBooking } from '@/database/commands/planner';
import { getPlannerDay } from '@/database/queries/planner';
import type { NewRecord, RecordWriter } from '@/database/RecordWriter';
import { getChildName } from '@/domain/child/childName';
import { formatClash } from '@/domain/planner/occupancy';
import { extraBookingSchema } from '@/domain/planner/scheduleForms';
import { formatDate, formatTimeRange } from '@/domain/time/formatDate';
import { useWorkspace } from '@/hooks/useWorkspace';
import { ChildSelectField, findOnlyChoice, type ChildChoice } from '@/screens/absence/ChildSelectField';
import { AdjustmentLimitNotice } from '@/screens/contracts/AdjustmentLimitNotice';
import type { ExtraBooking, LocalDate } from '@/types/api';

import { RemoveRecordButton } from './RemoveRecordButton';

interface ExtraBookingDialogProps {
  /** The children to choose from. With `booking`, only its child. */
  choices: readonly ChildChoice[];
  date: LocalDate;
  booking?: ExtraBooking;
  onClose: () => void;
}

export function ExtraBookingDialog({ choices, date, booking, onClose }: ExtraBookingDialogProps) {
  const { database } = useWorkspace();
  const child = findOnlyChoice(choices);
  const form = useForm({
    resolver: zodResolver(extraBookingSchema),
    defaultValues: { childId: child?.id ?? '', date, start: booking?.start ?? '', end: booking?.end ?? '' },
  });
  const { control } = form;
  const [childId, typedDate] = useWatch({ control, name: ['childId', 'date'] });

  async function save(fields: NewRecord<ExtraBooking>) {
    const { date: savedDate, clashes } = await database.write(async (writer: RecordWriter) => {
      const savedBooking = await saveExtraBooking(writer, fields, booking);
      return getPlannerDay(writer, savedBooking.date);
    });
    const clash = clashes.find(({ occupants }) => occupants.some(({ id }) => id === fields.childId));
    onClose();
    showToast({
      message: `Booked for ${formatDate(savedDate)}${clash ? `. That makes ${formatClash(clash)}.` : ''}`,
      isError: clash !== undefined,
    });
  }

  return (
    <FormDialog
      title={booking ? 'Edit extra hours' : 'Add an extra day'}
      subtitle={child ? getChildName(child) : 'A one-off booking, on top of their usual week.'}
      form={form}
      onSubmit={save}
      onClose={onClose}
    >
      <ChildSelectField control={control} name="childId" choices={choices} />
      <DateField control={control} name="date" label="Date" />
      <FieldRow minFieldWidth={130}>
        <TimeField control={control} name="start" label="From" />
        <TimeField control={control} name="end" label="Until" />
      </FieldRow>
      <AdjustmentLimitNotice childId={childId} dates={[booking?.date, typedDate]} />
      {booking && (
        <RemoveRecordButton
          entity="extraBooking"
          recordId={booking.id}
          name={`the extra ${formatTimeRange(booking)}`}
          consequence={`Only their usual hours will be booked on ${formatDate(booking.date)}.`}
          onRemoved={onClose}
        />
      )}
    </FormDialog>
  );
}
