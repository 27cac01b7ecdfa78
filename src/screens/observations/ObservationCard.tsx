import { StyleSheet } from 'react-native';
import { cardStyles } from '@/components/Card';
import { Column, Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { ObservationDetails } from '@/database/queries/observations';
import { formatDate } from '@/domain/time/formatDate';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayout } from '@/hooks/useLayout';
import { PhotoUploadNotice } from '@/screens/photos/PhotoUploadNotice';
import { SyncMark } from '@/screens/sync/SyncMark';
import { colors, spacing } from '@/styles/tokens';
import { AreaChips } from './AreaChips';
import { CoverPhoto } from './CoverPhoto';
import { FeedbackSummary } from './FeedbackSummary';
import { ObservationStatusChip } from './ObservationStatusChip';

/** A row of the childminder's timeline. A draft opens in the editor. */
export function ObservationCard({ details }: { details: ObservationDetails }) {
  const navigation = useAppNavigation();
  const { isPhone } = useLayout();
  const { observation, photos, acknowledgements, comments } = details;
  const { id, date, status, note, nextStep } = observation;
  const dateText = formatDate(date, 'weekdayLongMonth');

  function openObservation() {
    if (status === 'draft') {
      navigation.navigate('ObservationEditor', { observationIds: [id] });
    } else {
      navigation.navigate('Observation', { observationId: id });
    }
  }

  return (
    <Column gap="sm">
      <Touchable
        aria-label={`${status === 'draft' ? 'Draft' : 'Shared'} observation, ${dateText}. ${note}`}
        onPress={openObservation}
        style={[cardStyles.card, !isPhone && styles.wideCard]}
      >
        <Column gap="sm" style={!isPhone && styles.wideText}>
          <Row isWrapping>
            <ObservationStatusChip status={status} />
            <Text variant="caption" color={colors.textMuted}>
              {dateText}
            </Text>
            <SyncMark recordId={id} />
          </Row>
          <Text numberOfLines={4} color={note ? colors.text : colors.textMuted}>
            {note || 'No note yet'}
          </Text>
          <AreaChips areaNames={observation.areas} />
          {nextStep !== '' && (
            <Text variant="caption" color={colors.textMuted} numberOfLines={2}>
              <Text variant="captionStrong" color={colors.textMuted}>
                {'Next step: '}
              </Text>
              {nextStep}
            </Text>
          )}
          <FeedbackSummary acknowledgements={acknowledgements} commentCount={comments.length} />
        </Column>
        <CoverPhoto photos={photos} style={isPhone ? styles.phonePhoto : styles.widePhoto} />
      </Touchable>
      <PhotoUploadNotice photos={photos} />
    </Column>
  );
}

const styles = StyleSheet.create({
  wideCard: { flexDirection: 'row', gap: spacing.lg },
  wideText: { flex: 1 },
  widePhoto: { height: 150, width: 176 },
  phonePhoto: { aspectRatio: 2 },
});
