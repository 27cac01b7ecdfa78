import { FooterButton } from '@/components/layout/FooterButtons';
import { requestConfirmation } from '@/components/overlay/confirmation';
import { withdrawPermission } from '@/database/commands/medicines';
import { isSigned, type PermissionRecord } from '@/domain/care/careRecord';
import { useAdapters } from '@/hooks/useAdapters';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useWorkspace } from '@/hooks/useWorkspace';

export function WithdrawButton({ permission }: { permission: PermissionRecord }) {
  const { database, membership } = useWorkspace();
  const { clock } = useAdapters();
  const isParent = membership.role === 'parent';
  const unsignedLabel = isParent ? 'Don’t give it' : 'Cancel the request';
  const label = isSigned(permission) ? 'Withdraw permission' : unsignedLabel;

  const withdraw = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Stop ${permission.record.medicineName}?`,
      message: isParent
        ? 'We’ll tell your childminder. If a dose is due soon, ring them too, in case they’re offline.'
        : 'It can’t be given again without a new permission.',
      confirmLabel: label,
      cancelLabel: 'Go back',
      isDestructive: true,
    });
    if (isConfirmed) {
      await database.write((writer) => withdrawPermission(writer, permission.record.id, clock.getNow()));
    }
  });

  return <FooterButton label={label} icon="close-circle-outline" variant="dangerSoft" onPress={withdraw.run} />;
}
