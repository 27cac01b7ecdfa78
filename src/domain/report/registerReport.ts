import type { Attendance, Report, ReportColumn, ReportSection } from '@/types/api';
import { getVisitMinutes } from '../attendance/attendanceStatus';
import { getChildName } from '../child/childName';
import { sumBy } from '../money/pence';
import { formatDate, formatDuration } from '../time/formatDate';
import { toLocalDate, toLocalTime } from '../time/londonTime';
import { formatScope, listProviderFields, type ReportScope } from './reportScope';

const VISIT_COLUMNS: ReportColumn[] = [
  { title: 'Date', weight: 3.4 },
  { title: 'Child', weight: 3.8 },
  { title: 'In', weight: 1.4 },
  { title: 'Out', weight: 1.7 },
  { title: 'Time', weight: 1.8 },
  { title: 'Collected by', weight: 3.6 },
];

const SUMMARY_COLUMNS: ReportColumn[] = [
  { title: 'Child', weight: 4 },
  { title: 'Date of birth', weight: 3 },
  { title: 'Days', weight: 1.5, isRightAligned: true },
  { title: 'Total time', weight: 2, isRightAligned: true },
];

function formatCheckOut({ date, checkOut }: Attendance, scope: ReportScope): string {
  if (checkOut === null) {
    return date === scope.today ? 'Still in' : 'Missing';
  }
  const checkOutDate = toLocalDate(checkOut);
  return checkOutDate === date
    ? toLocalTime(checkOut)
    : `${toLocalTime(checkOut)}\n${formatDate(checkOutDate, 'dayMonth')}`;
}

function listSummaryRows({ children }: ReportScope, visits: readonly Attendance[]): string[][] {
  return children.flatMap((child) => {
    const childVisits = visits.filter(({ childId }) => childId === child.id);
    const dayCount = new Set(childVisits.map(({ date }) => date)).size;
    const totalMinutes = sumBy(childVisits, getVisitMinutes);
    const row = [getChildName(child), formatDate(child.dob, 'year'), String(dayCount), formatDuration(totalMinutes)];
    return dayCount > 0 ? [row] : [];
  });
}

function listMonthSections(scope: ReportScope, visits: readonly Attendance[]): ReportSection[] {
  const namesById = new Map(scope.children.map((child) => [child.id, getChildName(child)]));
  const rowsByMonth = new Map<string, string[][]>();
  for (const visit of visits) {
    const month = visit.date.slice(0, 7);
    const rows = rowsByMonth.get(month) ?? [];
    rows.push([
      `${formatDate(visit.date)} ${visit.date.slice(0, 4)}`,
      namesById.get(visit.childId) ?? '',
      toLocalTime(visit.checkIn),
      formatCheckOut(visit, scope),
      visit.checkOut ? formatDuration(getVisitMinutes(visit)) : '',
      visit.collectedBy,
    ]);
    rowsByMonth.set(month, rows);
  }
  return Array.from(rowsByMonth, ([month, rows]) => ({
    heading: formatDate(`${month}-01`, 'monthYear'),
    table: { columns: VISIT_COLUMNS, rows },
  }));
}

/** Lists exact times, never the rounded hours that are billed. visits are oldest first. */
export function buildRegisterReport(scope: ReportScope, visits: readonly Attendance[]): Report {
  const summary: ReportSection =
    visits.length > 0
      ? { heading: 'Summary', table: { columns: SUMMARY_COLUMNS, rows: listSummaryRows(scope, visits) } }
      : { note: 'No attendance was recorded in this period.' };
  return {
    title: 'Attendance register',
    subtitle: formatScope(scope),
    sections: [{ fields: listProviderFields(scope) }, summary, ...listMonthSections(scope, visits)],
  };
}
