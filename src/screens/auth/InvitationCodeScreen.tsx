import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { invitationCodeSchema } from '@/domain/auth/authSchemas';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { acceptInvitation } from '@/services/api/authApi';
import { CodeField } from './authFields';
import { AuthLayout } from './AuthLayout';
import { SubmitButton } from './SubmitButton';
import { useSessionAction } from './useSessionAction';

/** Redeems an invitation for a signed-in account that has no membership. */
export function InvitationCodeScreen() {
  const navigation = useAppNavigation();
  const join = useSessionAction(acceptInvitation);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(invitationCodeSchema),
    defaultValues: { code: '' },
  });
  const submit = handleSubmit((values) => join.run(values));

  return (
    <AuthLayout
      title="Join your childminder"
      subtitle="Enter the code from your invitation email."
      onBack={navigation.goBack}
    >
      <CodeField control={control} name="code" label="Invitation code" onSubmitEditing={() => submit()} />
      <SubmitButton label="Join" action={join} onPress={submit} />
    </AuthLayout>
  );
}
