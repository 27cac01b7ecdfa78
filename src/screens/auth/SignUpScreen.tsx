import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/Button';
import { EmailField } from '@/components/form/TextField';
import { signUpSchema } from '@/domain/auth/authSchemas';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { signUp } from '@/services/api/authApi';
import { NewPasswordField } from './authFields';
import { AuthLayout } from './AuthLayout';
import { SubmitButton } from './SubmitButton';
import { useSessionAction } from './useSessionAction';

export function SignUpScreen() {
  const navigation = useAppNavigation();
  const createAccount = useSessionAction(signUp, { isNewChildminder: true });
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { email: '', password: '' },
  });
  const submit = handleSubmit((credentials) => createAccount.run(credentials));

  return (
    <AuthLayout
      title="Create your account"
      subtitle="You’ll be checking children in within five minutes."
      onBack={navigation.goBack}
    >
      <EmailField
        control={control}
        name="email"
        label="Email"
        autoComplete="email"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <NewPasswordField control={control} name="password" label="Password" onSubmitEditing={() => submit()} />
      <SubmitButton label="Create account" action={createAccount} onPress={submit} />
      <Button label="What Wellies stores" variant="text" onPress={() => navigation.navigate('Privacy')} />
    </AuthLayout>
  );
}
