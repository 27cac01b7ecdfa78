import type { Nation } from '@/types/api';

export const NATION_NAMES: Record<Nation, string> = {
  england: 'England',
  scotland: 'Scotland',
  wales: 'Wales',
  northernIreland: 'Northern Ireland',
};

export const NATIONS = Object.keys(NATION_NAMES) as Nation[];
