import { requestConfirmation } from '@/components/overlay/confirmation';
import { formatCount } from '@/domain/text/formatText';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAuth } from '@/hooks/useAuth';
import { useWorkspace } from '@/hooks/useWorkspace';
import { uploadAndCountUnsentChanges } from '@/services/session/unsentChanges';

function confirmSignOut(unsentCount: number): Promise<boolean> {
  if (unsentCount === 0) {
    return requestConfirmation({
      title: 'Sign out?',
      message: 'Your records are removed from this device, and come back when you next sign in.',
      confirmLabel: 'Sign out',
    });
  }
  return requestConfirmation({
    title: `${formatCount(unsentCount, 'change')} not sent yet`,
    message:
      'If you sign out now, anything that hasn’t been sent is lost. To keep it, stay signed in until it has gone through.',
    confirmLabel: 'Sign out anyway',
    cancelLabel: 'Stay signed in',
    isDestructive: true,
  });
}

/** Uploads pending changes, then signs out after a confirmation that counts the changes that would be lost. */
export function useSignOut() {
  const workspace = useWorkspace();
  const { signOut } = useAuth();
  return useAsyncAction(async () => {
    if (await confirmSignOut(await uploadAndCountUnsentChanges(workspace))) {
      await signOut();
    }
  });
}
