import type { IconName } from '@/components/Icon';
import type { RenewalState } from '@/domain/renewal/renewal';
import type { Tone } from '@/styles/tokens';

export const RENEWAL_ICONS: Record<RenewalState, { icon: IconName; tone: Tone }> = {
  overdue: { icon: 'alert-circle', tone: 'red' },
  dueSoon: { icon: 'hourglass', tone: 'yellow' },
  current: { icon: 'shield-checkmark', tone: 'lime' },
};
