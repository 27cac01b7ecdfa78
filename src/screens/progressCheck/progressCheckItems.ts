import { listChildProgressChecks } from '@/database/queries/progressChecks';
import type { RecordReader } from '@/database/RecordReader';
import { getProgressCheckWindow } from '@/domain/progressCheck/progressCheck';
import { formatDate } from '@/domain/time/formatDate';
import { isInRange } from '@/domain/time/localDate';
import type { ActionItem, ActionItemContext } from '@/screens/today/actionItem';

/** A childminder who writes no observations keeps her learning records elsewhere, so she is not reminded. */
export async function listProgressCheckItems(
  reader: RecordReader,
  { today }: ActionItemContext,
): Promise<ActionItem[]> {
  const hasObservations = (await reader.findFirst('observation')) !== null;
  return (await listChildProgressChecks(reader, today))
    .filter(({ child }) => isInRange(today, getProgressCheckWindow(child.dob)))
    .filter(({ state }) => state === 'draft' || (state === 'due' && hasObservations))
    .map(({ child, state }) => ({
      key: `progressCheck:${child.id}`,
      title: `${child.firstName}’s two-year check`,
      subtitle: `${state === 'draft' ? 'Finish' : 'Write it'} by ${formatDate(getProgressCheckWindow(child.dob).end, 'year')}`,
      icon: 'ribbon',
      tone: 'purple',
      open: (navigation) => navigation.navigate('ProgressCheck', { childId: child.id }),
    }));
}
