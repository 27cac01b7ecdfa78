import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DividedList } from '@/components/DividedList';
import { ErrorState } from '@/components/ErrorState';
import { Row } from '@/components/layout/Stack';
import { SkeletonList } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { listInvoicePayments } from '@/database/queries/payments';
import { getBalancePence } from '@/domain/invoice/invoiceStatus';
import { formatPence } from '@/domain/money/pence';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { colors, spacing } from '@/styles/tokens';
import type { Invoice } from '@/types/api';
import { PaymentDialog, type PaymentDialogMode } from './PaymentDialog';
import { PaymentRow } from './PaymentRow';

/** Lists and records the payments of invoice, which must have been through applyLocalPayments. */
export function InvoicePayments({ invoice }: { invoice: Invoice }) {
  const { data: payments, error, retry } = useLiveQuery(listInvoicePayments, invoice.id);
  const [dialogMode, setDialogMode] = useState<PaymentDialogMode | null>(null);
  const balancePence = getBalancePence(invoice);

  if (error) {
    return <ErrorState title="Payments couldn’t be loaded" onRetry={retry} />;
  }
  if (balancePence === 0 && !payments?.length) {
    return null;
  }

  return (
    <Card
      variant="list"
      title="Payments"
      action={
        balancePence > 0 && (
          <Text variant="labelMedium" color={colors.textMuted}>
            {payments?.length === 0 ? 'Nothing received yet' : `${formatPence(balancePence)} due`}
          </Text>
        )
      }
    >
      {payments ? (
        <DividedList>
          {payments.map((payment) => (
            <PaymentRow key={payment.id} invoice={invoice} payment={payment} />
          ))}
        </DividedList>
      ) : (
        <SkeletonList rowCount={1} />
      )}
      {balancePence > 0 && (
        <Row align="stretch" isWrapping style={styles.actions}>
          <Button
            label="Mark paid"
            icon="checkmark-circle"
            onPress={() => setDialogMode('balance')}
            style={styles.button}
          />
          <Button
            label="Record a payment"
            icon="add"
            variant="outline"
            onPress={() => setDialogMode('amount')}
            style={styles.button}
          />
        </Row>
      )}
      {dialogMode && <PaymentDialog invoice={invoice} mode={dialogMode} onClose={() => setDialogMode(null)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { paddingVertical: spacing.md },
  button: { flexBasis: 200, flexGrow: 1 },
});
