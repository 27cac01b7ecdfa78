import { StyleSheet, View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';

import { colors, radii, type Color } from '@/styles/tokens';

const BAR_HEIGHT = 8;

interface ProgressBarProps {
  /** From 0 to 1. The bar is indeterminate when `progress` is undefined. */
  progress?: number;
  /** The accessibility label. */
  label: string;
  color?: Color;
}

export function ProgressBar({ progress, label, color = colors.accent }: ProgressBarProps) {
  return (
    <View style={styles.container}>
      <PaperProgressBar
        aria-label={label}
        color={color}
        indeterminate={progress === undefined}
        progress={Math.min(progress ?? 0, 1)}
        style={styles.bar}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', height: BAR_HEIGHT },
  bar: { backgroundColor: colors.border, borderRadius: radii.pill, height: BAR_HEIGHT },
});
