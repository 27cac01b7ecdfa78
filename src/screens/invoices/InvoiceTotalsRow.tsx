import { StyleSheet, useWindowDimensions } from 'react-native';
import { cardStyles } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { InvoiceStatusFilter, InvoiceTotals } from '@/database/queries/invoices';
import { formatPence } from '@/domain/money/pence';
import { useLayout } from '@/hooks/useLayout';
import { useSyncState } from '@/hooks/useSyncState';
import { colors, radii, spacing, type Tone } from '@/styles/tokens';

const MIN_TILE_WIDTH = 100;

interface TotalTile {
  field: keyof InvoiceTotals;
  label: string;
  icon: IconName;
  tone: Tone;
  status: InvoiceStatusFilter;
}

const TOTAL_TILES: TotalTile[] = [
  { field: 'outstandingPence', label: 'Outstanding', icon: 'hourglass', tone: 'yellow', status: 'sent' },
  { field: 'overduePence', label: 'Overdue', icon: 'alert-circle', tone: 'red', status: 'overdue' },
  { field: 'receivedThisMonthPence', label: 'Received this month', icon: 'wallet', tone: 'teal', status: 'paid' },
];

interface InvoiceTotalsRowProps {
  totals: InvoiceTotals | undefined;
  onSelect: (status: InvoiceStatusFilter) => void;
}

export function InvoiceTotalsRow({ totals, onSelect }: InvoiceTotalsRowProps) {
  const { isPhone } = useLayout();
  const { fontScale } = useWindowDimensions();
  const hasHistory = useSyncState((state) => state.hasHistory);

  return (
    <Row gap={isPhone ? 'sm' : 'md'} align="stretch" isWrapping>
      {TOTAL_TILES.map(({ field, label, icon, tone, status }) => {
        const amount = totals && hasHistory ? formatPence(totals[field]) : '–';
        return (
          <Touchable
            key={field}
            aria-label={`${label}, ${amount}`}
            onPress={() => onSelect(status)}
            style={[cardStyles.card, styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
          >
            {!isPhone && <IconTile icon={icon} tone={tone} size={40} />}
            <Column gap="xs" style={styles.text}>
              <Text variant={isPhone ? 'label' : 'subheading'}>{amount}</Text>
              <Text variant="caption" color={colors.textMuted}>
                {label}
              </Text>
            </Column>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { alignSelf: 'flex-start', flex: 1 },
  tile: {
    alignItems: 'center',
    borderRadius: radii.tile,
    flexDirection: 'row',
    flexGrow: 1,
    padding: spacing.md,
  },
});
