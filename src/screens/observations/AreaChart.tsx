import { StyleSheet, View } from 'react-native';
import { Grid } from '@/components/layout/Grid';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { AreaCount } from '@/domain/observation/developmentAreas';
import { formatCount } from '@/domain/text/formatText';
import { colors, radii, sizes, spacing } from '@/styles/tokens';
import { getAreaColors } from './areaColors';

const CHARACTER_WIDTH = 7;
const COLUMN_PADDING = 22;

interface AreaChartProps {
  areaCounts: AreaCount[];
  selectedAreaName: string | undefined;
  /** Called with undefined when the selected area is pressed again. */
  onSelect: (areaName: string | undefined) => void;
}

/** One bar for each area, which is also the button that filters by it. */
export function AreaChart({ areaCounts, selectedAreaName, onSelect }: AreaChartProps) {
  const maxCount = Math.max(1, ...areaCounts.map((area) => area.observationCount));
  const maxNameLength = Math.max(...areaCounts.map((area) => area.shortName.length));
  return (
    <Grid gap="xs" minColumnWidth={maxNameLength * CHARACTER_WIDTH + COLUMN_PADDING} maxColumnCount={areaCounts.length}>
      {areaCounts.map(({ name, shortName, observationCount }) => {
        const isSelected = name === selectedAreaName;
        const width = `${(observationCount / maxCount) * 100}%` as const;
        return (
          <Touchable
            key={name}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={`Only show ${name}, ${formatCount(observationCount, 'recent observation')}`}
            onPress={() => onSelect(isSelected ? undefined : name)}
            style={[styles.area, isSelected && styles.selectedArea]}
          >
            <Text variant="captionStrong" color={colors.textMuted} numberOfLines={1}>
              {shortName}
            </Text>
            <View style={styles.measure}>
              <Text variant="label">{observationCount}</Text>
              <View style={styles.track}>
                <View style={[styles.bar, { backgroundColor: getAreaColors(name).barColor, width }]} />
              </View>
            </View>
          </Touchable>
        );
      })}
    </Grid>
  );
}

const styles = StyleSheet.create({
  area: {
    borderColor: colors.transparent,
    borderRadius: radii.field,
    borderWidth: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: 6,
    paddingVertical: spacing.xs,
  },
  selectedArea: { backgroundColor: colors.primarySoft, borderColor: colors.accent },
  measure: { alignItems: 'center', flexDirection: 'row', gap: 6 },
  track: { backgroundColor: colors.border, borderRadius: radii.pill, flex: 1 },
  bar: { borderRadius: radii.pill, height: spacing.sm },
});
