import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { create } from 'zustand';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { colors, radii, spacing } from '@/styles/tokens';

import type { NotificationPermissionState } from './useNotificationPermission';

/** A dismissal lasts until the app restarts, because this is the only control that requests the permission. */
const useIsDismissed = create(() => false);

/** Offers notifications inside a thread, so that the system prompt follows the user's own tap. */
export function NotificationPrompt({ permission, requestPermission }: NotificationPermissionState) {
  const isDismissed = useIsDismissed();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  if (permission !== 'undetermined' || isDismissed || isKeyboardVisible) {
    return null;
  }
  return (
    <View style={styles.bar}>
      <View style={styles.prompt}>
        <Text variant="labelMedium" color={colors.primary} style={styles.text}>
          Get alerts for new messages
        </Text>
        <Button label="Turn on" aria-label="Turn on message alerts" variant="surface" onPress={requestPermission} />
        <IconButton icon="close" label="Not now" color={colors.primary} onPress={() => useIsDismissed.setState(true)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  prompt: {
    alignItems: 'center',
    backgroundColor: colors.primarySoft,
    borderRadius: radii.tile,
    flexDirection: 'row',
    gap: spacing.xs,
    padding: spacing.xs + 2,
    paddingLeft: spacing.lg,
  },
  text: { flex: 1 },
});
