import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { invitationCodeSchema } from '@/domain/auth/authSchemas';
import { acceptInvitation } from '@/services/api/authApi';
import { CodeField } from './authFields';
import { SubmitButton } from './SubmitButton';
import { useSessionAction } from './useSessionAction';

/** Redeems an invitation for the signed-in account and opens the new membership. */
export function InvitationCodeForm() {
  const join = useSessionAction(acceptInvitation);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(invitationCodeSchema),
    defaultValues: { code: '' },
  });
  const submit = handleSubmit((values) => join.run(values));

  return (
    <>
      <CodeField control={control} name="code" label="Invitation code" onSubmitEditing={() => submit()} />
      <SubmitButton label="Join" action={join} onPress={submit} />
    </>
  );
}
