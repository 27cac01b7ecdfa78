import { Notice } from '@/components/Notice';
import { REMINDER_DAY_COUNT } from '@/domain/renewal/renewal';

import { RenewalsCard } from './RenewalsCard';
import { useRenewals } from './useRenewals';

export function RenewalsSection() {
  const { cardProps, dialog } = useRenewals();
  return (
    <>
      <RenewalsCard {...cardProps} />
      <Notice variant="info" message={`Today reminds you ${REMINDER_DAY_COUNT} days before each date.`} />
      {dialog}
    </>
  );
}
