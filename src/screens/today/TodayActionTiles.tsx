import { memo, type ComponentProps } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ActionTile } from '@/components/ActionTile';
import { usePane } from '@/components/layout/SplitView';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useNow';
import { useDiaryTiles } from '@/screens/diary/useDiaryTiles';
import { spacing } from '@/styles/tokens';

/** The row of shortcuts. It scrolls where it does not fit, so that the register stays in view. */
export const TodayActionTiles = memo(function TodayActionTiles() {
  const navigation = useAppNavigation();
  const { gutter } = usePane();
  const diary = useDiaryTiles(useToday());
  const tiles: ComponentProps<typeof ActionTile>[] = [
    ...diary.tiles,
    {
      label: 'Observation',
      icon: 'sparkles',
      color: 'pink',
      onPress: () => navigation.navigate('ObservationEditor', {}),
    },
    { label: 'Accident', icon: 'bandage', color: 'orange', onPress: () => navigation.navigate('AccidentForm', {}) },
    { label: 'Medicine', icon: 'medkit', color: 'lime', onPress: () => navigation.navigate('Medicines') },
  ];

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      // Scrolled tiles leave at the edge of the pane instead of at its padding.
      style={[styles.row, { marginHorizontal: -gutter }]}
      contentContainerStyle={[styles.content, { paddingHorizontal: gutter }]}
    >
      {tiles.map((tile) => (
        <View key={tile.label} style={styles.tile}>
          <ActionTile {...tile} />
        </View>
      ))}
      {diary.dialog}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1, gap: spacing.sm + 2 },
  tile: { flexGrow: 1, minWidth: 104 },
});
