import type { Nation } from '@/types/api';

export const NATION_NAMES: Record<Nation, string> = {
  england: 'England',
  scotland: 'Scotland',
  wales: 'Wales',
  northernIreland: 'Northern Ireland',
};

/** Each name fits the middle of a sentence. */
export const REGULATOR_NAMES: Record<Nation, string> = {
  england: 'Ofsted',
  scotland: 'the Care Inspectorate',
  wales: 'Care Inspectorate Wales',
  northernIreland: 'your Trust',
};

export const NATIONS = Object.keys(NATION_NAMES) as Nation[];
