import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { PasswordField } from '@/components/form/PasswordField';
import { EmailField } from '@/components/form/TextField';
import { Notice } from '@/components/Notice';
import { signInSchema } from '@/domain/auth/authSchemas';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAuth } from '@/hooks/useAuth';
import { logIn } from '@/services/api/authApi';
import { getErrorMessage } from '@/services/api/errorMessages';
import { spacing } from '@/styles/tokens';
import { AuthLayout } from './AuthLayout';
import { RoleChoices } from './RoleChoices';
import { SubmitButton } from './SubmitButton';
import { useSessionAction } from './useSessionAction';

export function SignInScreen() {
  const navigation = useAppNavigation();
  const { refusal } = useAuth();
  const signIn = useSessionAction(logIn);
  const { control, getValues, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: refusal?.email ?? '', password: '' },
  });
  const submit = handleSubmit((credentials) => signIn.run(credentials));

  return (
    <AuthLayout title="Welcome back" subtitle="Sign in to see who’s in today.">
      {refusal && <Notice variant="warning" message={getErrorMessage(refusal.error)} />}
      <EmailField
        control={control}
        name="email"
        label="Email"
        autoComplete="email"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label="Password"
        returnKeyType="go"
        onSubmitEditing={() => submit()}
      />
      <Button
        label="Forgotten your password?"
        variant="text"
        onPress={() => navigation.navigate('RequestPasswordReset', { email: getValues('email') })}
        style={styles.resetLink}
      />
      <SubmitButton label="Sign in" action={signIn} onPress={submit} />
      <RoleChoices
        childminderSubtitle="Create an account"
        onChooseChildminder={() => navigation.navigate('SignUp')}
        onChooseParent={() => navigation.navigate('JoinAsParent')}
      />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  resetLink: { alignSelf: 'flex-end', marginRight: -spacing.md, marginVertical: -spacing.md },
});
