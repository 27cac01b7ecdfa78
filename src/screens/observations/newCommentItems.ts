import { listRecentComments } from '@/database/queries/observations';
import type { RecordReader } from '@/database/RecordReader';
import { listUnansweredComments } from '@/domain/observation/feedback';
import { getFirstName } from '@/domain/text/formatText';
import { addDays } from '@/domain/time/localDate';
import type { ActionItem, ActionItemContext } from '@/screens/today/actionItem';

const OBSERVATION_DAY_COUNT = 60;

export async function listNewCommentItems(
  reader: RecordReader,
  { today, userId }: ActionItemContext,
): Promise<ActionItem[]> {
  const comments = await listRecentComments(reader, addDays(today, -OBSERVATION_DAY_COUNT));
  const unansweredComments = listUnansweredComments(comments, userId, today);
  const children = await reader.listByIds(
    'child',
    unansweredComments.map(({ childId }) => childId),
  );
  return children.flatMap((child) =>
    unansweredComments
      .filter(({ childId }) => childId === child.id)
      .map(({ id, authorName, observationId }) => ({
        key: id,
        title: `${getFirstName(authorName)} commented`,
        subtitle: `On ${child.firstName}’s observation`,
        icon: 'heart',
        tone: 'pink',
        open: (navigation) => navigation.navigate('Observation', { observationId }),
      })),
  );
}
