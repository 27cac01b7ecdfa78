import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { QueryFallback } from '@/components/QueryFallback';
import { Text } from '@/components/Text';
import { getRefusedChangeOverview } from '@/database/queries/refusedChanges';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { colors } from '@/styles/tokens';
import { RefusedChangeCard } from './RefusedChangeCard';

function RefusedChangeList({ onDone }: { onDone: () => void }) {
  const { data, error, retry } = useLiveQuery(getRefusedChangeOverview);
  if (!data) {
    return <QueryFallback error={error} onRetry={retry} />;
  }
  if (data.changes.length === 0) {
    return (
      <EmptyState title="All sorted" message="No changes need a look.">
        <Button label="Done" size="large" onPress={onDone} />
      </EmptyState>
    );
  }
  return (
    <>
      <Text variant="bodySmall" color={colors.textMuted}>
        These are kept on this device until you correct or discard them.
      </Text>
      {data.changes.map((change) => (
        <RefusedChangeCard key={change.recordId} change={change} childNamesById={data.childNamesById} />
      ))}
    </>
  );
}

export function RefusedChangesScreen() {
  const navigation = useAppNavigation();
  return (
    <Screen variant="form" header={<ScreenHeader title="Changes that need a look" onBack={navigation.goBack} />}>
      <RefusedChangeList onDone={navigation.goBack} />
    </Screen>
  );
}
