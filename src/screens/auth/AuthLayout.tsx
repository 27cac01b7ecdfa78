import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { useLayout } from '@/hooks/useLayout';
import { colors, spacing } from '@/styles/tokens';
import { BrandPanel } from './BrandPanel';

/** Keeps the submit button, which follows the last field, above the keyboard. */
const KEYBOARD_CLEARANCE = 160;

interface AuthLayoutProps {
  title: string;
  subtitle: string;
  onBack?: () => void;
  children: ReactNode;
}

export function AuthLayout({ title, subtitle, onBack, children }: AuthLayoutProps) {
  const { isPhone, hasTwoPanes } = useLayout();
  const insets = useSafeAreaInsets();

  return (
    <View style={styles.screen}>
      {hasTwoPanes && <BrandPanel />}
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: insets.bottom, paddingTop: hasTwoPanes ? insets.top : 0 },
        ]}
      >
        {!hasTwoPanes && <BrandPanel />}
        <Column style={[styles.form, !isPhone && styles.tabletForm, hasTwoPanes && styles.centered]}>
          <Column gap={onBack ? 'md' : 'xs'}>
            <Row gap="md">
              {onBack && <IconButton icon="arrow-back" label="Back" variant="filled" onPress={onBack} />}
              <Text variant={isPhone ? 'heading' : 'title'} role="heading" style={styles.title}>
                {title}
              </Text>
            </Row>
            <Text color={colors.textMuted}>{subtitle}</Text>
          </Column>
          {children}
        </Column>
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.background, flex: 1, flexDirection: 'row' },
  content: { flexGrow: 1 },
  form: { alignSelf: 'center', maxWidth: 460, padding: spacing.xl, width: '100%' },
  tabletForm: { paddingVertical: 2 * spacing.xl },
  centered: { flexGrow: 1, justifyContent: 'center' },
  title: { flexShrink: 1, minWidth: 0 },
});
