import type { PaymentMethod } from '@/types/api';

export const PAYMENT_METHOD_LABELS: Record<PaymentMethod, string> = {
  card: 'Card',
  cash: 'Cash',
  transfer: 'Bank transfer',
  taxFreeChildcare: 'Tax-Free Childcare',
  voucher: 'Voucher',
};

/** The methods that a childminder records herself. Only the card provider's confirmation records a card payment. */
export const MANUAL_PAYMENT_METHODS = ['transfer', 'cash', 'taxFreeChildcare', 'voucher'] as const;
