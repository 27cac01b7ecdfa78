import { formatList, getFirstName } from '@/domain/text/formatText';
import { formatDate } from '@/domain/time/formatDate';
import { isSameYear } from '@/domain/time/localDate';
import { toLocalDate, toLocalTime } from '@/domain/time/londonTime';
import type { Id, LocalDate, Message } from '@/types/api';

/** A user who can read a thread. */
export interface Participant {
  userId: Id;
  name: string;
  /** The sequence of the last message that the user has read; 0 if none. */
  readSequence: number;
}

export interface ThreadRow {
  message: Message;
  /** Set on the first message of each day. */
  separatorDate: LocalDate | null;
  /** True unless the previous message has the same sender and day. */
  isFirstInGroup: boolean;
}

/** messages and the result are newest first. */
export function buildThreadRows(messages: readonly Message[]): ThreadRow[] {
  return messages.map((message, index) => {
    const previous = messages[index + 1];
    const date = toLocalDate(message.sentAt);
    const isFirstOfDay = !previous || toLocalDate(previous.sentAt) !== date;
    return {
      message,
      separatorDate: isFirstOfDay ? date : null,
      isFirstInGroup: isFirstOfDay || previous.senderUserId !== message.senderUserId,
    };
  });
}

export function formatFirstNames(participants: readonly Participant[]): string {
  return formatList(participants.map(({ name }) => getFirstName(name)));
}

/** Tells the sender who can read the thread. */
export function formatAudience(childName: string, recipients: readonly Participant[]): string {
  if (recipients.length === 0) {
    return `${childName}’s family will see this once they join`;
  }
  return `Only ${formatList(['you', ...recipients.map(({ name }) => getFirstName(name))])} can read this`;
}

/** Returns "Read" if every recipient has read the message at sequence, "Read by Sam" if some have, and otherwise null. */
export function formatReadReceipt(sequence: number, recipients: readonly Participant[]): string | null {
  const readers = recipients.filter(({ readSequence }) => readSequence >= sequence);
  if (readers.length === 0) {
    return null;
  }
  return readers.length === recipients.length ? 'Read' : `Read by ${formatFirstNames(readers)}`;
}

/** Returns the message as one line, for the inbox and notifications. */
export function formatMessagePreview({ text }: Pick<Message, 'text'>): string {
  return text.replace(/\s+/g, ' ').trim() || 'Photo';
}

/** Returns "08:12" for today, "12 Jan" for this year, and otherwise "12 Jan 2026". */
export function formatSentAt({ sentAt }: Pick<Message, 'sentAt'>, today: LocalDate): string {
  const date = toLocalDate(sentAt);
  if (date === today) {
    return toLocalTime(sentAt);
  }
  return formatDate(date, isSameYear(date, today) ? 'dayMonth' : 'year');
}
