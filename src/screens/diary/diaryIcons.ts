import type { IconName } from '@/components/Icon';
import type { Tone } from '@/styles/tokens';
import type { DiaryKind } from '@/types/api';

export const DIARY_ICONS: Record<DiaryKind, { icon: IconName; tone: Tone }> = {
  meal: { icon: 'restaurant', tone: 'yellow' },
  bottle: { icon: 'beaker', tone: 'pink' },
  nap: { icon: 'moon', tone: 'purple' },
  nappy: { icon: 'water', tone: 'teal' },
};
