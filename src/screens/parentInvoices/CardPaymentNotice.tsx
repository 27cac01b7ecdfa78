import { Notice } from '@/components/Notice';
import type { CardPaymentState } from './useCardPayment';

interface CardPaymentNoticeProps {
  state: CardPaymentState;
  hasBalance: boolean;
  /** Why the payment page could not be opened. */
  errorMessage: string | undefined;
}

export function CardPaymentNotice({ state, hasBalance, errorMessage }: CardPaymentNoticeProps) {
  if (state === 'paid') {
    return (
      <Notice
        variant="info"
        icon="checkmark-circle"
        title="Payment received"
        message="Thank you! Your receipt is below."
      />
    );
  }
  if (!hasBalance) {
    return null;
  }
  if (state === 'checking') {
    return <Notice variant="info" icon="hourglass" title="Checking payment…" message="There’s no need to pay again." />;
  }
  if (state === 'notCompleted' || errorMessage !== undefined) {
    return <Notice variant="error" title="Payment not completed" message={errorMessage ?? 'You can try again.'} />;
  }
  return null;
}
