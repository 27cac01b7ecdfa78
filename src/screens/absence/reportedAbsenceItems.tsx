import { subHours } from 'date-fns/subHours';

import { listReportedAbsences } from '@/database/queries/absences';
import type { RecordReader } from '@/database/RecordReader';
import { formatAbsenceTitle } from '@/domain/planner/upcomingEvents';
import { getFirstName } from '@/domain/text/formatText';
import { formatDateRange } from '@/domain/time/formatDate';
import type { ActionItem, ActionItemContext } from '@/screens/today/actionItem';

import { AbsenceDialog } from './AbsenceDialog';
import { MISSED_DAY_STYLES } from './missedDayStyles';

/** Long enough for a report on Friday evening to be there on Monday morning. */
const NOTICE_HOURS = 72;

export async function listReportedAbsenceItems(
  reader: RecordReader,
  { today, now, userId }: ActionItemContext,
): Promise<ActionItem[]> {
  const reportedSince = subHours(now, NOTICE_HOURS).toISOString();
  const absences = await listReportedAbsences(reader, { today, reportedSince, userId });
  const children = await reader.listByIds(
    'child',
    absences.map(({ childId }) => childId),
  );
  return absences.flatMap((absence): ActionItem[] => {
    const child = children.find(({ id }) => id === absence.childId);
    if (!child) {
      return [];
    }
    return [
      {
        key: absence.id,
        title: formatAbsenceTitle(child.firstName, absence),
        subtitle: `${absence.end === today ? 'Today' : formatDateRange(absence)} · from ${getFirstName(absence.reportedByName ?? '')}`,
        ...MISSED_DAY_STYLES[absence.kind],
        urgency: 'today',
        renderDialog: (onClose) => <AbsenceDialog choices={[child]} date={today} absence={absence} onClose={onClose} />,
      },
    ];
  });
}
