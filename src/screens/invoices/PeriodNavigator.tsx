import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { colors } from '@/styles/tokens';

interface PeriodNavigatorProps {
  title: string;
  subtitle?: string;
  /** Completes the buttons' labels, as in "Previous month". */
  periodName: string;
  onPrevious: () => void;
  onNext: () => void;
}

export function PeriodNavigator({ title, subtitle, periodName, onPrevious, onNext }: PeriodNavigatorProps) {
  return (
    <Row>
      <IconButton icon="chevron-back" label={`Previous ${periodName}`} variant="filled" onPress={onPrevious} />
      <View style={styles.text}>
        <Text variant="subheading" role="heading" align="center" aria-live="polite">
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color={colors.textMuted} align="center">
            {subtitle}
          </Text>
        )}
      </View>
      <IconButton icon="chevron-forward" label={`Next ${periodName}`} variant="filled" onPress={onNext} />
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
