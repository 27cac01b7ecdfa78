import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/FieldRow';
import { FormDialog } from '@/components/form/FormDialog';
import { StepperField } from '@/components/form/StepperField';
import { TextField } from '@/components/form/TextField';
import { signRecords } from '@/database/commands/careRecords';
import { addPermission } from '@/database/commands/medicines';
import type { RecordWriter } from '@/database/RecordWriter';
import { createPermissionSchema, type PermissionDetails } from '@/domain/medicine/permissionForm';
import { useAdapters } from '@/hooks/useAdapters';
import { useToday } from '@/hooks/useNow';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { Child, MedicinePermission } from '@/types/api';
import { SCHEMA_LIMITS } from '@/types/schemaLimits';

const SIGNING_OPTIONS = [
  { value: false, label: 'On this device' },
  { value: true, label: 'In their app' },
];

interface PermissionDialogProps {
  child: Child;
  onSaved: (permission: MedicinePermission) => void;
  onClose: () => void;
}

/** A parent who fills this in signs it at once. The childminder's stays unsigned. */
export function PermissionDialog({ child, onSaved, onClose }: PermissionDialogProps) {
  const { database, membership } = useWorkspace();
  const { clock } = useAdapters();
  const today = useToday();
  const isParent = membership.role === 'parent';
  const form = useForm({
    resolver: zodResolver(createPermissionSchema(today)),
    defaultValues: {
      medicineName: '',
      dose: '',
      reason: '',
      minIntervalHours: '4',
      startDate: today,
      endDate: today,
      instructions: '',
      isRequestedInApp: false,
    },
  });
  const { control } = form;
  const childminderSubmitLabel = useWatch({ control, name: 'isRequestedInApp' })
    ? 'Ask the family'
    : 'Continue to sign';

  async function storePermission(writer: RecordWriter, details: PermissionDetails) {
    const now = clock.getNow();
    const record = await addPermission(writer, child.id, details, now);
    if (isParent) {
      const signer = { signerName: membership.displayName, drawing: '' };
      await signRecords(writer, [{ entity: 'medicinePermission', record }], signer, now);
    }
    return record;
  }

  return (
    <FormDialog
      eyebrow={child.firstName}
      title="Permission for a medicine"
      width="wide"
      form={form}
      submitLabel={isParent ? 'I give permission' : childminderSubmitLabel}
      onSubmit={async (details) => onSaved(await database.write((writer) => storePermission(writer, details)))}
      onClose={onClose}
    >
      <FieldRow>
        <TextField
          control={control}
          name="medicineName"
          label="Medicine"
          placeholder="As on the label"
          autoCorrect={false}
        />
        <TextField control={control} name="reason" label="What it’s for (optional)" />
      </FieldRow>
      <FieldRow>
        <TextField
          control={control}
          name="dose"
          label="Dose"
          placeholder="5 ml, 2 puffs…"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <StepperField
          control={control}
          name="minIntervalHours"
          label="Minimum hours between doses"
          limits={SCHEMA_LIMITS.MedicinePermission.minIntervalHours}
        />
      </FieldRow>
      <FieldRow minFieldWidth={160}>
        <DateField control={control} name="startDate" label="First day" />
        <DateField
          control={control}
          name="endDate"
          label="Last day"
          hint="Leave blank if it’s ongoing."
          minDate={today}
        />
      </FieldRow>
      <TextField
        control={control}
        name="instructions"
        label="Instructions (optional)"
        placeholder="With food, last dose at 07:00…"
      />
      {!isParent && (
        <ChoiceField
          control={control}
          name="isRequestedInApp"
          label="How will a parent sign?"
          options={SIGNING_OPTIONS}
        />
      )}
    </FormDialog>
  );
}
