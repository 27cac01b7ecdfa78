import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/layout/Stack';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { formatPeriod, getAdjacentPeriod, type PlannerView } from '@/domain/planner/plannerPeriod';
import { isInRange } from '@/domain/time/localDate';
import { useLayout } from '@/hooks/useLayout';
import { spacing } from '@/styles/tokens';
import type { LocalDate } from '@/types/api';

const VIEW_OPTIONS = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
] as const;

interface PlannerToolbarProps {
  view: PlannerView;
  date: LocalDate;
  today: LocalDate;
  onChangeView: (view: PlannerView) => void;
  onChangeDate: (date: LocalDate) => void;
}

export function PlannerToolbar({ view, date, today, onChangeView, onChangeDate }: PlannerToolbarProps) {
  const { isPhone } = useLayout();

  function selectAdjacentPeriod(direction: 'previous' | 'next') {
    const period = getAdjacentPeriod(view, date, direction);
    onChangeDate(isInRange(today, period) ? today : period.start);
  }

  const nextButton = (
    <IconButton
      icon="chevron-forward"
      label={`Next ${view}`}
      variant="filled"
      onPress={() => selectAdjacentPeriod('next')}
    />
  );
  return (
    <Row isWrapping>
      <Row style={styles.period}>
        <IconButton
          icon="chevron-back"
          label={`Previous ${view}`}
          variant="filled"
          onPress={() => selectAdjacentPeriod('previous')}
        />
        {!isPhone && nextButton}
        <Text
          variant="subheading"
          role="heading"
          aria-live="polite"
          align={isPhone ? 'center' : 'left'}
          style={styles.title}
        >
          {formatPeriod(view, date)}
        </Text>
        {isPhone && nextButton}
      </Row>
      <Row style={styles.controls}>
        <View style={styles.views}>
          <SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={onChangeView} />
        </View>
        <Button label="Today" aria-label="Go to today" variant="soft" onPress={() => onChangeDate(today)} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  period: { flexBasis: 320, flexGrow: 100 },
  title: { flex: 1, paddingHorizontal: spacing.xs },
  controls: { flexBasis: 270, flexGrow: 1 },
  views: { flex: 1 },
});
