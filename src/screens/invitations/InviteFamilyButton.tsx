import { useState } from 'react';

import { Button } from '@/components/Button';
import { DividedList } from '@/components/DividedList';
import { Dialog } from '@/components/overlay/Dialog';
import { QueryFallback } from '@/components/QueryFallback';
import { SkeletonList } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { listFamilyMembers } from '@/database/queries/children';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { colors } from '@/styles/tokens';
import type { Child } from '@/types/api';

import { InvitationRow } from './InvitationRow';

type InvitedChild = Pick<Child, 'id' | 'firstName'>;

function FamilyInvitationDialog({ child, onClose }: { child: InvitedChild; onClose: () => void }) {
  const { data: members, error, retry } = useLiveQuery(listFamilyMembers, child.id);
  return (
    <Dialog
      title={`${child.firstName}’s family`}
      subtitle={`Invite them to follow ${child.firstName}’s day, message you and pay invoices.`}
      width="wide"
      onClose={onClose}
      footer={<Button label="Done" variant="soft" onPress={onClose} />}
    >
      {!members && <QueryFallback error={error} onRetry={retry} skeleton={<SkeletonList rowCount={2} />} />}
      {members?.length === 0 && (
        <Text color={colors.textMuted}>Add a parent or carer to {child.firstName}’s details first.</Text>
      )}
      <DividedList>
        {members?.map(({ guardian }) => (
          <InvitationRow key={guardian.id} guardian={guardian} detail={guardian.relationship} />
        ))}
      </DividedList>
    </Dialog>
  );
}

export function InviteFamilyButton({ child, label }: { child: InvitedChild; label: string }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label={label} icon="mail" variant="soft" onPress={() => setIsOpen(true)} />
      {isOpen && <FamilyInvitationDialog child={child} onClose={() => setIsOpen(false)} />}
    </>
  );
}
