import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Grid } from '@/components/layout/Grid';
import { Column } from '@/components/layout/Stack';
import { QueryFallback } from '@/components/QueryFallback';
import { SectionHeader } from '@/components/SectionHeader';
import { Skeleton } from '@/components/Skeleton';
import { listAllChildren } from '@/database/queries/children';
import { listTimeline } from '@/database/queries/observations';
import { getParentSetting } from '@/database/queries/setting';
import { getFirstName } from '@/domain/text/formatText';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { ParentObservationCard } from './ParentObservationCard';

/** The section of Parent home, with its heading. */
export function LatestObservations({ count }: { count: number }) {
  const navigation = useAppNavigation();
  const { data: setting } = useLiveQuery(getParentSetting);
  const { data: children = [] } = useLiveQuery(listAllChildren);
  const { data: timeline, error, retry } = useLiveQuery(listTimeline, {}, count);
  if (!setting || !timeline) {
    return <QueryFallback error={error} onRetry={retry} skeleton={<Skeleton height={280} />} />;
  }
  const ownerName = getFirstName(setting.ownerName);

  return (
    <Column gap="sm" style={styles.section}>
      <SectionHeader
        title={`Latest from ${ownerName}`}
        action={
          timeline.length > 0 && (
            <Button
              label="See all"
              aria-label="See all observations"
              variant="text"
              onPress={() => navigation.navigate('ParentTimeline')}
            />
          )
        }
      />
      {timeline.length === 0 ? (
        <Card style={styles.emptyCard}>
          <EmptyState
            isCompact
            title="Nothing shared yet"
            message={`Notes and photos from ${ownerName} will appear here.`}
          />
        </Card>
      ) : (
        <Grid minColumnWidth={280} maxColumnCount={2}>
          {timeline.map((details) => (
            <ParentObservationCard key={details.observation.id} details={details} isChildNamed={children.length > 1} />
          ))}
        </Grid>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { flexGrow: 1 },
  emptyCard: { flexGrow: 1, maxHeight: 680 },
});
