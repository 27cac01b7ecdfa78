import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Grid } from '@/components/layout/Grid';
import { Column, Row } from '@/components/layout/Stack';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import type { ObservationDetails } from '@/database/queries/observations';
import { useWorkspace } from '@/hooks/useWorkspace';
import { PhotoButton } from '@/screens/photos/PhotoButton';
import { PhotoUploadNotice } from '@/screens/photos/PhotoUploadNotice';
import { SyncMark } from '@/screens/sync/SyncMark';
import { AreaChips } from './AreaChips';
import { ObservationStatusChip } from './ObservationStatusChip';

export function ObservationContent({ details: { observation, photos } }: { details: ObservationDetails }) {
  const { membership } = useWorkspace();
  const [firstPhoto, ...otherPhotos] = photos;
  return (
    <Card>
      {membership.role === 'childminder' && (
        <Row>
          <ObservationStatusChip status={observation.status} />
          <SyncMark recordId={observation.id} />
        </Row>
      )}
      {firstPhoto && (
        <Column gap="sm">
          <PhotoButton photo={firstPhoto} gallery={photos} style={styles.firstPhoto} />
          {otherPhotos.length > 0 && (
            <Grid gap="sm" minColumnWidth={96} maxColumnCount={5}>
              {otherPhotos.map((photo) => (
                <PhotoButton key={photo.id} photo={photo} gallery={photos} style={styles.otherPhoto} />
              ))}
            </Grid>
          )}
        </Column>
      )}
      <PhotoUploadNotice photos={photos} />
      <Text selectable>{observation.note}</Text>
      <AreaChips areaNames={observation.areas} />
      {observation.nextStep !== '' && (
        <Notice variant="info" icon="footsteps" title="Next step" message={observation.nextStep} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  firstPhoto: { aspectRatio: 16 / 9 },
  otherPhoto: { aspectRatio: 4 / 3 },
});
