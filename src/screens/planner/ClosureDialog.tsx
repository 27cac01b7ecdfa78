import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/FieldRow';
import { FormDialog } from '@/components/form/FormDialog';
import { TextField } from '@/components/form/TextField';
import { IconTile } from '@/components/IconTile';
import { Dialog } from '@/components/overlay/Dialog';
import { DialogActions } from '@/components/overlay/DialogActions';
import { showToast } from '@/components/overlay/toast';
import { Text } from '@/components/Text';
import { saveClosure } from '@/database/commands/planner';
import { listActiveChildren } from '@/database/queries/children';
import type { NewRecord, RecordWriter } from '@/database/RecordWriter';
import { buildRangeValues, closureSchema, formatClosureAnnouncement } from '@/domain/planner/scheduleForms';
import { formatDateRange } from '@/domain/time/formatDate';
import { useToday } from '@/hooks/useNow';
import { useWorkspace } from '@/hooks/useWorkspace';
import { AdjustmentLimitNotice } from '@/screens/contracts/AdjustmentLimitNotice';
import { BroadcastDialog } from '@/screens/messages/BroadcastDialog';
import { colors } from '@/styles/tokens';
import type { Closure, LocalDate } from '@/types/api';

import { RemoveRecordButton } from './RemoveRecordButton';

function AnnouncementOffer({ closure, onClose }: { closure: Closure; onClose: () => void }) {
  const [isAccepted, setIsAccepted] = useState(false);
  if (isAccepted) {
    return <BroadcastDialog initialText={formatClosureAnnouncement(closure)} onClose={onClose} />;
  }
  return (
    <Dialog
      eyebrow="Closure saved"
      title="Tell your families?"
      leading={<IconTile icon="megaphone" tone="purple" size={56} />}
      onClose={onClose}
      footer={
        <DialogActions
          confirmLabel="Write a message"
          cancelLabel="Not now"
          onConfirm={() => setIsAccepted(true)}
          onCancel={onClose}
        />
      }
    >
      <Text variant="bodySmall" color={colors.textMuted}>
        {`Parents will see ${formatDateRange(closure)} on their home screen. A message makes sure that they notice.`}
      </Text>
    </Dialog>
  );
}

interface ClosureDialogProps {
  /** The first day of a new closure. */
  date: LocalDate;
  closure?: Closure;
  onClose: () => void;
}

/** Saves a closure, then offers to announce it unless it is over. */
export function ClosureDialog({ date, closure, onClose }: ClosureDialogProps) {
  const { database } = useWorkspace();
  const today = useToday();
  const [savedClosure, setSavedClosure] = useState<Closure>();
  const form = useForm({
    resolver: zodResolver(closureSchema),
    defaultValues: { reason: closure?.reason ?? '', ...buildRangeValues(closure ?? { start: date, end: date }) },
  });
  const { control } = form;
  const [start, end] = useWatch({ control, name: ['start', 'end'] });

  async function save(fields: NewRecord<Closure>) {
    const record = await database.write((writer: RecordWriter) => saveClosure(writer, fields, closure));
    if (record.end >= today && (await database.read(listActiveChildren)).length > 0) {
      setSavedClosure(record);
    } else {
      onClose();
      showToast({ message: 'Closure saved' });
    }
  }

  if (savedClosure) {
    return <AnnouncementOffer closure={savedClosure} onClose={onClose} />;
  }
  return (
    <FormDialog
      title={closure ? 'Edit closure' : 'Add a closure'}
      subtitle="Nobody will be expected on these days."
      width="wide"
      form={form}
      onSubmit={save}
      onClose={onClose}
    >
      <FieldRow>
        <DateField control={control} name="start" label="First day" />
        <DateField control={control} name="end" label="Last day (optional)" hint="Leave blank for one day." />
      </FieldRow>
      <TextField
        control={control}
        name="reason"
        label="Reason (optional)"
        placeholder="Holiday, training day…"
        hint="All your families see this."
      />
      <AdjustmentLimitNotice childId={null} dates={[closure?.start, closure?.end, start, end]} />
      {closure && (
        <RemoveRecordButton
          entity="closure"
          recordId={closure.id}
          name={`the closure on ${formatDateRange(closure)}`}
          consequence="Children will be expected as usual on those days."
          onRemoved={onClose}
        />
      )}
    </FormDialog>
  );
}
