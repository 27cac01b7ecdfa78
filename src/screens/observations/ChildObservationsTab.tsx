import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Column, Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { listAreaCounts } from '@/database/queries/observations';
import { addMonths } from '@/domain/time/localDate';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayout } from '@/hooks/useLayout';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useToday } from '@/hooks/useNow';
import { WithdrawnConsentNotice } from '@/screens/photos/WithdrawnConsentNotice';
import { colors, spacing } from '@/styles/tokens';
import type { Child } from '@/types/api';
import { AreaChart } from './AreaChart';
import { ObservationCard } from './ObservationCard';
import { TimelineList } from './TimelineList';

const CHART_MONTH_COUNT = 3;
/** The child's header, the tabs and the section header. */
const HEIGHT_ABOVE_TIMELINE = 280;

export function ChildObservationsTab({ child }: { child: Child }) {
  const navigation = useAppNavigation();
  const { isPhone } = useLayout();
  const [areaName, setAreaName] = useState<string>();
  const { data: areaCounts } = useLiveQuery(listAreaCounts, child.id, addMonths(useToday(), -CHART_MONTH_COUNT));

  const header = (
    <Column gap="md">
      <Row gap="md">
        <View style={styles.titles}>
          <Text variant="subheading" role="heading">{`Last ${CHART_MONTH_COUNT} months`}</Text>
          <Text variant="caption" color={colors.textMuted} numberOfLines={1}>
            {areaName ? `Showing ${areaName}` : 'Tap an area to filter'}
          </Text>
        </View>
        <Button
          label={isPhone ? 'New' : 'New observation'}
          aria-label="New observation"
          icon="add"
          onPress={() => navigation.navigate('ObservationEditor', { childId: child.id })}
        />
      </Row>
      {areaCounts && (
        <Card style={styles.chartCard}>
          <AreaChart areaCounts={areaCounts} selectedAreaName={areaName} onSelect={setAreaName} />
        </Card>
      )}
      <WithdrawnConsentNotice child={child} />
    </Column>
  );
  const emptyState = areaName ? (
    <EmptyState isCompact title="Nothing in this area yet" message={`No observations are tagged ${areaName}.`}>
      <Button label="Show all areas" variant="outline" onPress={() => setAreaName(undefined)} />
    </EmptyState>
  ) : (
    <EmptyState
      isCompact
      title="No observations yet"
      message={`Note what ${child.firstName} says and does, and share it with home.`}
    />
  );

  return (
    <TimelineList
      filter={{ childId: child.id, areaName }}
      header={header}
      reservedHeight={HEIGHT_ABOVE_TIMELINE}
      emptyState={emptyState}
      renderCard={(details) => <ObservationCard details={details} />}
    />
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
  chartCard: { padding: spacing.sm },
});
