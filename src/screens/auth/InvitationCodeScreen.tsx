import { useAppNavigation } from '@/hooks/useAppNavigation';
import { AuthLayout } from './AuthLayout';
import { InvitationCodeForm } from './InvitationCodeForm';

export function InvitationCodeScreen() {
  const navigation = useAppNavigation();
  return (
    <AuthLayout
      title="Join your childminder"
      subtitle="Enter the code from your invitation email."
      onBack={navigation.goBack}
    >
      <InvitationCodeForm />
    </AuthLayout>
  );
}
