import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/layout/Stack';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { describeEntry, type BookEntry } from '@/domain/bookkeeping/bookEntry';
import { formatPence } from '@/domain/money/pence';
import { formatMiles } from '@/domain/tax/mileage';
import { formatRelativeDate } from '@/domain/time/formatDate';
import { useToday } from '@/hooks/useNow';
import { SyncMark } from '@/screens/sync/SyncMark';
import { colors } from '@/styles/tokens';
import { FIGURE_ICONS } from './figureStyles';

/** A payment and its refund have the same id. */
export function getEntryKey({ kind, record }: BookEntry): string {
  return `${kind}/${record.id}`;
}

function formatAmount({ kind, record }: BookEntry): { text: string; isIncome: boolean } {
  switch (kind) {
    case 'journey':
      return { text: formatMiles(record.milesHundredths), isIncome: false };
    case 'expense':
    case 'refund':
      return { text: formatPence(-record.amountPence), isIncome: false };
    default:
      return { text: `+${formatPence(record.amountPence)}`, isIncome: true };
  }
}

export function BookEntryRow({ entry, onPress }: { entry: BookEntry; onPress: (entry: BookEntry) => void }) {
  const today = useToday();
  const { figure, title, details } = describeEntry(entry);
  const amount = formatAmount(entry);
  const hasReceipt = entry.kind === 'expense' && entry.record.photoId !== null;
  const subtitle = [formatRelativeDate(entry.record.date, today), ...details, ...(hasReceipt ? ['Receipt'] : [])];

  return (
    <ListRow
      title={title}
      subtitle={subtitle.join(' · ')}
      aria-label={[title, amount.text, ...subtitle].join(', ')}
      leading={<IconTile {...FIGURE_ICONS[figure]} />}
      trailing={
        <Row>
          <SyncMark recordId={entry.record.id} />
          <Text variant="label" color={amount.isIncome ? colors.primary : colors.text}>
            {amount.text}
          </Text>
        </Row>
      }
      onPress={() => onPress(entry)}
    />
  );
}
