import { Card } from '@/components/Card';
import { DividedList } from '@/components/DividedList';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { describeEvent } from '@/domain/invoice/invoiceEvents';
import { formatRelativeDate } from '@/domain/time/formatDate';
import { toLocalDate, toLocalTime } from '@/domain/time/londonTime';
import type { Tone } from '@/styles/tokens';
import type { InvoiceEvent, InvoiceEventKind, LocalDate } from '@/types/api';

const EVENT_ICONS: Record<InvoiceEventKind, { icon: IconName; tone: Tone }> = {
  sent: { icon: 'paper-plane', tone: 'teal' },
  resent: { icon: 'mail', tone: 'purple' },
  reminded: { icon: 'notifications', tone: 'yellow' },
  deliveryFailed: { icon: 'alert-circle', tone: 'red' },
  voided: { icon: 'close-circle', tone: 'grey' },
};

export function InvoiceHistoryCard({ events, today }: { events: InvoiceEvent[]; today: LocalDate }) {
  return (
    <Card variant="list" title="History">
      <DividedList>
        {events.map((event, index) => (
          // Events are append-only, so an index is a stable key.
          <ListRow
            key={index}
            title={describeEvent(event)}
            subtitle={`${formatRelativeDate(toLocalDate(event.occurredAt), today)}, ${toLocalTime(event.occurredAt)}`}
            leading={<IconTile {...EVENT_ICONS[event.kind]} />}
          />
        ))}
      </DividedList>
    </Card>
  );
}
