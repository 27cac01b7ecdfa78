import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { FormDialog } from '@/components/form/FormDialog';
import { TextField } from '@/components/form/TextField';
import { showToast } from '@/components/overlay/toast';
import { addCorrection } from '@/database/commands/careRecords';
import type { CareRecord } from '@/domain/care/careRecord';
import { correctionSchema } from '@/domain/care/correctionForm';
import { useAdapters } from '@/hooks/useAdapters';
import { useWorkspace } from '@/hooks/useWorkspace';

export function CorrectionDialog({ careRecord, onClose }: { careRecord: CareRecord; onClose: () => void }) {
  const { database } = useWorkspace();
  const { clock } = useAdapters();
  const form = useForm({ resolver: zodResolver(correctionSchema), defaultValues: { text: '' } });

  async function saveCorrection({ text }: { text: string }) {
    await database.write((writer) => addCorrection(writer, careRecord, text, clock.getNow()));
    onClose();
    showToast({ message: 'Correction added' });
  }

  return (
    <FormDialog
      title="Add a correction"
      subtitle="The record stays as it is. Your note is dated, kept with it and sent to the family."
      form={form}
      submitLabel="Add correction"
      onSubmit={saveCorrection}
      onClose={onClose}
    >
      <TextField control={form.control} name="text" label="Correction" multiline autoFocus />
    </FormDialog>
  );
}
