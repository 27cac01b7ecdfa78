import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import type { NamedInvoice } from '@/database/queries/invoices';
import { formatDueDate, getBalancePence, isOverdue } from '@/domain/invoice/invoiceStatus';
import { formatPence } from '@/domain/money/pence';
import { colors } from '@/styles/tokens';
import type { LocalDate } from '@/types/api';
import { CategoryTotals } from './CategoryTotals';
import { InvoiceActions } from './InvoiceActions';

interface InvoiceSummaryCardProps {
  invoice: NamedInvoice;
  today: LocalDate;
  onDeleted?: () => void;
}

export function InvoiceSummaryCard({ invoice, today, onDeleted }: InvoiceSummaryCardProps) {
  const { totalPence, dueDate, lines } = invoice;
  const balancePence = getBalancePence(invoice);
  const hasBalance = balancePence > 0;
  const totalSuffix = balancePence < totalPence ? ` · ${formatPence(totalPence)} in all` : '';

  return (
    <Card variant="lead">
      <Row gap="lg" align="flex-start" isWrapping>
        <View style={styles.column}>
          <Text variant="eyebrow">{hasBalance ? 'Left to pay' : 'Total'}</Text>
          <Text variant="display" color={invoice.status === 'void' ? colors.textMuted : undefined}>
            {formatPence(hasBalance ? balancePence : totalPence)}
          </Text>
          {hasBalance && dueDate && (
            <Text variant="labelMedium" color={isOverdue(invoice, today) ? colors.danger : colors.textMuted}>
              {formatDueDate(dueDate, today) + totalSuffix}
            </Text>
          )}
        </View>
        <Column gap="sm" style={styles.column}>
          <CategoryTotals lines={lines} />
        </Column>
      </Row>
      <InvoiceActions invoice={invoice} onDeleted={onDeleted} />
    </Card>
  );
}

const styles = StyleSheet.create({
  column: { flexBasis: 260, flexGrow: 1, flexShrink: 1 },
});
