import { Notice } from '@/components/Notice';
import { REMINDER_DAY_COUNT } from '@/domain/renewal/renewal';

import { RenewalsCard } from './RenewalsCard';
import { useRenewalDialog } from './useRenewalDialog';

export function RenewalsSection() {
  const { dialog, open } = useRenewalDialog();
  return (
    <>
      <RenewalsCard onOpen={open} />
      <Notice variant="info" message={`Today reminds you ${REMINDER_DAY_COUNT} days before each date.`} />
      {dialog}
    </>
  );
}
