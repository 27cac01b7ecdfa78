import assert from 'node:assert/strict';
import { advanceReadMark, sendMessage } from '@/database/commands/messages';
import type { MessageCatalog } from '@/database/queries/messages';
import type { ActionContext, Feature } from '../Feature';

async function writeMessage({ writer, pick, random, userId, displayName, now }: ActionContext<MessageCatalog>) {
  const origin = { senderUserId: userId, senderName: displayName, sentAt: now.toISOString() };
  await sendMessage(writer, (await pick('child')).id, { text: random.createText(), photoId: null }, origin);
}

async function readMessage({ writer, pick, userId }: ActionContext<MessageCatalog>) {
  const { childId, sequence = 0 } = await pick('message');
  await advanceReadMark(writer, childId, userId, sequence);
}

export const FEATURE: Feature = {
  childminderActions: { writeMessage, readMessage },
  parentActions: { writeMessage, readMessage },

  checkInvariants(server) {
    const texts = server.list('message').map((message) => message.text);
    assert.equal(new Set(texts).size, texts.length, 'a message was stored twice');
  },
};
