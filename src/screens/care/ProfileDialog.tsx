import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { FieldRow } from '@/components/form/FieldRow';
import { FormDialog } from '@/components/form/FormDialog';
import { TextField } from '@/components/form/TextField';
import { saveProfile } from '@/database/commands/childRecords';
import { profileSchema, type ProfileDetails } from '@/domain/care/childRecordForms';
import { pickEditedFields } from '@/domain/pickEditedFields';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { Child } from '@/types/api';

interface ProfileDialogProps {
  child: Child;
  profile: ProfileDetails;
  onClose: () => void;
}

export function ProfileDialog({ child, profile, onClose }: ProfileDialogProps) {
  const { database } = useWorkspace();
  const [loadedProfile] = useState(profile);
  const form = useForm({ resolver: zodResolver(profileSchema), defaultValues: loadedProfile });
  const { control } = form;

  async function saveDetails(details: ProfileDetails) {
    await database.write((writer) => saveProfile(writer, child.id, pickEditedFields(details, loadedProfile)));
    onClose();
  }

  return (
    <FormDialog
      eyebrow={child.firstName}
      title="Home, diet and doctor"
      subtitle="Fill in what you have. Only you see these details."
      width="wide"
      form={form}
      onSubmit={saveDetails}
      onClose={onClose}
    >
      <TextField control={control} name="address" label="Home address" autoCapitalize="words" multiline />
      <TextField control={control} name="parentalResponsibility" label="Who has parental responsibility?" />
      <TextField control={control} name="dietaryNeeds" label="Dietary needs" placeholder="Vegetarian, halal…" />
      <FieldRow>
        <TextField control={control} name="gpName" label="GP or surgery" autoCapitalize="words" />
        <TextField control={control} name="gpPhone" label="GP’s phone" inputMode="tel" />
      </FieldRow>
    </FormDialog>
  );
}
