import type { IconName } from '@/components/Icon';
import type { Figure } from '@/domain/bookkeeping/figures';
import { tileColors, type Tone } from '@/styles/tokens';

export const FIGURE_ICONS: Record<Figure, { icon: IconName; tone: Tone }> = {
  profit: { icon: 'trending-up', tone: 'teal' },
  income: { icon: 'wallet', tone: 'teal' },
  families: { icon: 'people', tone: 'teal' },
  council: { icon: 'business', tone: 'purple' },
  otherIncome: { icon: 'cash', tone: 'yellow' },
  expenses: { icon: 'cart', tone: 'pink' },
  wearAndTear: { icon: 'hammer', tone: 'grey' },
  mileage: { icon: 'car', tone: 'lime' },
  food: { icon: 'restaurant', tone: 'pink' },
  toys: { icon: 'color-palette', tone: 'pink' },
  outings: { icon: 'ticket', tone: 'pink' },
  equipment: { icon: 'cube', tone: 'pink' },
  cleaning: { icon: 'sparkles', tone: 'pink' },
  training: { icon: 'school', tone: 'pink' },
  insurance: { icon: 'shield-checkmark', tone: 'pink' },
  administration: { icon: 'call', tone: 'pink' },
  heating: { icon: 'flame', tone: 'pink' },
  housing: { icon: 'home', tone: 'pink' },
  furnishings: { icon: 'bed', tone: 'pink' },
  other: { icon: 'pricetag', tone: 'pink' },
};

export const SERIES_COLORS = {
  families: tileColors.teal,
  council: tileColors.purple,
  otherIncome: tileColors.yellow,
  expenses: tileColors.pink,
};

export type Series = keyof typeof SERIES_COLORS;

export const CHART_SERIES = Object.keys(SERIES_COLORS) as Series[];
