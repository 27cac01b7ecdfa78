import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones } from '@/styles/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  info: { tone: tones.teal, icon: 'information-circle' },
  warning: { tone: tones.yellow, icon: 'warning' },
  error: { tone: tones.red, icon: 'alert-circle' },
} as const;

interface NoticeProps {
  variant: keyof typeof VARIANTS;
  message: string;
  title?: string;
  icon?: IconName;
  action?: ReactNode;
}

export function Notice({ variant, message, title, icon, action }: NoticeProps) {
  const { tone, icon: defaultIcon } = VARIANTS[variant];
  return (
    <View
      role={variant === 'error' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: tone.fill }]}
    >
      <View style={styles.content}>
        <Icon name={icon ?? defaultIcon} color={tone.text} />
        <View style={styles.text}>
          {title !== undefined && (
            <Text variant="label" color={tone.text}>
              {title}
            </Text>
          )}
          <Text variant={title === undefined ? 'labelMedium' : 'bodySmall'} color={tone.text}>
            {message}
          </Text>
        </View>
      </View>
      {action}
    </View>
  );
}

/** Shows the `errorMessage` of an inline useAsyncAction, and nothing while it is undefined. */
export function ErrorNotice({ message }: { message: string | undefined }) {
  return message !== undefined && <Notice variant="error" message={message} />;
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'center',
    borderRadius: radii.button,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  content: { alignItems: 'center', flexBasis: 200, flexDirection: 'row', flexGrow: 1, gap: spacing.md },
  text: { flex: 1 },
});
