import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/layout/Stack';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatPence } from '@/domain/money/pence';
import {
  describeMakingTaxDigital,
  describeThreshold,
  getGrossIncomePence,
  isThresholdExceeded,
  type IncomeThreshold,
} from '@/domain/tax/makingTaxDigital';
import { formatTaxYear } from '@/domain/tax/taxYear';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { colors, sizes, tileColors } from '@/styles/tokens';

function ThresholdRow({ threshold }: { threshold: IncomeThreshold }) {
  const navigation = useAppNavigation();
  const { incomeTaxYear, thresholdPence } = threshold;
  const grossPence = getGrossIncomePence(threshold);
  const yearLabel = `${formatTaxYear(incomeTaxYear)} income`;
  const isExceeded = isThresholdExceeded(threshold);
  const status = describeThreshold(threshold);

  return (
    <Touchable
      aria-label={`${yearLabel}, ${formatPence(grossPence)}, ${status}`}
      onPress={() => navigation.navigate('BookEntries', { taxYear: incomeTaxYear, figure: 'income' })}
      style={styles.threshold}
    >
      <Column gap="xs" aria-hidden>
        <Row justify="space-between" isWrapping>
          <Text variant="bodySmall">{yearLabel}</Text>
          <Text variant="label">{formatPence(grossPence)}</Text>
        </Row>
        <ProgressBar
          label={yearLabel}
          progress={Math.min(1, Math.max(0, grossPence) / thresholdPence)}
          color={isExceeded ? tileColors.orange : colors.accent}
        />
        <Text variant="caption" color={colors.textMuted}>
          {status}
        </Text>
      </Column>
    </Touchable>
  );
}

interface MakingTaxDigitalCardProps {
  thresholds: IncomeThreshold[];
  onAddIncome: () => void;
}

export function MakingTaxDigitalCard({ thresholds, onAddIncome }: MakingTaxDigitalCardProps) {
  const { title, reason } = describeMakingTaxDigital(thresholds);
  return (
    <Card eyebrow="Making Tax Digital" title={title}>
      <Text variant="bodySmall" color={colors.textMuted}>
        {reason}
      </Text>
      {thresholds.map((threshold) => (
        <ThresholdRow key={threshold.incomeTaxYear} threshold={threshold} />
      ))}
      <Button label="Add income from elsewhere" variant="soft" onPress={onAddIncome} />
    </Card>
  );
}

const styles = StyleSheet.create({
  threshold: { minHeight: sizes.touchTarget },
});
