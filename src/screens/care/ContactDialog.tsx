import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { FieldRow } from '@/components/form/FieldRow';
import { FormDialog } from '@/components/form/FormDialog';
import { TextField } from '@/components/form/TextField';
import { ToggleField } from '@/components/form/ToggleField';
import { requestConfirmation } from '@/components/overlay/confirmation';
import { addContact } from '@/database/commands/childRecords';
import type { RecordWriter } from '@/database/RecordWriter';
import { contactSchema, type ContactDetails } from '@/domain/care/childRecordForms';
import { pickEditedFields } from '@/domain/pickEditedFields';
import { useAdapters } from '@/hooks/useAdapters';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { Child, Contact, Id } from '@/types/api';

const BLANK_CONTACT: ContactDetails = {
  name: '',
  relationship: '',
  phone: '',
  isEmergencyContact: true,
  canCollect: false,
};

interface ContactDialogProps {
  child: Child;
  /** The contact as it was when the dialog opened. Null adds one. */
  contact: Contact | null;
  onClose: () => void;
}

export function ContactDialog({ child, contact, onClose }: ContactDialogProps) {
  const { database } = useWorkspace();
  const { clock } = useAdapters();
  const form = useForm({ resolver: zodResolver(contactSchema), defaultValues: contact ?? BLANK_CONTACT });
  const { control } = form;

  async function saveContact(details: ContactDetails) {
    await database.write(async (writer: RecordWriter) => {
      await (contact
        ? writer.update('contact', contact.id, pickEditedFields(details, contact))
        : addContact(writer, child.id, details, clock.getNow()));
    });
    onClose();
  }

  const remove = useAsyncAction(async (contactId: Id, name: string) => {
    const isConfirmed = await requestConfirmation({
      title: `Remove ${name}?`,
      message: `They will no longer be a contact or collector for ${child.firstName}.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      await database.write((writer: RecordWriter) => writer.delete('contact', contactId));
      onClose();
    }
  });

  return (
    <FormDialog
      eyebrow={child.firstName}
      title={contact ? 'Edit contact' : 'Add a contact'}
      subtitle="Only you see contacts."
      form={form}
      onSubmit={saveContact}
      onClose={onClose}
    >
      <TextField control={control} name="name" label="Name" autoCapitalize="words" autoCorrect={false} />
      <FieldRow minFieldWidth={160}>
        <TextField control={control} name="relationship" label="Relationship" placeholder="Gran, neighbour…" />
        <TextField control={control} name="phone" label="Phone" inputMode="tel" />
      </FieldRow>
      <ToggleField control={control} name="isEmergencyContact" label="Ring in an emergency" />
      <ToggleField control={control} name="canCollect" label="Allowed to collect" description="Offered at check-out." />
      {contact && (
        <Button
          label="Remove contact"
          icon="trash-outline"
          variant="dangerSoft"
          onPress={() => remove.run(contact.id, contact.name)}
        />
      )}
    </FormDialog>
  );
}
