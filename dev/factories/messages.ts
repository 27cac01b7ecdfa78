import { randomUUID } from 'node:crypto';
import type { Id, Message, Session } from '@/types/api';
import { DEFAULT_NOW } from '../testTime';

export function buildMessage(childId: Id, sender: Session, overrides: Partial<Message> = {}): Message {
  return {
    id: randomUUID(),
    childId,
    senderUserId: sender.user.id,
    senderName: sender.membership?.displayName ?? '',
    text: 'She slept well.',
    photoId: null,
    sentAt: DEFAULT_NOW,
    ...overrides,
  };
}
