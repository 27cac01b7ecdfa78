import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button, type ButtonProps } from '../Button';
import { Row } from './Stack';

/** At the default font scale. Two regular buttons fit side by side on a tablet, but not on a phone or in a side panel. */
const MIN_BUTTON_WIDTHS = { regular: 280, compact: 120 };

/** Lays out each FooterButton from the right while they fit, and from the top otherwise. The main action comes first. */
export function FooterButtons({ children }: { children: ReactNode }) {
  return (
    <Row gap="md" align="stretch" isWrapping style={styles.reversed}>
      {children}
    </Row>
  );
}

export function FooterButton({
  isCompact = false,
  ...buttonProps
}: Omit<ButtonProps, 'style'> & { isCompact?: boolean }) {
  const { fontScale } = useWindowDimensions();
  const flexBasis = MIN_BUTTON_WIDTHS[isCompact ? 'compact' : 'regular'] * fontScale;
  return <Button {...buttonProps} style={[styles.button, { flexBasis }]} />;
}

const styles = StyleSheet.create({
  reversed: { flexDirection: 'row-reverse' },
  button: { flexGrow: 1, flexShrink: 1 },
});
