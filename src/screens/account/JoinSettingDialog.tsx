import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { FormDialog } from '@/components/form/FormDialog';
import { invitationCodeSchema } from '@/domain/auth/authSchemas';
import { useAuth } from '@/hooks/useAuth';
import { useIsOnline } from '@/hooks/useSyncState';
import { CodeField } from '@/screens/auth/authFields';
import { acceptInvitation } from '@/services/api/authApi';

/** Redeems an invitation and opens the new membership. */
export function JoinSettingDialog({ onClose }: { onClose: () => void }) {
  const { api, startSession } = useAuth();
  const isOnline = useIsOnline();
  const form = useForm({ resolver: zodResolver(invitationCodeSchema), defaultValues: { code: '' } });

  async function joinSetting(request: { code: string }) {
    await startSession(await acceptInvitation(api, request));
    onClose();
  }

  return (
    <FormDialog
      title="Join another setting"
      subtitle="Enter the code from your invitation email."
      form={form}
      submitLabel={isOnline ? 'Join' : 'Connect to send'}
      isSubmitDisabled={!isOnline}
      onSubmit={joinSetting}
      onClose={onClose}
    >
      <CodeField control={form.control} name="code" label="Invitation code" />
    </FormDialog>
  );
}
