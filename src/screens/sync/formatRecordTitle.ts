import type { RecordChange } from '@/database/outbox/refusedChanges';
import { formatDate } from '@/domain/time/formatDate';
import type { Id } from '@/types/api';
import { getEntityPresenter } from './entityPresenters';

export function formatRecordTitle(change: RecordChange, childNamesById: ReadonlyMap<Id, string>): string {
  const { childId, date } = change.fields;
  const childName = typeof childId === 'string' && childNamesById.get(childId);
  const dateText = typeof date === 'string' && formatDate(date);
  return [getEntityPresenter(change).label, childName, dateText].filter(Boolean).join(' · ');
}
