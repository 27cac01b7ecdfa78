import type { ReactNode } from 'react';

import type { IconName } from './Icon';

/** One entry of a SegmentedControl, ChoiceChips or Select. */
export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  /** Rendered before the label by ChoiceChips and Select, such as an Avatar. */
  leading?: ReactNode;
  /** Rendered under the label by Select. */
  description?: string;
}
