import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Column } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { formatDueDate, getBalancePence, isOverdue } from '@/domain/invoice/invoiceStatus';
import { formatPence } from '@/domain/money/pence';
import { getFirstName } from '@/domain/text/formatText';
import { useToday } from '@/hooks/useNow';
import { formatInvoicePeriod } from '@/screens/invoices/InvoiceRow';
import { InvoiceStatusChip } from '@/screens/invoices/InvoiceStatusChip';
import { colors } from '@/styles/tokens';
import type { ParentInvoice } from '@/types/api';

function getExplanation(invoice: ParentInvoice): string | null {
  if (invoice.status === 'void') {
    return 'This invoice was cancelled, so there’s nothing to pay.';
  }
  return invoice.status === 'sent' && invoice.paidPence > 0
    ? `${formatPence(invoice.paidPence)} of ${formatPence(invoice.totalPence)} already paid`
    : null;
}

export function InvoiceAmountCard({ invoice }: { invoice: ParentInvoice }) {
  const today = useToday();
  const balancePence = getBalancePence(invoice);
  const explanation = getExplanation(invoice);
  const hasPassedDueDate = isOverdue(invoice, today);

  return (
    <Card>
      <Column gap="sm" align="center">
        <Text variant="eyebrow" align="center">
          {getFirstName(invoice.childName)} · {formatInvoicePeriod(invoice)}
        </Text>
        <Text
          variant="display"
          color={invoice.status === 'void' ? colors.textMuted : colors.text}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {formatPence(balancePence || invoice.totalPence)}
        </Text>
        {balancePence > 0 ? (
          <Chip
            label={formatDueDate(invoice.dueDate, today)}
            tone={hasPassedDueDate ? 'red' : 'yellow'}
            icon={hasPassedDueDate ? 'alert-circle' : 'time'}
          />
        ) : (
          <InvoiceStatusChip invoice={invoice} today={today} isForParent />
        )}
        {explanation !== null && (
          <Text variant="bodySmall" color={colors.textMuted} align="center">
            {explanation}
          </Text>
        )}
      </Column>
    </Card>
  );
}
