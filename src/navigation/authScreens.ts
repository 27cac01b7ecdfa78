import { PrivacyScreen } from '@/screens/account/PrivacyScreen';
import { InvitationCodeScreen } from '@/screens/auth/InvitationCodeScreen';
import { JoinAsParentScreen } from '@/screens/auth/JoinAsParentScreen';
import { NoMembershipScreen } from '@/screens/auth/NoMembershipScreen';
import { RequestPasswordResetScreen } from '@/screens/auth/RequestPasswordResetScreen';
import { ResetPasswordScreen } from '@/screens/auth/ResetPasswordScreen';
import { SettingSetupScreen } from '@/screens/auth/SettingSetupScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { SignUpScreen } from '@/screens/auth/SignUpScreen';

/** The screens of a signed-out user. The first is the initial route. */
export const AUTH_SCREENS = {
  SignIn: SignInScreen,
  SignUp: SignUpScreen,
  JoinAsParent: JoinAsParentScreen,
  RequestPasswordReset: RequestPasswordResetScreen,
  ResetPassword: ResetPasswordScreen,
  Privacy: PrivacyScreen,
};

/** The screens of a signed-in user without a membership. The first is the initial route. */
export const ONBOARDING_SCREENS = {
  NoMembership: NoMembershipScreen,
  SettingSetup: SettingSetupScreen,
  InvitationCode: InvitationCodeScreen,
};
