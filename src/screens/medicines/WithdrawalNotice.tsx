import { Notice } from '@/components/Notice';
import { formatDateTime } from '@/domain/care/describeCareRecord';
import type { MedicinePermission } from '@/types/api';

export function WithdrawalNotice({ permission: { withdrawnAt, withdrawnByName } }: { permission: MedicinePermission }) {
  if (withdrawnAt === null) {
    return null;
  }
  // The server sets the name, so a withdrawal without one was made on this device.
  const message = `${withdrawnByName ?? 'You'} stopped this medicine on ${formatDateTime(withdrawnAt)}.`;
  return <Notice variant="warning" icon="close-circle" message={message} />;
}
