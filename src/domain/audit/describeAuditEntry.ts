import type { AuditDetails, AuditEntry, Timestamp } from '@/types/api';

import { formatPence } from '../money/pence';
import { formatAgeGroupCount, RATIO_EXCEPTION_LABELS } from '../ratio/ageGroups';
import { formatDate } from '../time/formatDate';
import { toLocalDate, toLocalTime } from '../time/londonTime';

function formatVisit(checkIn: Timestamp | undefined, checkOut: Timestamp | undefined): string {
  if (!checkIn) {
    return 'a visit';
  }
  const start = `${formatDate(toLocalDate(checkIn))} ${toLocalTime(checkIn)}`;
  return checkOut ? `${start}–${toLocalTime(checkOut)}` : `${start}, not checked out`;
}

function listRatioLines({ childName = 'A child', ratioBreaches = [], ratioException }: AuditDetails): string[] {
  const lines = ratioBreaches.map(
    (breach) => `${childName} made ${formatAgeGroupCount(breach)}, with a limit of ${breach.maximum}`,
  );
  return ratioException ? [...lines, `Exception: ${RATIO_EXCEPTION_LABELS[ratioException].toLowerCase()}`] : lines;
}

export function describeAuditEntry({ action, details }: AuditEntry): { title: string; description: string } {
  const { childName = 'A child', previousCheckIn, previousCheckOut, checkIn, checkOut } = details;
  const previousVisit = formatVisit(previousCheckIn, previousCheckOut);
  switch (action) {
    case 'capacityOverride':
      return {
        title: 'Checked in over capacity',
        description: [
          `${childName} made ${details.headCount} children, with a capacity of ${details.capacity}`,
          ...listRatioLines(details),
        ].join('\n'),
      };
    case 'ratioOverride':
      return { title: 'Checked in over ratio', description: listRatioLines(details).join('\n') };
    case 'attendanceEdited':
      return {
        title: 'Attendance changed',
        description: `${childName}: from ${previousVisit} to ${formatVisit(checkIn, checkOut)}`,
      };
    case 'attendanceRemoved':
      return { title: 'Attendance removed', description: `${childName}: ${previousVisit}` };
    case 'paymentReversed':
      return {
        title: 'Payment reversed',
        description: `${formatPence(Math.abs(details.amountPence ?? 0))} on ${details.invoiceNumber}`,
      };
  }
}
