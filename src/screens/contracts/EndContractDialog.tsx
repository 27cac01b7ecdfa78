import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { DateField } from '@/components/form/DateField';
import { FormDialog } from '@/components/form/FormDialog';
import { ToggleField } from '@/components/form/ToggleField';
import { Notice } from '@/components/Notice';
import { showToast } from '@/components/overlay/toast';
import { endContract } from '@/database/commands/contracts';
import type { RecordWriter } from '@/database/RecordWriter';
import { formatDate } from '@/domain/time/formatDate';
import { dateSchema } from '@/domain/validation/fieldSchemas';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { Child, Contract } from '@/types/api';
import { AdjustmentLimitNotice } from './AdjustmentLimitNotice';

const endSchema = z.object({ endsOn: dateSchema, keepsAttending: z.boolean() });

interface EndContractDialogProps {
  child: Child;
  contract: Contract;
  /** The first contract that starts after contract. */
  nextContract: Contract | undefined;
  onClose: () => void;
}

export function EndContractDialog({ child, contract, nextContract, onClose }: EndContractDialogProps) {
  const { database } = useWorkspace();
  const form = useForm({
    resolver: zodResolver(endSchema),
    defaultValues: { endsOn: contract.endsOn ?? '', keepsAttending: contract.keepsAttending ?? false },
  });
  const [typedDate, isStillComing] = useWatch({ control: form.control, name: ['endsOn', 'keepsAttending'] });

  async function saveEnd({ endsOn, keepsAttending }: z.output<typeof endSchema>) {
    await database.write((writer: RecordWriter) => endContract(writer, contract.id, endsOn, keepsAttending));
    onClose();
    showToast({
      message: `${child.firstName}’s ${keepsAttending ? 'contract ends on' : 'last day is'} ${formatDate(endsOn)}`,
    });
  }

  return (
    <FormDialog
      title={`End ${child.firstName}’s contract`}
      subtitle="The next invoice credits any later days that you’ve billed, and settles monthly payments."
      form={form}
      submitLabel="Set last day"
      onSubmit={saveEnd}
      onClose={onClose}
    >
      <DateField
        control={form.control}
        name="endsOn"
        label="Last day"
        hint={
          isStillComing
            ? undefined
            : 'Nothing is booked after this day. Any later visit is billed from the register, with no late fee.'
        }
        minDate={contract.startsOn}
      />
      <ToggleField
        control={form.control}
        name="keepsAttending"
        label="Still coming afterwards"
        description={`Books the usual week in ${child.firstName}’s details again, and bills it from the register.`}
      />
      {nextContract && (
        <Notice
          variant="warning"
          message={`Another contract starts on ${formatDate(nextContract.startsOn, 'year')} and will still be billed. If ${child.firstName} is leaving, delete that one too.`}
        />
      )}
      <AdjustmentLimitNotice childId={child.id} dates={[contract.endsOn, typedDate]} />
    </FormDialog>
  );
}
