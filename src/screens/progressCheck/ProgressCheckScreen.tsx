import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { Row } from '@/components/layout/Stack';
import { QueryFallback } from '@/components/QueryFallback';
import { Text } from '@/components/Text';
import { findChildProgressCheck } from '@/database/queries/progressChecks';
import { formatLongAge } from '@/domain/child/age';
import { listWrittenSections } from '@/domain/progressCheck/progressCheck';
import { formatDate } from '@/domain/time/formatDate';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useToday } from '@/hooks/useNow';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { ScreenProps } from '@/navigation/routes';
import { ChildAvatar } from '@/screens/children/ChildAvatar';
import { SyncMark } from '@/screens/sync/SyncMark';
import { colors } from '@/styles/tokens';
import type { Child, Id, ProgressCheck } from '@/types/api';

import { ProgressCheckActions } from './ProgressCheckActions';
import { ProgressCheckEditor } from './ProgressCheckEditor';
import { ProgressCheckHeader } from './ProgressCheckHeader';

function SharedCheck({ child, check }: { child: Child; check: ProgressCheck }) {
  return (
    <>
      <Card variant="lead">
        <Row gap="md">
          <ChildAvatar child={child} size={52} />
          <View style={styles.text}>
            <Text variant="subheading">{formatLongAge(child.dob, check.date)}</Text>
            <Text variant="bodySmall" color={colors.textMuted}>
              {formatDate(check.date, 'longYear')}
            </Text>
          </View>
          <SyncMark recordId={check.id} />
        </Row>
      </Card>
      {listWrittenSections(check).map(({ title, text }) => (
        <Card key={title} title={title}>
          <Text selectable>{text}</Text>
        </Card>
      ))}
    </>
  );
}

/** A draft opens in the editor. A shared check is read-only, so that parents never see a half-typed edit. */
export function ProgressCheckScreen({ route: { params } }: ScreenProps<{ childId: Id }>) {
  const isChildminder = useWorkspace().membership.role === 'childminder';
  const { latestData: progressCheck, error, retry } = useLiveQuery(findChildProgressCheck, params.childId, useToday());

  if (progressCheck && isChildminder && (progressCheck.check?.status ?? 'draft') === 'draft') {
    return <ProgressCheckEditor key={progressCheck.child.id} progressCheck={progressCheck} />;
  }
  if (!progressCheck?.check) {
    return (
      <Screen variant="form" header={<ProgressCheckHeader />}>
        {progressCheck === undefined && <QueryFallback error={error} onRetry={retry} />}
        {progressCheck !== undefined && <EmptyState title="This progress check isn’t available just now" />}
      </Screen>
    );
  }

  const { child, check } = progressCheck;
  const isShared = check.status === 'shared';
  const sharedChip = isChildminder && isShared && <Chip label="Shared" tone="teal" icon="checkmark-circle" />;
  return (
    <Screen
      variant="form"
      header={<ProgressCheckHeader child={child} actions={sharedChip} />}
      footer={isChildminder && <ProgressCheckActions child={child} check={check} />}
    >
      {isShared ? (
        <SharedCheck child={child} check={check} />
      ) : (
        <EmptyState title="Written elsewhere" message={`You won’t be reminded about ${child.firstName}’s check.`} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
