import { buildAccidentLog, buildMedicineLog } from '@/domain/report/careLogReports';
import { buildJournalReport } from '@/domain/report/journalReport';
import { buildRegisterReport } from '@/domain/report/registerReport';
import type { ReportForm, ReportScope } from '@/domain/report/reportScope';
import { UserFacingError } from '@/domain/UserFacingError';
import type { LocalDate, Report } from '@/types/api';
import type { RecordReader } from '../RecordReader';
import { attachSignatures } from './careRecords';
import { listAllChildren } from './children';
import { getSetting } from './setting';

export type ReportLoader = (reader: RecordReader, scope: ReportScope) => Promise<Report>;

export async function loadReportScope(reader: RecordReader, form: ReportForm, today: LocalDate): Promise<ReportScope> {
  const children = await listAllChildren(reader);
  return {
    setting: await getSetting(reader),
    children,
    child: children.find(({ id }) => id === form.childId),
    range: { start: form.start, end: form.end },
    today,
  };
}

function toFilter({ child, range }: ReportScope, timeField: string) {
  const orderBy = `date, data ->> '${timeField}'`;
  return { childId: child?.id, fromDate: range.start, toDate: range.end, excludeRejected: true, orderBy };
}

export async function loadRegisterReport(reader: RecordReader, scope: ReportScope): Promise<Report> {
  return buildRegisterReport(scope, await reader.list('attendance', toFilter(scope, 'checkIn')));
}

export async function loadAccidentLog(reader: RecordReader, scope: ReportScope): Promise<Report> {
  const accidents = await reader.list('accident', toFilter(scope, 'occurredAt'));
  return buildAccidentLog(scope, await attachSignatures(reader, 'accident', accidents));
}

/** Prints each permission that a dose relied on, followed by its doses. */
export async function loadMedicineLog(reader: RecordReader, scope: ReportScope): Promise<Report> {
  const doses = await attachSignatures(
    reader,
    'medicineDose',
    await reader.list('medicineDose', toFilter(scope, 'givenAt')),
  );
  const permissionIds = Array.from(new Set(doses.map(({ record }) => record.permissionId)));
  const permissions = await attachSignatures(
    reader,
    'medicinePermission',
    await reader.listByIds('medicinePermission', permissionIds),
  );
  return buildMedicineLog(
    scope,
    permissionIds.flatMap((permissionId) => [
      ...permissions.filter(({ record }) => record.id === permissionId),
      ...doses.filter(({ record }) => record.permissionId === permissionId),
    ]),
  );
}

export async function loadJournalReport(reader: RecordReader, scope: ReportScope): Promise<Report> {
  const { child } = scope;
  if (!child) {
    throw new UserFacingError('This child was removed on another device.');
  }
  const observations = await reader.list('observation', toFilter(scope, 'createdAt'));
  const photos = await reader.listByIds(
    'photo',
    observations.flatMap(({ photoIds }) => photoIds),
  );
  return buildJournalReport({ ...scope, child }, observations, new Set(photos.map(({ id }) => id)));
}
