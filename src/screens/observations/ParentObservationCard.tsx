import { StyleSheet } from 'react-native';
import { cardStyles } from '@/components/Card';
import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { ObservationDetails } from '@/database/queries/observations';
import { formatRelativeDate } from '@/domain/time/formatDate';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useNow';
import { colors } from '@/styles/tokens';
import { AreaChips } from './AreaChips';
import { CoverPhoto } from './CoverPhoto';
import { FeedbackSummary } from './FeedbackSummary';

interface ParentObservationCardProps {
  details: ObservationDetails;
  /** For a list that mixes siblings. */
  isChildNamed: boolean;
}

export function ParentObservationCard({ details, isChildNamed }: ParentObservationCardProps) {
  const navigation = useAppNavigation();
  const { observation, child, photos, acknowledgements, comments } = details;
  const dateText = formatRelativeDate(observation.date, useToday());
  return (
    <Touchable
      aria-label={`Observation of ${child.firstName}, ${dateText}. ${observation.note}`}
      onPress={() => navigation.navigate('Observation', { observationId: observation.id })}
      style={[cardStyles.card, styles.card]}
    >
      <CoverPhoto photos={photos} style={styles.photo} />
      {isChildNamed && <Text variant="eyebrow">{child.firstName}</Text>}
      <Text numberOfLines={3}>{observation.note}</Text>
      <Row justify="space-between" align="flex-end" gap="md">
        <AreaChips areaNames={observation.areas} />
        <Text variant="caption" color={colors.textMuted} style={styles.date}>
          {dateText}
        </Text>
      </Row>
      <FeedbackSummary acknowledgements={acknowledgements} commentCount={comments.length} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  photo: { aspectRatio: 16 / 9 },
  date: { flexShrink: 0, paddingBottom: 3 },
});
