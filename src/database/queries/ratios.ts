import { listOwnOccupants, type Occupant } from '@/domain/planner/occupancy';
import type { AgeProfile } from '@/domain/ratio/ageGroups';
import { areBreachesExcepted, listRatioBreaches } from '@/domain/ratio/ratioCounts';
import { listAgeLimits } from '@/domain/ratio/ratioLimits';
import { toLocalDate, toLocalTime, type Instant } from '@/domain/time/londonTime';
import type { Id, OwnChild, RatioCount, RatioException, Timestamp } from '@/types/api';
import type { RecordReader } from '../RecordReader';
import { listOpenAttendance } from './attendance';
import { loadSchedule } from './schedule';
import { getSetting } from './setting';

const HAS_EXCEPTION = `data ->> '$.details.ratioException' IS NOT NULL`;

export function listOwnChildren(reader: RecordReader): Promise<OwnChild[]> {
  return reader.list('ownChild', { orderBy: `data ->> 'dob'` });
}

async function listPresentOwnChildren(reader: RecordReader, now: Instant): Promise<Occupant[]> {
  const ownChildren = await listOwnChildren(reader);
  if (ownChildren.length === 0) {
    return [];
  }
  const date = toLocalDate(now);
  const time = toLocalTime(now);
  const { terms } = await loadSchedule(reader, { start: date, end: date });
  return listOwnOccupants(ownChildren, date, terms.length > 0).filter(({ times }) =>
    times.some(({ start, end }) => start <= time && time < end),
  );
}

/** Returns the children with childIds, and the childminder's own who are in her care at now. */
export async function listCountedChildren(reader: RecordReader, childIds: Id[], now: Instant): Promise<AgeProfile[]> {
  return [...(await reader.listByIds('child', childIds)), ...(await listPresentOwnChildren(reader, now))];
}

interface RatioStatus {
  breaches: RatioCount[];
  /** True if exceptions that were recorded today cover every breach. */
  isExcepted: boolean;
}

export async function getRatioStatus(reader: RecordReader, now: Timestamp): Promise<RatioStatus> {
  const date = toLocalDate(now);
  const childIds = (await listOpenAttendance(reader, date)).map(({ childId }) => childId);
  const children = await listCountedChildren(reader, childIds, now);
  const breaches = listRatioBreaches(children, listAgeLimits(await getSetting(reader)), date);
  const auditEntries = await reader.list('auditEntry', { fromDate: date, toDate: date, where: HAS_EXCEPTION });
  const exceptedBreaches = auditEntries.flatMap(({ details }) => details.ratioBreaches ?? []);
  return { breaches, isExcepted: areBreachesExcepted(breaches, exceptedBreaches) };
}

/** Returns the exception that the child's most recent override recorded, if it recorded one. */
export async function findLastRatioException(reader: RecordReader, childId: Id): Promise<RatioException | undefined> {
  const entry = await reader.findFirst('auditEntry', {
    childId,
    where: `data ->> '$.details.ratioBreaches' IS NOT NULL`,
    orderBy: `date DESC, data ->> 'occurredAt' DESC`,
  });
  return entry?.details.ratioException;
}
