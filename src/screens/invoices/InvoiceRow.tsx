import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { cardStyles } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Column, Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { getBalancePence } from '@/domain/invoice/invoiceStatus';
import { formatPence } from '@/domain/money/pence';
import { formatDateRange } from '@/domain/time/formatDate';
import { colors, radii, spacing } from '@/styles/tokens';
import type { Invoice, LocalDate } from '@/types/api';
import { getStatusChipProps } from './InvoiceStatusChip';

export const INVOICE_CARD_HEIGHT = 92;

/** The width below which the total moves under the title, at the default font scale. */
const MIN_TITLE_WIDTH = 100;

export function formatInvoicePeriod({ periodStart, periodEnd }: Invoice): string {
  return formatDateRange({ start: periodStart, end: periodEnd });
}

/** A part-paid invoice shows its balance, because its chip may say only "Overdue". */
function formatAmount(invoice: Invoice): string {
  const balancePence = getBalancePence(invoice);
  const isPartPaid = balancePence > 0 && balancePence < invoice.totalPence;
  return isPartPaid ? `${formatPence(balancePence)} left` : formatPence(invoice.totalPence);
}

interface InvoiceRowProps {
  invoice: Invoice;
  title: string;
  subtitle: string;
  today: LocalDate;
  leading?: ReactNode;
  /** Defined in the list pane of a SplitView. Elsewhere the row is a card. */
  isSelected?: boolean;
  isForParent?: boolean;
  onPress: () => void;
}

export function InvoiceRow(props: InvoiceRowProps) {
  const { invoice, title, subtitle, leading, isSelected, onPress } = props;
  const { fontScale } = useWindowDimensions();
  const amount = formatAmount(invoice);
  const statusChip = getStatusChipProps(props);

  return (
    <Touchable
      aria-label={`${title}, ${subtitle}, ${amount}, ${statusChip.label}`}
      onPress={onPress}
      style={[isSelected === undefined ? cardStyles.card : styles.paneRow, styles.row, isSelected && styles.selected]}
    >
      {leading}
      <Column gap="xs" style={styles.fill}>
        <Row isWrapping justify="space-between" style={styles.titleRow}>
          <Text variant="label" numberOfLines={1} style={[styles.title, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
            {title}
          </Text>
          <Text variant="label" style={invoice.status === 'void' && styles.voidTotal}>
            {amount}
          </Text>
        </Row>
        <Row>
          <Text variant="caption" color={colors.textMuted} numberOfLines={2} style={styles.fill}>
            {subtitle}
          </Text>
          <Chip {...statusChip} />
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  titleRow: { rowGap: 0 },
  title: { flexGrow: 1, flexShrink: 1 },
  paneRow: { borderRadius: radii.tile, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  selected: { backgroundColor: colors.primarySoft },
  voidTotal: { color: colors.textMuted, textDecorationLine: 'line-through' },
});
