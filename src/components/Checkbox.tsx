import { colors } from '@/styles/tokens';

import { Icon } from './Icon';

/** The decorative box of a control that has the checkbox role. */
export function Checkbox({ isChecked }: { isChecked: boolean }) {
  return (
    <Icon
      name={isChecked ? 'checkbox' : 'square-outline'}
      size={26}
      color={isChecked ? colors.primary : colors.inputBorder}
    />
  );
}
