import { Notice } from '@/components/Notice';
import { REMINDER_DAY_COUNT } from '@/domain/renewal/renewal';

import { RenewalsCard } from './RenewalsCard';

export function RenewalsSection() {
  return (
    <>
      <RenewalsCard />
      <Notice variant="info" message={`Today reminds you ${REMINDER_DAY_COUNT} days before each date.`} />
    </>
  );
}
