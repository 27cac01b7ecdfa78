import type { Message } from '@/types/api';
import { buildThreadRows, formatAudience, formatMessagePreview, formatReadReceipt, formatSentAt } from './thread';

const MAYA = { userId: 'maya', name: 'Maya Collins', readSequence: 5 };
const EMEKA = { userId: 'emeka', name: 'Emeka Okafor', readSequence: 3 };

function buildMessageAt(sentAt: string, senderUserId = 'maya'): Message {
  return { id: sentAt, childId: 'amara', senderUserId, senderName: '', text: 'Hello', photoId: null, sentAt };
}

test('separates days at midnight in London', () => {
  const messages = ['2027-07-01T23:10Z', '2027-07-01T22:50Z', '2027-07-01T08:00Z'].map((sentAt) =>
    buildMessageAt(sentAt),
  );

  expect(buildThreadRows(messages).map((row) => row.separatorDate)).toEqual(['2027-07-02', null, '2027-07-01']);
});

test('starts a group when the sender changes', () => {
  const messages = ['emeka', 'maya', 'maya'].map((sender) => buildMessageAt('2027-01-12T09:00Z', sender));

  expect(buildThreadRows(messages).map((row) => row.isFirstInGroup)).toEqual([true, false, true]);
});

test.each([
  [3, 'Read'],
  [4, 'Read by Maya'],
  [6, null],
])('formats the receipt of sequence %i as %s', (sequence, expected) => {
  expect(formatReadReceipt(sequence, [MAYA, EMEKA])).toBe(expected);
});

test('gives no receipt without recipients', () => {
  expect(formatReadReceipt(1, [])).toBeNull();
});

test('names every reader of a thread', () => {
  expect(formatAudience('Amara', [MAYA, EMEKA])).toBe('Only you, Maya and Emeka can read this');
});

test.each([
  ['Two\n\nlines', 'Two lines'],
  ['', 'Photo'],
])('previews the text %j as %j', (text, expected) => {
  expect(formatMessagePreview({ text })).toBe(expected);
});

test.each([
  ['2027-07-02T07:12Z', '08:12'],
  ['2027-01-12T09:00Z', '12 Jan'],
  ['2026-12-31T09:00Z', '31 Dec 2026'],
])('formats sentAt %s as %s', (sentAt, expected) => {
  expect(formatSentAt({ sentAt }, '2027-07-02')).toBe(expected);
});
