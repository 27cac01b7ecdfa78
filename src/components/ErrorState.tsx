import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/styles/tokens';

import { Button } from './Button';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry: () => void;
}

export function ErrorState({
  title = 'This didn’t load',
  message = 'Everything you’ve saved is safe. Please try again.',
  onRetry,
}: ErrorStateProps) {
  return (
    <View role="alert" style={styles.container}>
      <IconTile icon="rainy" tone="purple" size={72} />
      <View style={styles.text}>
        <Text variant="subheading" role="heading" align="center">
          {title}
        </Text>
        <Text variant="bodySmall" color={colors.textMuted} align="center">
          {message}
        </Text>
      </View>
      <Button label="Try again" icon="refresh" variant="outline" onPress={onRetry} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', flexGrow: 1, gap: spacing.lg, justifyContent: 'center', padding: spacing.xl },
  text: { gap: spacing.sm, maxWidth: 400 },
});
