import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { listAreaObservations } from '@/database/queries/progressChecks';
import { formatDate } from '@/domain/time/formatDate';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { colors, radii, spacing } from '@/styles/tokens';
import type { Id } from '@/types/api';

/** The latest observations of one area, to write from. Renders nothing if there are none. */
export function AreaObservations({ childId, areaName }: { childId: Id; areaName: string }) {
  const { data: observations = [] } = useLiveQuery(listAreaObservations, childId, areaName);
  if (observations.length === 0) {
    return null;
  }
  return (
    <View style={styles.panel}>
      <Text variant="eyebrow">From your observations</Text>
      {observations.map(({ id, date, note }) => (
        <Text key={id} variant="bodySmall" color={colors.textMuted} numberOfLines={3}>
          <Text variant="label">{formatDate(date, 'dayMonth')}</Text> {note}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: colors.surfaceTint, borderRadius: radii.field, gap: spacing.sm, padding: spacing.md },
});
