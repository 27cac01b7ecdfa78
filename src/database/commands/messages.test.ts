import type { Message, RecordCatalog } from '@/types/api';
import { buildChild } from '../../../dev/factories/records';
import { openTestDatabase } from '../../../dev/testing/openTestDatabase';
import { DEFAULT_NOW } from '../../../dev/testTime';
import type { Database } from '../Database';
import { findReadMark, getDraft, getUnreadCounts, listMessages, type MessageCatalog } from '../queries/messages';
import type { RecordReader } from '../RecordReader';
import type { RecordWriter } from '../RecordWriter';
import { storeServerRecords } from '../serverRecords';
import { advanceReadMark, saveDraftPhoto, saveDraftText, sendMessage } from './messages';

const USER_ID = 'maya';
const ORIGIN = { senderUserId: USER_ID, senderName: 'Maya Collins', sentAt: DEFAULT_NOW };
const child = buildChild({ photoConsent: false });
let database: Database;

function receiveRecords<Entity extends keyof RecordCatalog>(
  entity: Entity,
  records: RecordCatalog[Entity][],
): Promise<void> {
  const syncRecords = records.map((fields) => ({ entity, id: fields.id, revision: 1, fields }));
  return database.write((transaction) => storeServerRecords(transaction, syncRecords));
}

function buildReceivedMessage(sequence: number, senderUserId = 'ngozi'): Message {
  return {
    ...ORIGIN,
    id: `message-${sequence}`,
    childId: child.id,
    text: `${sequence}`,
    photoId: null,
    senderUserId,
    sequence,
  };
}

function runQuery<Result>(query: (reader: RecordReader<MessageCatalog>) => Promise<Result>): Promise<Result> {
  return database.read(query);
}

function runCommand<Result>(command: (writer: RecordWriter<MessageCatalog>) => Promise<Result>): Promise<Result> {
  return database.write(command);
}

function sendText(text: string): Promise<Message> {
  return runCommand((writer) => sendMessage(writer, child.id, { text, photoId: null }, ORIGIN));
}

beforeEach(async () => {
  database = await openTestDatabase();
  await receiveRecords('child', [child]);
});

test('lists unsent messages as the newest, in the order of writing', async () => {
  await sendText('first');
  await sendText('second');
  await receiveRecords('message', [buildReceivedMessage(10), buildReceivedMessage(9)]);

  const messages = await runQuery((reader) => listMessages(reader, child.id, 4));

  expect(messages.map(({ text }) => text)).toEqual(['second', 'first', '10', '9']);
});

test('counts only other senders’ messages as unread', async () => {
  await receiveRecords('message', [buildReceivedMessage(1), buildReceivedMessage(2, USER_ID), buildReceivedMessage(3)]);
  await sendText('unsent');

  expect(await runQuery((reader) => getUnreadCounts(reader, USER_ID))).toEqual({ [child.id]: 2 });
});

test('counts from the highest of the user’s own read marks', async () => {
  await receiveRecords(
    'message',
    [1, 2, 3].map((sequence) => buildReceivedMessage(sequence)),
  );
  await receiveRecords('readMark', [
    { id: 'tablet', childId: child.id, userId: USER_ID, sequence: 2 },
    { id: 'phone', childId: child.id, userId: USER_ID, sequence: 1 },
    { id: 'other', childId: child.id, userId: 'ngozi', sequence: 3 },
  ]);

  expect(await runQuery((reader) => getUnreadCounts(reader, USER_ID))).toEqual({ [child.id]: 1 });
});

test('counts unread messages with a range scan after the read mark', async () => {
  const plan = await runQuery(async (reader) => {
    const select = jest.spyOn(reader, 'select');
    await getUnreadCounts(reader, USER_ID);
    return reader.select<{ detail: string }>([], `EXPLAIN QUERY PLAN ${select.mock.calls[0]?.[1]}`, [USER_ID]);
  });

  expect(plan.map((step) => step.detail).join('\n')).toContain('messages_by_position (child_id=? AND <expr>>?)');
});

test('never moves a read mark backward', async () => {
  await runCommand((writer) => advanceReadMark(writer, child.id, USER_ID, 5));

  await runCommand((writer) => advanceReadMark(writer, child.id, USER_ID, 4));

  expect(await runQuery((reader) => findReadMark(reader, child.id, USER_ID))).toMatchObject({ sequence: 5 });
});

test('clears the draft on sending', async () => {
  await runCommand((writer) => saveDraftText(writer, child.id, 'Hello'));

  await sendText('Hello');

  expect(await runQuery((reader) => getDraft(reader, child.id))).toEqual({ text: '', photoId: null });
});

test('keeps the draft when its text exceeds 5,000 characters', async () => {
  const text = 'a'.repeat(5001);
  await runCommand((writer) => saveDraftText(writer, child.id, text));

  await expect(sendText(text)).rejects.toThrow('Use 5,000 characters or fewer.');

  expect(await runQuery((reader) => getDraft(reader, child.id))).toMatchObject({ text });
});

test('omits a draft’s photo that is no longer stored', async () => {
  await runCommand((writer) => saveDraftPhoto(writer, child.id, 'purged-photo'));

  expect(await runQuery((reader) => getDraft(reader, child.id))).toMatchObject({ photoId: null });
});

test('rejects a photo without consent', async () => {
  const sending = runCommand((writer) => sendMessage(writer, child.id, { text: '', photoId: 'photo' }, ORIGIN));

  await expect(sending).rejects.toThrow('Photos aren’t allowed for Amara.');
});
