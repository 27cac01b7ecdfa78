import { Card } from '@/components/Card';
import { DividedList } from '@/components/DividedList';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { formatPence } from '@/domain/money/pence';
import { describePayment, getPaymentTitle } from '@/domain/payment/describePayment';
import { useToday } from '@/hooks/useNow';
import { PAYMENT_METHOD_ICONS } from '@/screens/payments/paymentIcons';
import { useShareReceipt } from '@/screens/payments/useShareReceipt';
import { colors } from '@/styles/tokens';
import type { ParentInvoice, ParentPayment } from '@/types/api';

function ReceiptRow({ invoice, payment }: { invoice: ParentInvoice; payment: ParentPayment }) {
  const today = useToday();
  const shareReceipt = useShareReceipt(invoice, payment);
  const title = getPaymentTitle(payment);
  const isRefundDue = payment.refundDuePence > 0 && payment.refundedOn === null;
  const refundNote = isRefundDue ? ` · ${formatPence(payment.refundDuePence)} is owed back to you` : '';

  return (
    <ListRow
      title={title}
      subtitle={describePayment(payment, today) + refundNote}
      leading={<IconTile {...PAYMENT_METHOD_ICONS[payment.method]} />}
      action={
        <IconButton
          icon="download-outline"
          label={`Receipt for ${title}`}
          color={colors.primary}
          isDisabled={shareReceipt.isRunning}
          onPress={shareReceipt.run}
        />
      }
    />
  );
}

export function ReceiptsCard({ invoice, payments }: { invoice: ParentInvoice; payments: readonly ParentPayment[] }) {
  return (
    <Card variant="list" title="Payments and receipts">
      <DividedList>
        {payments.map((payment) => (
          <ReceiptRow key={payment.id} invoice={invoice} payment={payment} />
        ))}
      </DividedList>
    </Card>
  );
}
