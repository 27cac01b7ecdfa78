import { useState } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Notice } from '@/components/Notice';
import { QueryFallback } from '@/components/QueryFallback';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { keepOfferedRecords } from '@/database/commands/restore';
import { getRestoreOverview } from '@/database/queries/restore';
import { formatCount } from '@/domain/text/formatText';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useWorkspace } from '@/hooks/useWorkspace';
import { colors } from '@/styles/tokens';
import { KeptRecordCard } from './KeptRecordCard';
import { RestoreOfferCard } from './RestoreOfferCard';

const PAGE_SIZE = 20;
const ACCESS_REMINDER =
  'If you invited a parent or removed their access recently, check Parents and carers in Settings.';

function RestoredRecordList({ onDone }: { onDone: () => void }) {
  const { database } = useWorkspace();
  const { data, error, retry } = useLiveQuery(getRestoreOverview);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const finish = useAsyncAction(() => database.write(keepOfferedRecords).then(onDone));
  if (!data) {
    return <QueryFallback error={error} onRetry={retry} />;
  }
  const { uploadableChanges, keptChanges, childNamesById } = data;
  if (uploadableChanges.length > 0) {
    return <RestoreOfferCard changes={uploadableChanges} />;
  }
  if (keptChanges.length === 0) {
    return (
      <EmptyState title="Everything is back" message={ACCESS_REMINDER}>
        <Button label="Done" size="large" onPress={onDone} />
      </EmptyState>
    );
  }
  return (
    <>
      <Notice variant="info" title="Everything else is back" message={ACCESS_REMINDER} />
      <SectionHeader title="Only on this device" hint={formatCount(keptChanges.length, 'record')} />
      <Text variant="bodySmall" color={colors.textMuted}>
        Some things, such as a sent invoice or a parent’s message, can’t be uploaded again. You can still read them in
        their usual place until you sign out.
      </Text>
      {keptChanges.slice(0, visibleCount).map((change) => (
        <KeptRecordCard key={change.recordId} change={change} childNamesById={childNamesById} />
      ))}
      {keptChanges.length > visibleCount && (
        <Button label="Show more" variant="soft" onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)} />
      )}
      <Button label="Keep these on this device" size="large" onPress={finish.run} />
    </>
  );
}

export function RestoredRecordsScreen() {
  const navigation = useAppNavigation();
  return (
    <Screen variant="form" header={<ScreenHeader title="Put records back" onBack={navigation.goBack} />}>
      <RestoredRecordList onDone={navigation.goBack} />
    </Screen>
  );
}
