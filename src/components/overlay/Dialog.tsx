import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext, useLayoutEffect, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { Portal } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '@/hooks/useLayout';
import { colors, MOTION_DURATION_MILLISECONDS, radii, spacing } from '@/styles/tokens';

import { ScrollArea } from '../layout/ScrollArea';
import { Column } from '../layout/Stack';
import { Text } from '../Text';
import { useDialogRegistration } from './dialogStack';

const DIALOG_WIDTHS = { regular: 460, wide: 640 };
const BACKDROP_OPACITY = 0.45;

export interface DialogProps {
  title: string;
  eyebrow?: string;
  subtitle?: string;
  /** Rendered before the title, such as an Avatar. */
  leading?: ReactNode;
  /** Called for a press on the backdrop and for Android's back button. */
  onClose: () => void;
  children?: ReactNode;
  /** Stays visible while the content scrolls; usually DialogActions. */
  footer?: ReactNode;
  width?: keyof typeof DIALOG_WIDTHS;
}

/**
 * A centred dialog, or a bottom sheet on phones, that is open while it is mounted. A dialog that opens later hides this
 * one, which keeps its state. It renders in a portal instead of a native modal, because iOS cannot present a modal
 * while another is being dismissed. Of the caller's contexts, only those of navigation and of App reach `children`.
 */
export function Dialog(props: DialogProps) {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const isCovered = useDialogRegistration();

  // A layout effect runs before the portal mounts, so an `autoFocus` field in the dialog keeps its keyboard.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <View style={[StyleSheet.absoluteFill, isCovered && styles.covered]}>
            <DialogSurface {...props} />
          </View>
        </NavigationRouteContext>
      </NavigationContext>
    </Portal>
  );
}

/** Scrolls `children`, and draws a line under them while they overflow, as a sign that there is more. */
function DialogBody({ children, gutter }: { children: ReactNode; gutter: number }) {
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = Math.floor(contentHeight) > Math.ceil(viewportHeight);

  return (
    <View onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)} style={styles.body}>
      <ScrollArea isKeyboardAware={false} contentStyle={{ paddingHorizontal: gutter }}>
        <Column onLayout={(event) => setContentHeight(event.nativeEvent.layout.height)}>{children}</Column>
      </ScrollArea>
      {isOverflowing && <View style={styles.overflowLine} />}
    </View>
  );
}

function DialogSurface({
  title,
  eyebrow,
  subtitle,
  leading,
  onClose,
  children,
  footer,
  width = 'regular',
}: DialogProps) {
  const { isPhone } = useLayout();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const gutter = isPhone ? spacing.lg + spacing.xs : spacing.xl + spacing.xs;

  return (
    <Modal
      isVisible
      coverScreen={false}
      animationIn={isPhone && !isMotionReduced ? 'fadeInUp' : 'fadeIn'}
      animationInTiming={MOTION_DURATION_MILLISECONDS}
      backdropColor={colors.text}
      backdropOpacity={BACKDROP_OPACITY}
      backdropTransitionInTiming={MOTION_DURATION_MILLISECONDS}
      deviceHeight={window.height}
      deviceWidth={window.width}
      onBackButtonPress={onClose}
      onBackdropPress={onClose}
      useNativeDriver
      useNativeDriverForBackdrop
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={[styles.frame, isPhone && styles.phoneFrame, { paddingTop: insets.top }]}
      >
        <View
          role="dialog"
          aria-label={title}
          aria-modal
          onAccessibilityEscape={onClose}
          style={[
            styles.surface,
            isPhone
              ? [styles.sheet, { paddingBottom: insets.bottom + spacing.lg }]
              : { maxWidth: DIALOG_WIDTHS[width], paddingBottom: gutter },
          ]}
        >
          <View style={[styles.header, { paddingHorizontal: gutter, paddingTop: gutter }]}>
            {leading}
            <View style={styles.headerText}>
              {eyebrow !== undefined && <Text variant="eyebrow">{eyebrow}</Text>}
              <Text variant={isPhone && !leading ? 'subheading' : 'heading'} role="heading" numberOfLines={3}>
                {title}
              </Text>
              {subtitle !== undefined && (
                <Text variant="bodySmall" color={colors.textMuted}>
                  {subtitle}
                </Text>
              )}
            </View>
          </View>
          {children ? <DialogBody gutter={gutter}>{children}</DialogBody> : null}
          {footer ? <View style={[styles.footer, { paddingHorizontal: gutter }]}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  covered: { display: 'none' },
  modal: { margin: 0 },
  frame: { alignItems: 'center', flex: 1, justifyContent: 'center' },
  phoneFrame: { justifyContent: 'flex-end' },
  surface: {
    backgroundColor: colors.surface,
    borderRadius: radii.dialog,
    flexShrink: 1,
    gap: spacing.lg + spacing.xs,
    marginVertical: spacing.xl,
    width: '94%',
  },
  sheet: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0, marginBottom: 0, width: '100%' },
  header: { alignItems: 'center', flexDirection: 'row', gap: spacing.lg },
  headerText: { flex: 1, gap: 2 },
  body: { flexShrink: 1 },
  overflowLine: { backgroundColor: colors.border, bottom: 0, height: 1, position: 'absolute', width: '100%' },
  footer: { gap: spacing.md },
});
