import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/layout/Stack';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { listVisiblePhotos } from '@/database/queries/photos';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { PhotoAccessNotice } from '@/screens/photos/PhotoAccessNotice';
import { PhotoButton } from '@/screens/photos/PhotoButton';
import { PhotoUploadNotice } from '@/screens/photos/PhotoUploadNotice';
import { colors, spacing } from '@/styles/tokens';
import type { ExpenseForm } from './useExpenseForm';

export function ReceiptCard({ form: { control, pickReceipt, removeReceipt, deniedSource } }: { form: ExpenseForm }) {
  const photoId = useWatch({ control, name: 'photoId' });
  const { data: photos } = useLiveQuery(listVisiblePhotos, photoId ? [photoId] : []);
  const photo = photos?.[0];

  if (photoId) {
    return (
      <Card title="Receipt" action={<IconButton icon="close" label="Remove receipt" onPress={removeReceipt} />}>
        {photo && <PhotoButton photo={photo} style={styles.photo} />}
        {photos?.length === 0 && (
          <Text variant="bodySmall" color={colors.textMuted}>
            The photo is still on the device that took it. It will appear here once that’s online.
          </Text>
        )}
        <PhotoUploadNotice photos={photos ?? []} />
      </Card>
    );
  }
  return (
    <Card title="Receipt (optional)">
      <Text variant="bodySmall" color={colors.textMuted}>
        Keep a photo with the expense. Only you can see it.
      </Text>
      {pickReceipt.isRunning && <ProgressBar label="Adding the receipt" />}
      <Row isWrapping>
        <Button
          label="Camera"
          aria-label="Camera: take a photo of the receipt"
          icon="camera-outline"
          variant="soft"
          onPress={() => pickReceipt.run('camera')}
          style={styles.button}
        />
        <Button
          label="Library"
          aria-label="Library: choose a photo of the receipt"
          icon="images-outline"
          variant="soft"
          onPress={() => pickReceipt.run('library')}
          style={styles.button}
        />
      </Row>
      <PhotoAccessNotice deniedSource={deniedSource} />
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { height: 220, maxWidth: 330 },
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
});
