import type { CheckoutStatus } from '@/types/api';

/** The body of POST /checkouts in docs/payments.md. */
export interface CheckoutRequest {
  merchantId: string;
  amountPence: number;
  currency: string;
  description: string;
  returnUrl: string;
  metadata: Record<string, string>;
}

export interface ProviderCheckout extends CheckoutRequest {
  id: string;
  url: string;
  status: CheckoutStatus;
}
