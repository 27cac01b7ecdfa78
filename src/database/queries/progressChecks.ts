import { getProgressCheckState, type ProgressCheckState } from '@/domain/progressCheck/progressCheck';
import type { Child, Id, LocalDate, Observation, ProgressCheck } from '@/types/api';
import type { RecordReader } from '../RecordReader';
import { findChild, listActiveChildren } from './children';
import { getSetting } from './setting';

const RECENT_OBSERVATION_COUNT = 3;

export interface ChildProgressCheck {
  child: Child;
  check: ProgressCheck | null;
  state: ProgressCheckState;
}

async function loadChildProgressCheck(reader: RecordReader, child: Child, today: LocalDate) {
  const check = await reader.findFirst('progressCheck', { childId: child.id });
  return { child, check, state: getProgressCheckState(child.dob, check, today) };
}

export async function findChildProgressCheck(
  reader: RecordReader,
  childId: Id,
  today: LocalDate,
): Promise<ChildProgressCheck | null> {
  const child = await findChild(reader, childId);
  return child && loadChildProgressCheck(reader, child, today);
}

/** Returns each current child who has a check or is under three. The check exists only in England. */
export async function listChildProgressChecks(reader: RecordReader, today: LocalDate): Promise<ChildProgressCheck[]> {
  if ((await getSetting(reader)).nation !== 'england') {
    return [];
  }
  const children = await listActiveChildren(reader);
  const checks = await Promise.all(children.map((child) => loadChildProgressCheck(reader, child, today)));
  return checks.filter(({ state }) => state !== 'missed');
}

/** Returns the child's latest observations in one area, newest first. */
export function listAreaObservations(reader: RecordReader, childId: Id, areaName: string): Promise<Observation[]> {
  return reader.list('observation', {
    childId,
    where: `data ->> 'note' <> '' AND ? IN (SELECT value FROM json_each(data, '$.areas'))`,
    parameters: [areaName],
    orderBy: 'date DESC',
    limit: RECENT_OBSERVATION_COUNT,
  });
}
