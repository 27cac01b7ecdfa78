import { Button } from '@/components/Button';
import { DividedList } from '@/components/DividedList';
import { ErrorState } from '@/components/ErrorState';
import { Dialog } from '@/components/overlay/Dialog';
import { SkeletonList } from '@/components/Skeleton';
import { listFamilyMembers } from '@/database/queries/children';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import type { Child } from '@/types/api';

import { InvitationRow } from './InvitationRow';

export function FamilyInvitationDialog({ child, onClose }: { child: Child; onClose: () => void }) {
  const { data: members, error, retry } = useLiveQuery(listFamilyMembers, child.id);
  return (
    <Dialog
      title={`${child.firstName}’s family`}
      subtitle={`Invite them to follow ${child.firstName}’s day, message you and pay invoices.`}
      width="wide"
      onClose={onClose}
      footer={<Button label="Done" variant="soft" onPress={onClose} />}
    >
      {error ? <ErrorState onRetry={retry} /> : !members && <SkeletonList rowCount={2} />}
      <DividedList>
        {members?.map(({ guardian }) => (
          <InvitationRow key={guardian.id} guardian={guardian} detail={guardian.relationship} />
        ))}
      </DividedList>
    </Dialog>
  );
}
