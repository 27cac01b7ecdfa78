import { ACCIDENT_KIND_LABELS } from '@/domain/accident/accidentForm';
import { formatBodyAreas } from '@/domain/accident/bodyAreas';
import { formatInterval, formatPermissionDates } from '@/domain/medicine/permission';
import { formatDate, formatRelativeDate } from '@/domain/time/formatDate';
import { toLocalDate, toLocalTime } from '@/domain/time/londonTime';
import type { LocalDate, Timestamp } from '@/types/api';
import type { CareEvent, CareRecord } from './careRecord';

export interface CareDetail {
  label: string;
  value: string;
}

/** Returns "12 Jan 2027 at 10:15". */
export function formatDateTime(timestamp: Timestamp): string {
  return `${formatDate(toLocalDate(timestamp), 'year')} at ${toLocalTime(timestamp)}`;
}

/** Returns "Today at 10:15" or "Tue 5 Jan at 10:15". */
export function formatRelativeDateTime(timestamp: Timestamp, today: LocalDate): string {
  return `${formatRelativeDate(toLocalDate(timestamp), today)} at ${toLocalTime(timestamp)}`;
}

export function getKindLabel({ entity, record }: CareRecord): string {
  switch (entity) {
    case 'accident':
      return ACCIDENT_KIND_LABELS[record.kind];
    case 'medicineDose':
      return 'Medicine given';
    case 'medicinePermission':
      return 'Medicine permission';
  }
}

export function getCareTitle({ entity, record }: CareRecord): string {
  return entity === 'accident' ? record.injury : `${record.medicineName}, ${record.dose}`;
}

function listAllDetails({ entity, record }: CareRecord): CareDetail[] {
  switch (entity) {
    case 'accident':
      return [
        { label: record.kind === 'accident' ? 'When' : 'Noticed', value: formatDateTime(record.occurredAt) },
        { label: 'Where', value: record.location },
        { label: 'What happened', value: record.description },
        { label: 'On the body', value: formatBodyAreas(record.bodyAreas) },
        { label: 'First aid', value: record.firstAid },
      ];
    case 'medicineDose':
      return [
        { label: 'When', value: formatDateTime(record.givenAt) },
        {
          label: 'Written down',
          value: toLocalDate(record.savedAt) > record.date ? formatDateTime(record.savedAt) : '',
        },
        { label: 'Note', value: record.note },
      ];
    case 'medicinePermission':
      return [
        { label: 'What it’s for', value: record.reason },
        { label: 'How often', value: formatInterval(record.minIntervalHours) },
        { label: 'Dates', value: formatPermissionDates(record) },
        { label: 'Instructions', value: record.instructions },
      ];
  }
}

/** Returns what a signer reads under the title, without blank values. */
export function listCareDetails(careRecord: CareRecord): CareDetail[] {
  return listAllDetails(careRecord).filter(({ value }) => value !== '');
}

/** Returns "Theo had an accident". */
export function describeEvent({ entity, record }: CareEvent, childName: string): string {
  if (entity === 'medicineDose') {
    return `${childName} had medicine`;
  }
  return record.kind === 'accident' ? `${childName} had an accident` : `${childName} arrived with an injury`;
}
