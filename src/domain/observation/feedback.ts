import type { Acknowledgement, Id } from '@/types/api';
import { formatCount, formatList, getFirstName } from '../text/formatText';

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
