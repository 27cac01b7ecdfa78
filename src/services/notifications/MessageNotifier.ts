import type { Database } from '@/database/Database';
import { getPullProgress, PULL_PROGRESS_TOPIC } from '@/database/pullState';
import { listUnreadThreads, type MessageCatalog, type UnreadThread } from '@/database/queries/messages';
import type { RecordReader } from '@/database/RecordReader';
import { formatMessagePreview } from '@/domain/message/thread';
import { TaskQueue } from '@/domain/TaskQueue';
import { getFirstName } from '@/domain/text/formatText';
import type { Id } from '@/types/api';
import type { Unsubscribe } from '../device/adapters';
import type { NotificationAdapter, ThreadNotification } from './notificationAdapters';

const OBSERVED_TOPICS = ['child', 'message', 'readMark', PULL_PROGRESS_TOPIC];

function toNotification({ child, message, unreadCount }: UnreadThread): ThreadNotification {
  const earlierCount = unreadCount - 1;
  return {
    childId: child.id,
    title: `${getFirstName(message.senderName)}, about ${child.firstName}`,
    body: `${formatMessagePreview(message)}${earlierCount > 0 ? ` (+${earlierCount} more)` : ''}`,
  };
}

/** Shows a local notification when sync stores an unread message, and dismisses it when the thread has been read. */
export class MessageNotifier {
  private readonly queue = new TaskQueue();
  /** The newest unread message id by child id. Null until the first sync is complete, so that history is not announced. */
  private knownMessageIds: Map<Id, Id> | null = null;
  private visibleChildIds: Id[] = [];

  constructor(
    private readonly database: Database,
    private readonly notifications: NotificationAdapter,
    private readonly userId: Id,
  ) {}

  /** Call it before the first pull: the messages that are stored by then are not announced. */
  start(): Unsubscribe {
    void this.refresh();
    const unsubscribe = this.database.changes.subscribe((topics) => {
      if (OBSERVED_TOPICS.some((topic) => topics.has(topic))) {
        void this.refresh();
      }
    });
    return () => {
      unsubscribe();
      void this.runTask(() => this.notifications.dismissAll());
    };
  }

  /** Suppresses the thread's notifications until the returned function is called. */
  suppressThread(childId: Id): Unsubscribe {
    this.visibleChildIds.push(childId);
    return () => void this.visibleChildIds.splice(this.visibleChildIds.indexOf(childId), 1);
  }

  /** Resolves when the notifications match the stored messages. */
  refresh(): Promise<void> {
    // The read is queued at once, so that it precedes any later write.
    const unreadThreads = this.database
      .read(async (reader: RecordReader<MessageCatalog>) => {
        const { hasHistory } = await getPullProgress(reader as RecordReader);
        return hasHistory ? listUnreadThreads(reader, this.userId) : null;
      })
      .catch(() => null);
    return this.runTask(async () => {
      const threads = await unreadThreads;
      if (threads) {
        await this.updateNotifications(threads);
      }
    });
  }

  /** A failed notification is not reported, because the unread badges show the same messages. */
  private runTask(task: () => Promise<void>): Promise<void> {
    return this.queue.run(task).catch(() => undefined);
  }

  private async updateNotifications(threads: UnreadThread[]): Promise<void> {
    const previousIds = this.knownMessageIds;
    const currentIds = new Map(threads.map(({ child, message }) => [child.id, message.id]));
    this.knownMessageIds = currentIds;
    if (!previousIds) {
      return;
    }
    const readChildIds = Array.from(previousIds.keys()).filter((childId) => !currentIds.has(childId));
    await Promise.all(readChildIds.map((childId) => this.notifications.dismiss(childId)));

    const newThreads = threads.filter(
      ({ child, message }) => previousIds.get(child.id) !== message.id && !this.visibleChildIds.includes(child.id),
    );
    if (newThreads.length > 0 && (await this.notifications.getPermission()) === 'granted') {
      await Promise.all(newThreads.map((thread) => this.notifications.show(toNotification(thread))));
    }
  }
}
