import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { requestConfirmation } from '@/components/overlay/confirmation';
import { showToast } from '@/components/overlay/toast';
import { addVisit, editVisit, removeVisit } from '@/database/commands/attendance';
import type { RecordWriter } from '@/database/RecordWriter';
import { formatVisitTimes } from '@/domain/attendance/attendanceStatus';
import { buildVisitFormValues, createVisitFormSchema } from '@/domain/attendance/visitForm';
import { formatDate } from '@/domain/time/formatDate';
import { useAdapters } from '@/hooks/useAdapters';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useToday } from '@/hooks/useNow';
import { confirmDiscard } from '@/hooks/useUnsavedChangesGuard';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { Attendance, Child } from '@/types/api';

import { useVisitSave } from './useVisitSave';

export function useVisitForm(child: Child, record: Attendance | undefined, onClose: () => void) {
  const { database } = useWorkspace();
  const { clock } = useAdapters();
  const today = useToday();
  const [loadedRecord] = useState(record);
  const [defaultValues] = useState(() => buildVisitFormValues(clock.getNow(), loadedRecord));
  const schema = createVisitFormSchema(today, loadedRecord);
  const form = useForm({ defaultValues, resolver: zodResolver(schema) });
  const { isDirty } = form.formState;
  const values = useWatch({ control: form.control });

  const { save, ...saveState } = useVisitSave({
    onInvalid: ({ field, message }) => form.setError(field, { message }),
    onSaved() {
      onClose();
      showToast({ message: `${child.firstName}’s attendance saved` });
    },
  });

  const removal = useAsyncAction(async (removedRecord: Attendance) => {
    const isConfirmed = await requestConfirmation({
      title: `Remove ${child.firstName}’s visit?`,
      message: `${formatDate(removedRecord.date)}, ${formatVisitTimes(removedRecord).toLowerCase()}, will leave the register and won’t be billed. Wellies keeps a note that it was removed.`,
      confirmLabel: 'Remove visit',
      isDestructive: true,
    });
    if (isConfirmed) {
      await database.write((writer: RecordWriter) => removeVisit(writer, removedRecord.id));
      onClose();
      showToast({ message: 'Visit removed' });
    }
  });

  return {
    form,
    today,
    saveState,
    isOvernight: values.isOvernight,
    /** The visit as typed, or undefined while it is invalid. */
    parsedVisit: schema.safeParse(values).data,
    remove: removal.run,
    submit: form.handleSubmit((input) =>
      save((writer, context) =>
        loadedRecord ? editVisit(writer, loadedRecord, input, context) : addVisit(writer, child.id, input, context),
      ),
    ),
    async close() {
      if (await confirmDiscard(isDirty)) {
        onClose();
      }
    },
  };
}
