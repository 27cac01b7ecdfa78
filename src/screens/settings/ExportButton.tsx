import { useState } from 'react';

import { Button, type ButtonProps } from '@/components/Button';
import { Column } from '@/components/layout/Stack';
import { Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useToday } from '@/hooks/useNow';
import { useIsOnline } from '@/hooks/useSyncState';
import { useWorkspace } from '@/hooks/useWorkspace';
import { shareDownload } from '@/services/session/shareFile';
import { colors } from '@/styles/tokens';

const BYTES_PER_MEGABYTE = 1_000_000;

/** Downloads the setting's ZIP archive and opens the share sheet. */
export function ExportButton({ variant = 'primary' }: Pick<ButtonProps, 'variant'>) {
  const workspace = useWorkspace();
  const today = useToday();
  const isOnline = useIsOnline();
  // The archive is streamed, so its total size is unknown.
  const [receivedMegabytes, setReceivedMegabytes] = useState<string>();

  const exportAction = useAsyncAction(
    async () => {
      setReceivedMegabytes(undefined);
      // The archive holds only the photos that the server has, and a photo uploads after its record.
      await workspace.syncEngine.upload();
      await workspace.photoUploader.uploadReadyPhotos();
      await shareDownload(workspace, {
        apiPath: '/export.zip',
        fileName: `wellies-export-${today}.zip`,
        mimeType: 'application/zip',
        onProgress: (receivedBytes) => setReceivedMegabytes((receivedBytes / BYTES_PER_MEGABYTE).toFixed(1)),
      });
    },
    { errorDisplay: 'inline' },
  );

  return (
    <Column gap="md">
      {exportAction.errorMessage !== undefined && (
        <Notice variant="error" title="Export not completed" message={exportAction.errorMessage} />
      )}
      <Button
        label={isOnline ? 'Export everything' : 'Connect to export'}
        icon={isOnline ? 'share-outline' : 'cloud-offline'}
        variant={variant}
        size={variant === 'primary' ? 'large' : 'regular'}
        isDisabled={!isOnline}
        isLoading={exportAction.isRunning}
        onPress={exportAction.run}
      />
      {exportAction.isRunning && (
        <Column gap="sm">
          <ProgressBar label="Exporting" />
          <Text variant="caption" color={colors.textMuted} align="center">
            {receivedMegabytes ? `${receivedMegabytes} MB downloaded. Keep Wellies open.` : 'Gathering your records…'}
          </Text>
        </Column>
      )}
    </Column>
  );
}
