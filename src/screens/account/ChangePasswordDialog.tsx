import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormDialog } from '@/components/form/FormDialog';
import { PasswordField } from '@/components/form/PasswordField';
import { showToast } from '@/components/overlay/toast';
import { passwordSchema } from '@/domain/validation/fieldSchemas';
import { useIsOnline } from '@/hooks/useSyncState';
import { useWorkspace } from '@/hooks/useWorkspace';
import { changePassword } from '@/services/api/accountApi';
import type { ChangePasswordRequest } from '@/types/api';
import { SCHEMA_LIMITS } from '@/types/schemaLimits';

import { currentPasswordSchema, isPasswordAccepted, WRONG_PASSWORD_MESSAGE } from './passwordConfirmation';

const changePasswordSchema = z.object({ currentPassword: currentPasswordSchema, newPassword: passwordSchema });

export function ChangePasswordDialog({ onClose }: { onClose: () => void }) {
  const { api } = useWorkspace();
  const isOnline = useIsOnline();
  const form = useForm({
    resolver: zodResolver(changePasswordSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });

  async function submitPasswords(request: ChangePasswordRequest) {
    if (!(await isPasswordAccepted(changePassword(api, request)))) {
      form.setError('currentPassword', { message: WRONG_PASSWORD_MESSAGE }, { shouldFocus: true });
      return;
    }
    onClose();
    showToast({ message: 'Password changed' });
  }

  return (
    <FormDialog
      title="Change password"
      subtitle="Your other devices will ask you to sign in again."
      form={form}
      submitLabel={isOnline ? 'Change password' : 'Connect to send'}
      isSubmitDisabled={!isOnline}
      onSubmit={submitPasswords}
      onClose={onClose}
    >
      <PasswordField control={form.control} name="currentPassword" label="Current password" />
      <PasswordField
        control={form.control}
        name="newPassword"
        label="New password"
        hint={`At least ${SCHEMA_LIMITS.Password.minLength} characters.`}
        autoComplete="new-password"
      />
    </FormDialog>
  );
}
