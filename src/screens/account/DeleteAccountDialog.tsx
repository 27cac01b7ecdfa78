import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormDialog } from '@/components/form/FormDialog';
import { PasswordField } from '@/components/form/PasswordField';
import { Notice } from '@/components/Notice';
import { showToast } from '@/components/overlay/toast';
import { Text } from '@/components/Text';
import { useAdapters } from '@/hooks/useAdapters';
import { useAuth } from '@/hooks/useAuth';
import { ExportButton } from '@/screens/settings/ExportButton';
import { deleteAccount } from '@/services/api/accountApi';
import { eraseWorkspaces } from '@/services/session/workspaceStorage';
import { colors } from '@/styles/tokens';
import type { DeleteAccountRequest, Session } from '@/types/api';

import { currentPasswordSchema, isPasswordAccepted, WRONG_PASSWORD_MESSAGE } from './passwordConfirmation';

const deleteAccountSchema = z.object({ password: currentPasswordSchema });

interface DeleteAccountDialogProps {
  session: Session;
  /** Omitted without a workspace, where a failed request is the only sign of being offline. */
  isOnline?: boolean;
  onClose: () => void;
}

export function DeleteAccountDialog({ session, isOnline = true, onClose }: DeleteAccountDialogProps) {
  const { user, membership, memberships } = session;
  const adapters = useAdapters();
  const { api, signOut } = useAuth();
  const form = useForm({ resolver: zodResolver(deleteAccountSchema), defaultValues: { password: '' } });
  const ownedSettingName = memberships.find(({ role }) => role === 'childminder')?.settingName;
  const canExport = membership?.role === 'childminder';

  async function submitPassword(request: DeleteAccountRequest) {
    if (!(await isPasswordAccepted(deleteAccount(api, request)))) {
      form.setError('password', { message: WRONG_PASSWORD_MESSAGE }, { shouldFocus: true });
      return;
    }
    await signOut();
    // A concurrent sync may have been refused first, which ends the session but keeps the records.
    await eraseWorkspaces(adapters, user.id, () => true);
    showToast({ message: 'Your account has been deleted' });
  }

  return (
    <FormDialog
      title="Delete your account?"
      subtitle={user.email}
      form={form}
      submitLabel={isOnline ? 'Delete account' : 'Connect to send'}
      isSubmitDisabled={!isOnline}
      isDestructive
      onSubmit={submitPassword}
      onClose={onClose}
    >
      <Notice
        variant="warning"
        title="This can’t be undone"
        message={
          ownedSettingName
            ? `${ownedSettingName} is erased too, with every record, photo and invoice. Parents lose their access.`
            : 'You’ll no longer be able to sign in. Any childminder you’ve used keeps your contact details, messages, signatures and invoices.'
        }
      />
      {ownedSettingName !== undefined && (
        <Text variant="bodySmall" color={colors.textMuted}>
          You may have to keep registers and accounts for some years, so export them first
          {canExport ? '.' : `: switch to ${ownedSettingName} and open Settings.`}
        </Text>
      )}
      {canExport && <ExportButton variant="outline" />}
      <PasswordField control={form.control} name="password" label="Your password" />
    </FormDialog>
  );
}
