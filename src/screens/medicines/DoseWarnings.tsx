import { Notice } from '@/components/Notice';
import type { DoseFlag, MedicineDose } from '@/types/api';

const FLAG_MESSAGES: Record<DoseFlag, string> = {
  permissionWithdrawn: 'This dose was given after permission had been withdrawn. Please talk to each other about it.',
  permissionMissing: 'No signed permission covers this dose. Please talk to each other about it.',
};

export function DoseWarnings({ dose }: { dose: MedicineDose }) {
  return (
    <>
      {dose.flag && <Notice variant="error" message={FLAG_MESSAGES[dose.flag]} />}
      {dose.isEarly && (
        <Notice variant="warning" message="This was given closer to another dose than the permission allows." />
      )}
    </>
  );
}
