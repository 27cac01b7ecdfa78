import type { IconName } from '@/components/Icon';
import type { Tone } from '@/styles/tokens';
import type { SignableEntity } from '@/types/api';

export const CARE_ICONS: Record<SignableEntity, { icon: IconName; tone: Tone }> = {
  accident: { icon: 'bandage', tone: 'pink' },
  medicineDose: { icon: 'medkit', tone: 'lime' },
  medicinePermission: { icon: 'document-text', tone: 'lime' },
};
