import { listMissingCheckOuts } from '@/database/queries/attendance';
import type { RecordReader } from '@/database/RecordReader';
import { getShortChildName } from '@/domain/child/childName';
import { formatRelativeDate } from '@/domain/time/formatDate';
import type { ActionItem, ActionItemContext } from '@/screens/today/actionItem';

import { VisitFormDialog } from './VisitFormDialog';

export async function listMissingCheckOutItems(
  reader: RecordReader,
  { today }: ActionItemContext,
): Promise<ActionItem[]> {
  const records = await listMissingCheckOuts(reader, today);
  const children = await reader.listByIds(
    'child',
    records.map(({ childId }) => childId),
  );
  return records.flatMap((record): ActionItem[] => {
    const child = children.find(({ id }) => id === record.childId);
    if (!child) {
      return [];
    }
    return [
      {
        key: record.id,
        title: 'Missing check-out',
        subtitle: `${getShortChildName(child)} · ${formatRelativeDate(record.date, today)}`,
        icon: 'alert-circle',
        tone: 'red',
        urgency: 'today',
        renderDialog: (onClose) => <VisitFormDialog child={child} record={record} onClose={onClose} />,
      },
    ];
  });
}
