import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Row } from '@/components/layout/Stack';
import { requestConfirmation } from '@/components/overlay/confirmation';
import { saveProgressCheck } from '@/database/commands/progressChecks';
import { getSetting } from '@/database/queries/setting';
import { getChildName } from '@/domain/child/childName';
import { buildProgressCheckReport } from '@/domain/progressCheck/progressCheck';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useToday } from '@/hooks/useNow';
import { useIsOnline } from '@/hooks/useSyncState';
import { useWorkspace } from '@/hooks/useWorkspace';
import { shareReport } from '@/services/session/shareReport';
import type { Child, ProgressCheck } from '@/types/api';

/** The childminder's actions for a check that is not a draft. */
export function ProgressCheckActions({ child, check }: { child: Child; check: ProgressCheck }) {
  const workspace = useWorkspace();
  const isOnline = useIsOnline();
  const today = useToday();

  const reopen = useAsyncAction(async () => {
    const isConfirmed =
      check.status !== 'shared' ||
      (await requestConfirmation({
        title: `Edit ${child.firstName}’s progress check?`,
        message: 'The family won’t see it until you share it again.',
        confirmLabel: 'Edit',
      }));
    if (isConfirmed) {
      await workspace.database.write((writer) => saveProgressCheck(writer, child.id, { status: 'draft' }, today));
    }
  });

  const sharePdf = useAsyncAction(async () => {
    const report = buildProgressCheckReport(await workspace.database.read(getSetting), child, check);
    await shareReport(workspace, report, `Progress check ${getChildName(child)}`);
  });

  if (check.status !== 'shared') {
    return <Button label="Write it here instead" icon="create" variant="outline" size="large" onPress={reopen.run} />;
  }
  return (
    <Row isWrapping>
      <Button label="Edit" icon="create" variant="outline" size="large" onPress={reopen.run} style={styles.button} />
      <Button
        label={isOnline ? 'Create PDF' : 'Connect to create'}
        icon={isOnline ? 'document-text' : 'cloud-offline-outline'}
        size="large"
        isDisabled={!isOnline}
        isLoading={sharePdf.isRunning}
        onPress={sharePdf.run}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
