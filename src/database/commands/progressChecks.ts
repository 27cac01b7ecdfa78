import { buildBlankForm, getProgressCheckId, type ProgressCheckForm } from '@/domain/progressCheck/progressCheck';
import type { Id, LocalDate, ProgressCheckStatus } from '@/types/api';
import { getChild } from '../queries/children';
import type { RecordWriter } from '../RecordWriter';

type ProgressCheckChanges = Partial<ProgressCheckForm & { status: ProgressCheckStatus }>;

/** Applies changes to the child's check, which it first creates as a blank draft dated today if there is none. */
export async function saveProgressCheck(
  writer: RecordWriter,
  childId: Id,
  changes: ProgressCheckChanges,
  today: LocalDate,
): Promise<void> {
  await getChild(writer, childId);
  const check = await writer.findFirst('progressCheck', { childId });
  if (check) {
    await writer.update('progressCheck', check.id, changes);
  } else {
    const id = getProgressCheckId(childId);
    await writer.create('progressCheck', { id, childId, status: 'draft', ...buildBlankForm(today), ...changes });
  }
}
