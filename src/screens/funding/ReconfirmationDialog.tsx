import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { DateField } from '@/components/form/DateField';
import { FormDialog } from '@/components/form/FormDialog';
import { showToast } from '@/components/overlay/toast';
import { ValueRow } from '@/components/ValueRow';
import { setReconfirmationDate } from '@/database/commands/contracts';
import type { RecordWriter } from '@/database/RecordWriter';
import { getNextReconfirmationDate } from '@/domain/contract/funding';
import { formatDate } from '@/domain/time/formatDate';
import { allowBlank, dateSchema } from '@/domain/validation/fieldSchemas';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { Child, Contract, LocalDate } from '@/types/api';

const reconfirmationSchema = z.object({ nextDate: allowBlank(dateSchema) });

interface ReconfirmationDialogProps {
  child: Child;
  contract: Contract;
  reconfirmBy: LocalDate;
  onClose: () => void;
}

export function ReconfirmationDialog({ child, contract, reconfirmBy, onClose }: ReconfirmationDialogProps) {
  const { database } = useWorkspace();
  const form = useForm({
    resolver: zodResolver(reconfirmationSchema),
    defaultValues: { nextDate: getNextReconfirmationDate(reconfirmBy) },
  });

  async function saveDate({ nextDate }: { nextDate: LocalDate | null }) {
    await database.write((writer: RecordWriter) => setReconfirmationDate(writer, contract.id, nextDate));
    onClose();
    showToast({ message: nextDate ? `Next due ${formatDate(nextDate)}` : 'Reminder turned off' });
  }

  return (
    <FormDialog
      title={`${child.firstName}’s funding code`}
      subtitle={`Ask the family to reconfirm it in their childcare account on GOV.UK by ${formatDate(reconfirmBy)}.`}
      form={form}
      submitLabel="Reconfirmed"
      onSubmit={saveDate}
      onClose={onClose}
    >
      <ValueRow label="Code" value={contract.funding?.code ?? ''} placeholder="Not added" />
      <DateField control={form.control} name="nextDate" label="Next due" hint="Leave blank to stop these reminders." />
    </FormDialog>
  );
}
