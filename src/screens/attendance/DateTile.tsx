import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { getShortWeekdayName } from '@/domain/child/bookings';
import { getWeekday } from '@/domain/time/localDate';
import { colors, radii, sizes, spacing } from '@/styles/tokens';
import type { LocalDate } from '@/types/api';

/** The weekday and the day of the month, for a row under a month's heading. */
export function DateTile({ date }: { date: LocalDate }) {
  return (
    <View style={styles.tile}>
      <Text variant="captionStrong" color={colors.primary}>
        {getShortWeekdayName(getWeekday(date))}
      </Text>
      <Text variant="subheading">{Number(date.slice(8))}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    backgroundColor: colors.primarySoft,
    borderRadius: radii.field,
    minWidth: sizes.touchTarget,
    padding: spacing.xs,
  },
});
