import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { DividedList } from '@/components/DividedList';
import { ListRow } from '@/components/ListRow';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAuth } from '@/hooks/useAuth';
import { useWorkspace } from '@/hooks/useWorkspace';
import { switchMembership } from '@/services/api/authApi';
import type { Id, Role } from '@/types/api';

export const ROLE_NAMES: Record<Role, string> = { childminder: 'Childminder', parent: 'Parent or carer' };

/** Renders nothing unless the account has several memberships. */
export function MembershipsCard() {
  const { api, membership: currentMembership } = useWorkspace();
  const { session, startSession } = useAuth();
  const switchAction = useAsyncAction(async (membershipId: Id) =>
    startSession(await switchMembership(api, membershipId)),
  );

  if (!session || session.memberships.length < 2) {
    return null;
  }
  return (
    <Card variant="list" title="Switch setting">
      <DividedList>
        {session.memberships.map(({ id, settingId, settingName, role }) => (
          <ListRow
            key={id}
            title={settingName}
            subtitle={ROLE_NAMES[role]}
            leading={<Avatar id={settingId} name={settingName} size={36} />}
            {...(id === currentMembership.id
              ? { trailing: <Chip label="Current" tone="teal" icon="checkmark-circle" /> }
              : { onPress: () => switchAction.run(id) })}
          />
        ))}
      </DividedList>
    </Card>
  );
}
