import { StyleSheet, View, type DimensionValue } from 'react-native';

import { colors, radii, spacing } from '@/styles/tokens';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

export function Skeleton({ height, width = '100%', radius = radii.card }: SkeletonProps) {
  return <View style={{ backgroundColor: colors.border, borderRadius: radius, height, width }} />;
}

/** The loading state of a list of ListRow. */
export function SkeletonList({ rowCount = 4 }: { rowCount?: number }) {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton height={48} width={48} radius={radii.tile} />
          <View style={styles.lines}>
            <Skeleton height={14} width="55%" />
            <Skeleton height={10} width="35%" />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xl, paddingVertical: spacing.md },
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
