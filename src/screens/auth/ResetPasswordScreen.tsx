import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { passwordResetSchema } from '@/domain/auth/authSchemas';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { ScreenProps } from '@/navigation/routes';
import { resetPassword } from '@/services/api/authApi';
import { CodeField, NewPasswordField } from './authFields';
import { AuthLayout } from './AuthLayout';
import { SubmitButton } from './SubmitButton';
import { useSessionAction } from './useSessionAction';

export function ResetPasswordScreen({ route }: ScreenProps<{ email: string }>) {
  const { email } = route.params;
  const navigation = useAppNavigation();
  const reset = useSessionAction(resetPassword);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(passwordResetSchema),
    defaultValues: { code: '', password: '' },
  });
  const submit = handleSubmit((values) => reset.run({ ...values, email }));

  return (
    <AuthLayout
      title="Check your email"
      subtitle={`If ${email} has an account, a code is on its way. It works for 30 minutes.`}
      onBack={navigation.goBack}
    >
      <CodeField control={control} name="code" label="Code" />
      <NewPasswordField control={control} name="password" label="New password" onSubmitEditing={() => submit()} />
      <SubmitButton label="Save and sign in" action={reset} onPress={submit} />
    </AuthLayout>
  );
}
