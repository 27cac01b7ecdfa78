import { listCareEvents, listUnreportedAccidents, listUnsignedEvents } from '@/database/queries/careRecords';
import { listCurrentPermissions } from '@/database/queries/medicines';
import { getSetting } from '@/database/queries/setting';
import type { RecordReader } from '@/database/RecordReader';
import { formatNotificationDuty } from '@/domain/accident/regulator';
import type { CareEvent, CareRecord, PermissionRecord } from '@/domain/care/careRecord';
import { describeEvent, getCareTitle } from '@/domain/care/describeCareRecord';
import { getShortChildName } from '@/domain/child/childName';
import { getPermissionStatus, isReplaced } from '@/domain/medicine/permission';
import { formatRelativeDate } from '@/domain/time/formatDate';
import { addDays } from '@/domain/time/localDate';
import type { ActionItem, ActionItemContext } from '@/screens/today/actionItem';
import type { TimelineEvent } from '@/screens/today/timelineSources';
import type { Child, Id, LocalDate } from '@/types/api';

/** A parent may refuse a medicine on a Friday evening, so Today shows a refusal for this many days after its date. */
const REFUSAL_REMINDER_DAY_COUNT = 4;

type Reminder = Pick<CareRecord, 'entity' | 'record'> &
  Pick<ActionItem, 'title' | 'icon' | 'tone' | 'urgency'> & { detail: string };

async function loadChildren(
  reader: RecordReader,
  items: readonly { record: { childId: Id } }[],
): Promise<Map<Id, Child>> {
  const childIds = items.map(({ record }) => record.childId);
  const children = childIds.length > 0 ? await reader.listByIds('child', childIds) : [];
  return new Map(children.map((child) => [child.id, child]));
}

async function listRegulatorReminders(reader: RecordReader, today: LocalDate): Promise<Reminder[]> {
  const { nation } = await getSetting(reader);
  return (await listUnreportedAccidents(reader)).map((record) => ({
    entity: 'accident',
    record,
    title: formatNotificationDuty(nation, record.date, today),
    detail: 'serious accident',
    icon: 'megaphone',
    tone: 'red',
    urgency: 'safety',
  }));
}

function getEventReminders(event: CareEvent, today: LocalDate): Reminder[] {
  const detail = `${getCareTitle(event)} · ${formatRelativeDate(event.record.date, today)}`;
  if (event.entity === 'accident') {
    return [{ ...event, title: 'Injury record to be signed', detail, icon: 'bandage', tone: 'pink', urgency: 'today' }];
  }
  if (event.record.flag) {
    return [
      {
        ...event,
        title: 'Dose given without permission',
        detail,
        icon: 'alert-circle',
        tone: 'red',
        urgency: 'safety',
      },
    ];
  }
  if (event.record.isEarly) {
    return [
      { ...event, title: 'Doses too close together', detail, icon: 'alert-circle', tone: 'red', urgency: 'safety' },
    ];
  }
  // Today's doses are signed at check-out as a matter of course.
  return event.record.date < today
    ? [{ ...event, title: 'Dose to be signed', detail, icon: 'medkit', tone: 'lime' }]
    : [];
}

function getPermissionReminders(permission: PermissionRecord, today: LocalDate): Reminder[] {
  const { medicineName, isRequestedInApp } = permission.record;
  switch (getPermissionStatus(permission, today)) {
    case 'unsigned':
      return [
        {
          ...permission,
          title: 'Waiting for permission',
          detail: medicineName,
          icon: 'medkit',
          tone: 'yellow',
          urgency: 'today',
        },
      ];
    case 'withdrawn':
      return [
        {
          ...permission,
          title: 'Permission withdrawn',
          detail: medicineName,
          icon: 'close-circle',
          tone: 'red',
          urgency: 'safety',
        },
      ];
    case 'declined':
      return isRequestedInApp
        ? [
            {
              ...permission,
              title: 'Permission not given',
              detail: medicineName,
              icon: 'close-circle',
              tone: 'red',
              urgency: 'safety',
            },
          ]
        : [];
    default:
      return [];
  }
}

export async function listCareItems(reader: RecordReader, { today }: ActionItemContext): Promise<ActionItem[]> {
  const permissions = await listCurrentPermissions(reader, addDays(today, -REFUSAL_REMINDER_DAY_COUNT), null);
  const reminders = [
    ...(await listRegulatorReminders(reader, today)),
    ...(await listUnsignedEvents(reader, today, null)).flatMap((event) => getEventReminders(event, today)),
    ...permissions
      .filter((item) => !isReplaced(item, permissions))
      .flatMap((item) => getPermissionReminders(item, today)),
  ];
  const children = await loadChildren(reader, reminders);
  return reminders.map(({ entity, record, title, detail, icon, tone, urgency }) => {
    const child = children.get(record.childId);
    return {
      key: `${record.id}:${title}`,
      title,
      subtitle: child ? `${getShortChildName(child)} · ${detail}` : detail,
      icon,
      tone,
      urgency,
      open: (navigation) => navigation.navigate('CareRecord', { entity, recordId: record.id }),
    };
  });
}

export async function listCareTimelineEvents(reader: RecordReader, date: LocalDate): Promise<TimelineEvent[]> {
  const events = await listCareEvents(reader, { fromDate: date, toDate: date });
  const children = await loadChildren(reader, events);
  return events.map((event) => ({
    key: event.record.id,
    occurredAt: event.occurredAt,
    text: describeEvent(event, children.get(event.record.childId)?.firstName ?? 'A child'),
  }));
}
