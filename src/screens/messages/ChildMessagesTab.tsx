import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/styles/tokens';
import type { Child } from '@/types/api';

import { ThreadView } from './ThreadView';

export function ChildMessagesTab({ child }: { child: Child }) {
  return (
    <View style={styles.frame}>
      <ThreadView key={child.id} childId={child.id} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderColor: colors.border,
    borderRadius: radii.card,
    borderWidth: 1,
    flex: 1,
    marginBottom: spacing.lg,
    overflow: 'hidden',
  },
});
