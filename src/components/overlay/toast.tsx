import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { colors, radii, shadows, sizes, spacing } from '@/styles/tokens';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useHasOpenDialog } from './dialogStack';

const SHORT_DURATION_MILLISECONDS = 3500;
const LONG_DURATION_MILLISECONDS = 8000;
/** Clears the bottom bar, or a footer with one button. */
const BOTTOM_OFFSET = 92;

interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Replaces the current toast. */
export function showToast(toast: Toast) {
  useToastStore.setState({ toast });
}

function hideToast() {
  useToastStore.setState({ toast: null });
}

export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();
  const hasOpenDialog = useHasOpenDialog();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      hideToast,
      toast.action || toast.isError ? LONG_DURATION_MILLISECONDS : SHORT_DURATION_MILLISECONDS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) {
    return null;
  }
  const { message, isError, action } = toast;
  const position =
    hasOpenDialog || isKeyboardVisible ? { top: insets.top + spacing.md } : { bottom: insets.bottom + BOTTOM_OFFSET };

  return (
    <View style={[styles.container, position]}>
      <View
        role={isError ? 'alert' : 'status'}
        style={[styles.toast, isError && styles.errorToast, !action && styles.transparentToTouch]}
      >
        <Icon
          name={isError ? 'alert-circle' : 'checkmark-circle'}
          color={isError ? colors.textInverse : colors.header}
        />
        <Text variant="labelMedium" color={colors.textInverse} style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            aria-label={action.label}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
            style={styles.action}
          >
            <Text variant="label" color={isError ? colors.textInverse : colors.header}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    justifyContent: 'center',
    left: spacing.lg,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: spacing.lg,
  },
  toast: {
    alignItems: 'center',
    backgroundColor: colors.text,
    borderRadius: radii.tile,
    boxShadow: shadows.overlay,
    flexDirection: 'row',
    flexShrink: 1,
    gap: spacing.md,
    maxWidth: 520,
    paddingHorizontal: spacing.lg,
  },
  errorToast: { backgroundColor: colors.danger },
  transparentToTouch: { pointerEvents: 'none' },
  message: { flexShrink: 1, minWidth: 0, paddingVertical: spacing.lg },
  action: { justifyContent: 'center', minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
});
