import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { EmailField } from '@/components/form/TextField';
import { joinSchema } from '@/domain/auth/authSchemas';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { joinAsParent } from '@/services/session/joinAsParent';
import { CodeField, NewPasswordField } from './authFields';
import { AuthLayout } from './AuthLayout';
import { SubmitButton } from './SubmitButton';
import { useSessionAction } from './useSessionAction';

export function JoinAsParentScreen() {
  const navigation = useAppNavigation();
  const join = useSessionAction(joinAsParent);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(joinSchema),
    defaultValues: { code: '', email: '', password: '' },
  });
  const submit = handleSubmit((values) => join.run(values));

  return (
    <AuthLayout
      title="Join your childminder"
      subtitle="Enter the code from your invitation email."
      onBack={navigation.goBack}
    >
      <CodeField control={control} name="code" label="Invitation code" />
      <EmailField control={control} name="email" label="Email" autoComplete="email" />
      <NewPasswordField
        control={control}
        name="password"
        label="Password"
        hint="Choose one with at least 8 characters, or enter yours if you already use Wellies."
        onSubmitEditing={() => submit()}
      />
      <SubmitButton label="Join" action={join} onPress={submit} />
    </AuthLayout>
  );
}
