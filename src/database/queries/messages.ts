import { sortChildrenByName } from '@/domain/child/childName';
import type { Participant } from '@/domain/message/thread';
import type { Id, Message, ParentChild, ParentRecordCatalog, Role } from '@/types/api';
import { MESSAGE_POSITION } from '../schema/messageTables';
import { PHOTO_UPLOAD_TOPIC } from '../photoUploads';
import type { ParentRecordReader, RecordReader } from '../RecordReader';
import { listFamilyMembers } from './children';
import { getParentSetting } from './setting';

/** The entities whose parent schemas both roles' records satisfy. */
export type MessageCatalog = Pick<ParentRecordCatalog, 'child' | 'message' | 'readMark'>;
type MessageReader = RecordReader<MessageCatalog>;

export type MessageDraft = Pick<Message, 'text' | 'photoId'>;

export interface ThreadSummary {
  child: ParentChild;
  lastMessage: Message | null;
  unreadCount: number;
}

export interface UnreadThread {
  child: ParentChild;
  unreadCount: number;
  /** The newest unread message. */
  message: Message;
}

export interface Thread {
  child: ParentChild;
  /** Everyone else who can read the thread. */
  recipients: Participant[];
}

export const MESSAGE_DRAFT_TOPIC = 'messageDrafts';

const NEWEST_FIRST = { index: 'messages_by_position', orderBy: `${MESSAGE_POSITION} DESC, rowid DESC` };

/** Returns the newest limit messages, newest first. */
export function listMessages(reader: MessageReader, childId: Id, limit: number): Promise<Message[]> {
  return reader.list('message', { childId, limit, ...NEWEST_FIRST });
}

/** Two devices may each have created a mark for userId, so the highest one counts. */
export function findReadMark(reader: MessageReader, childId: Id, userId: Id) {
  return reader.findFirst('readMark', {
    childId,
    where: `data ->> 'userId' = ?`,
    parameters: [userId],
    orderBy: `data ->> 'sequence' DESC`,
  });
}

/** Returns the number of unread messages by child id. It scans only the index entries after each read mark. */
export async function getUnreadCounts(reader: MessageReader, userId: Id): Promise<Record<Id, number>> {
  const rows = await reader.select<{ childId: Id; unreadCount: number }>(
    ['child', 'message', 'readMark'],
    `WITH threads AS MATERIALIZED (
       SELECT child.id AS childId,
              (SELECT coalesce(max(data ->> 'sequence'), 0) FROM records
               WHERE entity = 'readMark' AND child_id = child.id AND data ->> 'userId' = ?1) AS readSequence
       FROM records AS child WHERE entity = 'child' AND data IS NOT NULL)
     SELECT childId, count(*) AS unreadCount
     FROM threads CROSS JOIN records INDEXED BY messages_by_position
     WHERE entity = 'message' AND child_id = childId AND ${MESSAGE_POSITION} > readSequence
       AND data ->> 'senderUserId' <> ?1
     GROUP BY childId`,
    [userId],
  );
  return Object.fromEntries(rows.map((row) => [row.childId, row.unreadCount]));
}

export async function listUnreadThreads(reader: MessageReader, userId: Id): Promise<UnreadThread[]> {
  const unreadCounts = await getUnreadCounts(reader, userId);
  const threads: UnreadThread[] = [];
  for (const child of await reader.listByIds('child', Object.keys(unreadCounts))) {
    const fromOthers = { where: `data ->> 'senderUserId' <> ?`, parameters: [userId] };
    const message = await reader.findFirst('message', { childId: child.id, ...fromOthers, ...NEWEST_FIRST });
    if (message) {
      threads.push({ child, message, unreadCount: unreadCounts[child.id] ?? 0 });
    }
  }
  return threads;
}

/** Returns the most recently active thread first. An archived child is listed only if their thread has messages. */
export async function listThreadSummaries(reader: MessageReader, userId: Id): Promise<ThreadSummary[]> {
  const unreadCounts = await getUnreadCounts(reader, userId);
  const children = sortChildrenByName(await reader.list('child'));
  const summaries = await Promise.all(
    children.map(async (child) => ({
      child,
      lastMessage: await reader.findFirst('message', { childId: child.id, ...NEWEST_FIRST }),
      unreadCount: unreadCounts[child.id] ?? 0,
    })),
  );
  return summaries
    .filter(({ child, lastMessage }) => !child.archived || lastMessage)
    .sort((first, second) => (second.lastMessage?.sentAt ?? '').localeCompare(first.lastMessage?.sentAt ?? ''));
}

type Member = Omit<Participant, 'readSequence'>;

async function listJoinedGuardians(reader: RecordReader, childId: Id): Promise<Member[]> {
  const familyMembers = await listFamilyMembers(reader, childId);
  return familyMembers.flatMap(({ guardian: { userId, name, inviteStatus } }) =>
    userId && inviteStatus === 'joined' ? [{ userId, name }] : [],
  );
}

async function listMembersForParent(reader: ParentRecordReader, childId: Id): Promise<Member[]> {
  const { ownerUserId, ownerName } = await getParentSetting(reader);
  return [{ userId: ownerUserId, name: ownerName }, ...(await reader.list('guardianLink', { childId }))];
}

/** Returns null if the user can no longer see the child. */
export async function findThread(reader: MessageReader, childId: Id, userId: Id, role: Role): Promise<Thread | null> {
  const child = await reader.find('child', childId);
  if (!child) {
    return null;
  }
  const members =
    role === 'parent'
      ? await listMembersForParent(reader as ParentRecordReader, childId)
      : await listJoinedGuardians(reader as RecordReader, childId);
  const recipients: Participant[] = [];
  for (const member of members.filter((candidate) => candidate.userId !== userId)) {
    const readMark = await findReadMark(reader, childId, member.userId);
    recipients.push({ userId: member.userId, name: member.name, readSequence: readMark?.sequence ?? 0 });
  }
  return { child, recipients };
}

/** photoId is null unless its photo is still stored. */
export async function getDraft(reader: MessageReader, childId: Id): Promise<MessageDraft> {
  const [draft] = await reader.select<MessageDraft>(
    [MESSAGE_DRAFT_TOPIC, PHOTO_UPLOAD_TOPIC],
    `SELECT text, photo_uploads.id AS photoId
     FROM message_drafts LEFT JOIN photo_uploads ON photo_uploads.id = photo_id WHERE child_id = ?`,
    [childId],
  );
  return draft ?? { text: '', photoId: null };
}
