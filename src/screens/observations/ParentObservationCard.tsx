import { StyleSheet } from 'react-native';
import { cardStyles } from '@/components/Card';
import { Column } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { ObservationDetails } from '@/database/queries/observations';
import { formatRelativeDate } from '@/domain/time/formatDate';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useNow';
import { spacing } from '@/styles/tokens';
import { AreaChips } from './AreaChips';
import { CoverPhoto } from './CoverPhoto';
import { FeedbackSummary } from './FeedbackSummary';

interface ParentObservationCardProps {
  details: ObservationDetails;
  /** For a list that mixes siblings. */
  isChildNamed: boolean;
  /** Puts the photo beside the text instead of above it. */
  isWide?: boolean;
}

export function ParentObservationCard({ details, isChildNamed, isWide = false }: ParentObservationCardProps) {
  const navigation = useAppNavigation();
  const { observation, child, photos, acknowledgements, comments } = details;
  const dateText = formatRelativeDate(observation.date, useToday());
  return (
    <Touchable
      aria-label={`Observation of ${child.firstName}, ${dateText}. ${observation.note}`}
      onPress={() => navigation.navigate('Observation', { observationId: observation.id })}
      style={[cardStyles.card, styles.card, isWide && styles.wideCard]}
    >
      <CoverPhoto photos={photos} style={[styles.photo, isWide && styles.widePhoto]} />
      <Column gap="sm" style={isWide && styles.wideText}>
        <Text variant="eyebrow">{isChildNamed ? `${child.firstName} · ${dateText}` : dateText}</Text>
        <Text numberOfLines={photos.length > 0 ? 3 : 8}>{observation.note}</Text>
        <AreaChips areaNames={observation.areas} />
        <FeedbackSummary acknowledgements={acknowledgements} commentCount={comments.length} />
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  photo: { aspectRatio: 16 / 9 },
  wideCard: { alignItems: 'flex-start', flexDirection: 'row', gap: spacing.xl },
  widePhoto: { aspectRatio: 3 / 2, maxWidth: 280, width: '38%' },
  wideText: { flex: 1 },
});
