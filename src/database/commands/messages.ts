import { UserFacingError } from '@/domain/UserFacingError';
import { freeTextSchema } from '@/domain/validation/fieldSchemas';
import type { Id, Message } from '@/types/api';
import { attachPhotos } from '../photoUploads';
import { findReadMark, MESSAGE_DRAFT_TOPIC, type MessageCatalog, type MessageDraft } from '../queries/messages';
import type { RecordWriter } from '../RecordWriter';

type MessageWriter = RecordWriter<MessageCatalog>;

export type MessageOrigin = Pick<Message, 'senderUserId' | 'senderName' | 'sentAt'>;

function parseText(text: string): string {
  const result = freeTextSchema.safeParse(text);
  if (!result.success) {
    throw new UserFacingError(`That message is too long. ${result.error.issues[0]?.message}`);
  }
  return result.data;
}

export function saveDraftText(writer: MessageWriter, childId: Id, text: string): Promise<void> {
  return writer.execute(
    [MESSAGE_DRAFT_TOPIC],
    'INSERT INTO message_drafts (child_id, text) VALUES (?, ?) ON CONFLICT DO UPDATE SET text = excluded.text',
    [childId, text],
  );
}

export function saveDraftPhoto(writer: MessageWriter, childId: Id, photoId: Id | null): Promise<void> {
  return writer.execute(
    [MESSAGE_DRAFT_TOPIC],
    `INSERT INTO message_drafts (child_id, photo_id) VALUES (?, ?)
     ON CONFLICT DO UPDATE SET photo_id = excluded.photo_id`,
    [childId, photoId],
  );
}

/** Creates a message from draft and deletes the thread's stored draft. */
export async function sendMessage(
  writer: MessageWriter,
  childId: Id,
  draft: MessageDraft,
  origin: MessageOrigin,
): Promise<Message> {
  const text = parseText(draft.text);
  const child = await writer.find('child', childId);
  if (!child) {
    throw new UserFacingError('This conversation is no longer available.');
  }
  if (text === '' && draft.photoId === null) {
    throw new UserFacingError('Write a message first.');
  }
  if (draft.photoId !== null && !child.photoConsent) {
    throw new UserFacingError(`Photos aren’t allowed for ${child.firstName}. Remove the photo to send your message.`);
  }
  await writer.execute([MESSAGE_DRAFT_TOPIC], 'DELETE FROM message_drafts WHERE child_id = ?', [childId]);
  const message = await writer.create('message', { childId, text, photoId: draft.photoId, ...origin });
  await attachPhotos(writer, 'message', message.id, draft.photoId === null ? [] : [draft.photoId]);
  return message;
}

/** Writes text to each child's thread as a separate message, so that no family sees another. */
export function broadcastMessage(
  writer: MessageWriter,
  childIds: readonly Id[],
  text: string,
  origin: MessageOrigin,
): Promise<Message[]> {
  const content = { text: parseText(text), photoId: null, ...origin };
  return writer.createMany(
    'message',
    childIds.map((childId) => ({ childId, ...content })),
  );
}

/** Moves userId's read mark forward to sequence. A lower sequence changes nothing. */
export async function advanceReadMark(writer: MessageWriter, childId: Id, userId: Id, sequence: number): Promise<void> {
  const readMark = await findReadMark(writer, childId, userId);
  if (!readMark) {
    await writer.create('readMark', { childId, userId, sequence });
  } else if (sequence > readMark.sequence) {
    await writer.update('readMark', readMark.id, { sequence });
  }
}

/** Records tapId, and returns false if it was already recorded. */
export async function claimNotificationTap(writer: MessageWriter, tapId: string): Promise<boolean> {
  const rows = await writer.select([], 'SELECT 1 FROM handled_notification_taps WHERE id = ?', [tapId]);
  await writer.execute([], 'REPLACE INTO handled_notification_taps (id) VALUES (?)', [tapId]);
  return rows.length === 0;
}
