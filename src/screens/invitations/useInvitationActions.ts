import { requestConfirmation } from '@/components/overlay/confirmation';
import { showToast } from '@/components/overlay/toast';
import { getFirstName } from '@/domain/text/formatText';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useWorkspace } from '@/hooks/useWorkspace';
import { inviteGuardian, revokeGuardian } from '@/services/api/invitationApi';
import type { Guardian } from '@/types/api';

function confirmRevocation({ name, inviteStatus }: Guardian): Promise<boolean> {
  if (inviteStatus === 'joined') {
    return requestConfirmation({
      title: `Remove access for ${name}?`,
      message: `${getFirstName(name)} will be signed out of your setting straight away, and your records and photos will be wiped from their device when it next connects. You can invite them again later.`,
      confirmLabel: 'Remove access',
      isDestructive: true,
    });
  }
  return requestConfirmation({
    title: `Cancel the invitation for ${name}?`,
    message: 'The code we emailed will stop working.',
    confirmLabel: 'Cancel invitation',
    cancelLabel: 'Keep it',
    isDestructive: true,
  });
}

export function useInvitationActions(guardian: Guardian) {
  const workspace = useWorkspace();

  const invitation = useAsyncAction(async () => {
    await workspace.runOnline((api) => inviteGuardian(api, guardian.id));
    showToast({ message: `Invitation sent to ${guardian.email}` });
  });

  const revocation = useAsyncAction(async () => {
    if (await confirmRevocation(guardian)) {
      await workspace.runOnline((api) => revokeGuardian(api, guardian.id));
      showToast({ message: guardian.inviteStatus === 'joined' ? 'Access removed' : 'Invitation cancelled' });
    }
  });

  return { invitation, revocation };
}
