import { useLayout } from '@/hooks/useLayout';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';

interface HeaderButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDestructive?: boolean;
}

/** An action of a ScreenHeader: labelled on a tablet, and only its icon on a phone. */
export function HeaderButton({ isDestructive = false, ...buttonProps }: HeaderButtonProps) {
  const { isPhone } = useLayout();
  return isPhone ? (
    <IconButton {...buttonProps} />
  ) : (
    <Button {...buttonProps} variant={isDestructive ? 'dangerSoft' : 'soft'} />
  );
}
