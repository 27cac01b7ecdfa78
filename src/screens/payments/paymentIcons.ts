import type { IconName } from '@/components/Icon';
import type { Tone } from '@/styles/tokens';
import type { PaymentMethod } from '@/types/api';

export const PAYMENT_METHOD_ICONS: Record<PaymentMethod, { icon: IconName; tone: Tone }> = {
  card: { icon: 'card', tone: 'purple' },
  cash: { icon: 'cash', tone: 'lime' },
  transfer: { icon: 'swap-horizontal', tone: 'teal' },
  taxFreeChildcare: { icon: 'business', tone: 'teal' },
  voucher: { icon: 'ticket', tone: 'pink' },
};
