import { listUnreadThreads } from '@/database/queries/messages';
import type { RecordReader } from '@/database/RecordReader';
import { getShortChildName } from '@/domain/child/childName';
import { formatCount, getFirstName } from '@/domain/text/formatText';
import type { ActionItem, ActionItemContext } from '@/screens/today/actionItem';

export async function listUnreadMessageItems(
  reader: RecordReader,
  { userId }: ActionItemContext,
): Promise<ActionItem[]> {
  const threads = await listUnreadThreads(reader, userId);
  return threads.map(({ child, message, unreadCount }) => ({
    key: message.id,
    title: formatCount(unreadCount, 'new message'),
    subtitle: `${getShortChildName(child)} · from ${getFirstName(message.senderName)}`,
    icon: 'chatbubbles',
    tone: 'purple',
    urgency: 'today',
    open: (navigation) => navigation.navigate('Thread', { childId: child.id }),
  }));
}
