import type { Acknowledgement, Comment, Id, LocalDate } from '@/types/api';
import { formatCount, formatList, getFirstName } from '../text/formatText';
import { countDaysBetween } from '../time/localDate';
import { toLocalDate } from '../time/londonTime';

/** Spans a weekend. After that, a comment that needed no answer stops asking for one. */
const NEW_COMMENT_DAY_COUNT = 3;

/** Returns "Acknowledged by Ngozi and you · 1 comment", either half of it, or an empty string. */
export function describeFeedback(acknowledgements: Acknowledgement[], commentCount: number, viewerUserId: Id): string {
  const names = acknowledgements.map(({ authorUserId, authorName }) =>
    authorUserId === viewerUserId ? 'you' : getFirstName(authorName),
  );
  const parts = [
    ...(names.length > 0 ? [`Acknowledged by ${formatList(names)}`] : []),
    ...(commentCount > 0 ? [formatCount(commentCount, 'comment')] : []),
  ];
  return parts.join(' · ');
}

/** Returns the last comment on each observation if someone else wrote it lately. comments must be oldest first. */
export function listUnansweredComments(comments: Comment[], userId: Id, today: LocalDate): Comment[] {
  const lastCommentsByObservationId = new Map(comments.map((comment) => [comment.observationId, comment]));
  return Array.from(lastCommentsByObservationId.values()).filter(
    ({ authorUserId, createdAt }) =>
      authorUserId !== userId && countDaysBetween(toLocalDate(createdAt), today) <= NEW_COMMENT_DAY_COUNT,
  );
}
