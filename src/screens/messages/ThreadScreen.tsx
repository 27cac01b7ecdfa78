import { Divider } from '@/components/DividedList';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { formatFirstNames } from '@/domain/message/thread';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayout } from '@/hooks/useLayout';
import type { ScreenProps } from '@/navigation/routes';
import { ChildAvatar } from '@/screens/children/ChildAvatar';
import type { Id } from '@/types/api';

import { ThreadView } from './ThreadView';
import { useThread } from './useThread';

export function ThreadPane({ childId, onBack }: { childId: Id; onBack?: () => void }) {
  const thread = useThread(childId).data;
  const { isPhone } = useLayout();
  const header = (
    <ScreenHeader
      title={thread?.child.firstName ?? 'Messages'}
      subtitle={thread?.recipients.length ? `with ${formatFirstNames(thread.recipients)}` : undefined}
      leading={thread ? <ChildAvatar child={thread.child} size={44} /> : undefined}
      onBack={onBack}
    />
  );
  return (
    <Screen variant="bare" header={header}>
      {!isPhone && <Divider />}
      <ThreadView key={childId} childId={childId} />
    </Screen>
  );
}

export function ThreadScreen({ route }: ScreenProps<{ childId: Id }>) {
  const navigation = useAppNavigation();
  return <ThreadPane childId={route.params.childId} onBack={navigation.goBack} />;
}
