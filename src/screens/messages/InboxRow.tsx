import { Badge } from '@/components/Badge';
import { Column } from '@/components/layout/Stack';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import type { ThreadSummary } from '@/database/queries/messages';
import { getChildName } from '@/domain/child/childName';
import { formatSentAt, formatMessagePreview } from '@/domain/message/thread';
import { getFirstName } from '@/domain/text/formatText';
import { useToday } from '@/hooks/useNow';
import { useWorkspace } from '@/hooks/useWorkspace';
import { ChildAvatar } from '@/screens/children/ChildAvatar';
import { colors } from '@/styles/tokens';
import type { Id, Message } from '@/types/api';

interface InboxRowProps {
  summary: ThreadSummary;
  isSelected?: boolean;
  onPress: () => void;
}

function formatLastMessage(message: Message | null, userId: Id): string {
  if (!message) {
    return 'No messages yet';
  }
  const sender = message.senderUserId === userId ? 'You' : getFirstName(message.senderName);
  return `${sender}: ${formatMessagePreview(message)}`;
}

export function InboxRow({ summary: { child, lastMessage, unreadCount }, isSelected, onPress }: InboxRowProps) {
  const { user } = useWorkspace();
  const today = useToday();
  const name = getChildName(child);
  const preview = formatLastMessage(lastMessage, user.id);
  const isUnread = unreadCount > 0;

  return (
    <ListRow
      title={name}
      subtitle={preview}
      subtitleLineCount={2}
      aria-label={isUnread ? `${name}, ${unreadCount} unread, ${preview}` : `${name}, ${preview}`}
      leading={<ChildAvatar child={child} />}
      trailing={
        lastMessage && (
          <Column gap="xs" align="flex-end">
            <Text variant={isUnread ? 'captionStrong' : 'caption'} color={isUnread ? colors.badge : colors.textMuted}>
              {formatSentAt(lastMessage, today)}
            </Text>
            <Badge count={unreadCount} />
          </Column>
        )
      }
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
