import type { MenuAction } from '@/components/overlay/actionMenu';
import { requestConfirmation } from '@/components/overlay/confirmation';
import { showToast } from '@/components/overlay/toast';
import { reversePayment, setRefundDate } from '@/database/commands/payments';
import { formatPence } from '@/domain/money/pence';
import { isReversible } from '@/domain/payment/allocatePayments';
import { useAdapters } from '@/hooks/useAdapters';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useToday } from '@/hooks/useNow';
import { useIsOnline } from '@/hooks/useSyncState';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { Invoice, Payment } from '@/types/api';
import { useShareReceipt } from './useShareReceipt';

export function usePaymentActions(invoice: Invoice, payment: Payment) {
  const { database } = useWorkspace();
  const { clock } = useAdapters();
  const today = useToday();
  const isOnline = useIsOnline();
  const shareReceipt = useShareReceipt(invoice, payment);
  const refundAmount = formatPence(payment.refundDuePence ?? 0);

  const reverse = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Reverse this ${formatPence(payment.amountPence)} payment?`,
      message: `It will stop counting towards ${invoice.number}, and the reversal is kept in your audit log. No money moves.`,
      confirmLabel: 'Reverse payment',
      isDestructive: true,
    });
    if (isConfirmed) {
      await database.write((writer) => reversePayment(writer, payment.id, clock.getNow().toISOString()));
      showToast({ message: 'Payment reversed' });
    }
  });

  const markRefunded = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Have you refunded ${refundAmount}?`,
      message: `Wellies doesn’t move money. Pay the family back first, then record it against ${invoice.number}.`,
      confirmLabel: 'Yes, it’s refunded',
      cancelLabel: 'Not yet',
    });
    if (isConfirmed) {
      await database.write((writer) => setRefundDate(writer, payment.id, today));
      showToast({ message: `${refundAmount} marked refunded` });
    }
  });

  const undoRefund = useAsyncAction(() => database.write((writer) => setRefundDate(writer, payment.id, null)));

  const menuActions: MenuAction[] = [
    {
      label: 'Share receipt',
      icon: 'receipt',
      description: isOnline ? 'A PDF that suits a Universal Credit claim' : 'Connect to share',
      onPress: shareReceipt.run,
    },
  ];
  if (payment.refundedOn !== null) {
    menuActions.push({ label: 'Mark as not refunded', icon: 'arrow-undo', onPress: undoRefund.run });
  }
  if (isReversible(payment)) {
    menuActions.push({
      label: 'Reverse payment',
      icon: 'arrow-undo',
      description: 'If it was entered by mistake',
      isDestructive: true,
      onPress: reverse.run,
    });
  }

  return { menuActions, markRefunded: markRefunded.run };
}
