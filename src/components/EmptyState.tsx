import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import { colors, spacing } from '@/styles/tokens';

import { Illustration } from './Illustration';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message?: string;
  /** Uses a small illustration, for a card, a tab or a list pane. */
  isCompact?: boolean;
  /** The buttons that fill the empty content. */
  children?: ReactNode;
}

export function EmptyState({ title, message, isCompact = false, children }: EmptyStateProps) {
  const { isPhone } = useLayout();
  const fullWidth = isPhone ? 200 : 270;
  return (
    <View style={styles.container}>
      <Illustration width={isCompact ? 140 : fullWidth} />
      <View style={styles.text}>
        <Text variant={isCompact || isPhone ? 'subheading' : 'heading'} role="heading" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text variant={isCompact || isPhone ? 'bodySmall' : 'body'} color={colors.textMuted} align="center">
            {message}
          </Text>
        )}
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.xl,
    justifyContent: 'center',

    padding: spacing.lg,
  },
  text: { gap: spacing.sm, maxWidth: 480 },
  actions: { gap: spacing.md, maxWidth: '100%', minWidth: 180 },
});
