import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '@/hooks/useLayout';
import { colors, radii, sizes, spacing } from '@/styles/tokens';

import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { usePane } from './SplitView';

interface ScreenHeaderProps {
  title: string;
  eyebrow?: string;
  subtitle?: string;
  /** Rendered before the title, such as an Avatar. */
  leading?: ReactNode;
  actions?: ReactNode;
  /** Shows the back button. */
  onBack?: () => void;
}

export function ScreenHeader({ title, eyebrow, subtitle, leading, actions, onBack }: ScreenHeaderProps) {
  const { isPhone } = useLayout();
  const { gutter } = usePane();
  const insets = useSafeAreaInsets();
  const isCompact = onBack !== undefined || leading !== undefined;
  const phoneTitleVariant = isCompact ? 'subheading' : 'heading';

  return (
    <View
      style={[
        styles.header,
        { paddingHorizontal: gutter, paddingTop: insets.top + (isPhone ? spacing.md : spacing.xl) },
        isPhone && styles.phoneHeader,
      ]}
    >
      {onBack && (
        <IconButton
          icon="arrow-back"
          label="Back"
          variant={isPhone ? 'plain' : 'filled'}
          onPress={onBack}
          style={isPhone && styles.phoneBackButton}
        />
      )}
      {leading}
      <View style={styles.text}>
        {eyebrow !== undefined && (
          <Text variant="eyebrow" color={isPhone ? colors.text : colors.primary} numberOfLines={1}>
            {eyebrow}
          </Text>
        )}
        <Text variant={isPhone ? phoneTitleVariant : 'title'} role="heading" numberOfLines={2}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text
            variant={isPhone ? 'caption' : 'bodySmall'}
            color={isPhone ? colors.text : colors.textMuted}
            numberOfLines={2}
          >
            {subtitle}
          </Text>
        )}
      </View>
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', flexDirection: 'row', gap: spacing.md, paddingBottom: spacing.md },
  phoneHeader: {
    backgroundColor: colors.header,
    borderBottomLeftRadius: radii.dialog,
    borderBottomRightRadius: radii.dialog,
  },
  phoneBackButton: { marginHorizontal: -spacing.sm },
  text: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
  actions: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
});
