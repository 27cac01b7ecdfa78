import { Button } from '@/components/Button';
import { Dialog } from '@/components/overlay/Dialog';
import { InvitationCodeForm } from '@/screens/auth/InvitationCodeForm';

export function JoinSettingDialog({ onClose }: { onClose: () => void }) {
  return (
    <Dialog title="Join another setting" subtitle="Enter the code from your invitation email." onClose={onClose}>
      <InvitationCodeForm />
      <Button label="Cancel" variant="muted" onPress={onClose} />
    </Dialog>
  );
}
