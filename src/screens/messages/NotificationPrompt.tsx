import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { colors, radii, spacing } from '@/styles/tokens';

import { useNotificationPermission } from './useNotificationPermission';

/** Offers notifications inside a thread, so that the system prompt follows the user's own tap. */
export function NotificationPrompt() {
  const { permission, requestPermission } = useNotificationPermission();
  if (permission !== 'undetermined') {
    return null;
  }
  return (
    <View style={styles.prompt}>
      <Icon name="notifications" color={colors.primary} />
      <Text variant="labelMedium" color={colors.primary} style={styles.text}>
        Get an alert when a message arrives
      </Text>
      <Button label="Turn on" aria-label="Turn on message alerts" variant="surface" onPress={requestPermission} />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: {
    alignItems: 'center',
    backgroundColor: colors.primarySoft,
    borderRadius: radii.tile,
    flexDirection: 'row',
    gap: spacing.md,
    margin: spacing.md,
    marginBottom: spacing.xs,
    padding: spacing.xs + 2,
    paddingLeft: spacing.lg,
  },
  text: { flex: 1 },
});
