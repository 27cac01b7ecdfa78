import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { useAdapters } from '@/hooks/useAdapters';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { colors, spacing } from '@/styles/tokens';

const CONFIRMATION_MILLISECONDS = 2_000;

interface CopyableRowProps {
  label: string;
  value: string;
  /** The form that a banking app accepts, if it differs from value. */
  copiedText?: string;
}

export function CopyableRow({ label, value, copiedText = value }: CopyableRowProps) {
  const { clipboard } = useAdapters();
  const [isCopied, setIsCopied] = useState(false);
  const copy = useAsyncAction(async () => {
    await clipboard.copyText(copiedText);
    setIsCopied(true);
    AccessibilityInfo.announceForAccessibility(`${label} copied`);
  });

  useEffect(() => {
    const timer = isCopied ? setTimeout(() => setIsCopied(false), CONFIRMATION_MILLISECONDS) : undefined;
    return () => clearTimeout(timer);
  }, [isCopied]);

  return (
    <Row style={styles.row}>
      <View style={styles.text}>
        <Text variant="caption" color={colors.textMuted}>
          {label}
        </Text>
        <Text variant="bodyStrong" selectable>
          {value}
        </Text>
      </View>
      <Button
        label={isCopied ? 'Copied' : 'Copy'}
        aria-label={`Copy ${label.toLowerCase()}`}
        icon={isCopied ? 'checkmark' : 'copy-outline'}
        variant="text"
        onPress={copy.run}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  text: { flex: 1 },
});
