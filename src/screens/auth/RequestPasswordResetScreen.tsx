import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { EmailField } from '@/components/form/TextField';
import { passwordResetRequestSchema } from '@/domain/auth/authSchemas';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAuth } from '@/hooks/useAuth';
import type { ScreenProps } from '@/navigation/routes';
import { requestPasswordReset } from '@/services/api/authApi';
import type { PasswordResetRequest } from '@/types/api';
import { AuthLayout } from './AuthLayout';
import { SubmitButton } from './SubmitButton';

export function RequestPasswordResetScreen({ route }: ScreenProps<{ email: string }>) {
  const navigation = useAppNavigation();
  const { api } = useAuth();
  const sendCode = useAsyncAction(
    async (request: PasswordResetRequest) => {
      await requestPasswordReset(api, request);
      navigation.navigate('ResetPassword', request);
    },
    { errorDisplay: 'inline' },
  );
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(passwordResetRequestSchema),
    defaultValues: route.params,
  });
  const submit = handleSubmit((request) => sendCode.run(request));

  return (
    <AuthLayout title="Reset your password" subtitle="We’ll email you a code." onBack={navigation.goBack}>
      <EmailField control={control} name="email" label="Email" autoComplete="email" onSubmitEditing={() => submit()} />
      <SubmitButton label="Email me a code" action={sendCode} onPress={submit} />
    </AuthLayout>
  );
}
