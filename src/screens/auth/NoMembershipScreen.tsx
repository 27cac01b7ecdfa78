import { Row } from '@/components/layout/Stack';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { AccountExitButtons } from './AccountExitButtons';
import { AuthLayout } from './AuthLayout';
import { RoleChoices } from './RoleChoices';

/** For a parent whose access was revoked or whose code was refused, and a childminder who left setup unfinished. */
export function NoMembershipScreen() {
  const navigation = useAppNavigation();
  return (
    <AuthLayout
      title="Your account isn’t linked"
      subtitle="If you used to see your child here, your access has ended. Your childminder can send you a new code."
    >
      <RoleChoices
        childminderSubtitle="Set up your setting"
        onChooseChildminder={() => navigation.navigate('SettingSetup')}
        onChooseParent={() => navigation.navigate('InvitationCode')}
      />
      <Row justify="center" isWrapping>
        <AccountExitButtons />
      </Row>
    </AuthLayout>
  );
}
