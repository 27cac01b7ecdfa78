import { CapacityError } from '@/domain/attendance/capacity';
import { getChildName } from '@/domain/child/childName';
import { isExceptionAllowed, listArrivalBreaches } from '@/domain/ratio/ratioCounts';
import { listAgeLimits } from '@/domain/ratio/ratioLimits';
import { toLocalDate } from '@/domain/time/londonTime';
import { UserFacingError } from '@/domain/UserFacingError';
import type { Child, RatioException } from '@/types/api';
import { listOpenAttendance } from '../queries/attendance';
import { findLastRatioException, listCountedChildren } from '../queries/ratios';
import { getSetting } from '../queries/setting';
import type { RecordWriter } from '../RecordWriter';

export interface WriteContext {
  now: Date;
  /** The name of the user who confirmed a CapacityError. Without it, a check-in over a limit throws one. */
  overriddenBy?: string;
  /** Recorded with the override if the regulator allows an exception to every breached ratio. */
  ratioException?: RatioException;
}

/** Checks that child can be in now, and audits a confirmed override of capacity, ratios or both in one entry. */
export async function admitChild(writer: RecordWriter, child: Child, context: WriteContext): Promise<void> {
  if (child.archived) {
    throw new UserFacingError(`${child.firstName} is archived. Restore them before checking them in.`);
  }
  const { now, overriddenBy, ratioException } = context;
  const date = toLocalDate(now);
  const setting = await getSetting(writer);
  const openRecords = await listOpenAttendance(writer, date);
  const otherIds = [...new Set(openRecords.map(({ childId }) => childId))].filter((id) => id !== child.id);
  const headCount = otherIds.length + 1;
  const { capacity } = setting;
  const limits = listAgeLimits(setting);
  const ratioBreaches = listArrivalBreaches(child, await listCountedChildren(writer, otherIds, now), limits, date);
  if (headCount <= capacity && ratioBreaches.length === 0) {
    return;
  }

  const allowsException = isExceptionAllowed(ratioBreaches, limits);
  if (overriddenBy === undefined) {
    const lastException = await findLastRatioException(writer, child.id);
    throw new CapacityError(child.firstName, { headCount, capacity, ratioBreaches, allowsException, lastException });
  }
  await writer.create('auditEntry', {
    action: headCount > capacity ? 'capacityOverride' : 'ratioOverride',
    childId: child.id,
    date,
    occurredAt: now.toISOString(),
    actorName: overriddenBy,
    details: {
      childName: getChildName(child),
      headCount,
      capacity,
      ...(ratioBreaches.length > 0 && { ratioBreaches }),
      ...(allowsException && ratioException && { ratioException }),
    },
  });
}
