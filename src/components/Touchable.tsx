import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { opacities } from '@/styles/tokens';

interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled' | 'onPress'> {
  'aria-label': string;
  onPress: () => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a required label, a role, and pressed and disabled feedback. */
export function Touchable({ role = 'button', isDisabled = false, onPress, style, ...pressableProps }: TouchableProps) {
  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
