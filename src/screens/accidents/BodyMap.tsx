import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { Column, Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { FIGURE_SIZE, findNearestArea, formatBodyAreas, type BodyView } from '@/domain/accident/bodyAreas';
import { colors } from '@/styles/tokens';
import type { BodyArea } from '@/types/api';

import { BodyFigure } from './BodyFigure';

const FIGURE_WIDTH = 130;
const SCALE = FIGURE_SIZE.width / FIGURE_WIDTH;

/** The letters name the child's side that is on the viewer's left and right. */
const VIEWS: { view: BodyView; label: string; sides: [string, string] }[] = [
  { view: 'front', label: 'Front', sides: ['R', 'L'] },
  { view: 'back', label: 'Back', sides: ['L', 'R'] },
];

interface BodyMapProps {
  areas: readonly BodyArea[];
  /** Makes the figures tappable. The caller offers a list of areas too, for screen readers. */
  onToggleArea?: (area: BodyArea) => void;
}

export function BodyMap({ areas, onToggleArea }: BodyMapProps) {
  function toggleNearestArea(view: BodyView, { nativeEvent: { locationX, locationY } }: GestureResponderEvent) {
    onToggleArea?.(findNearestArea(view, { x: locationX * SCALE, y: locationY * SCALE }));
  }

  return (
    <Row
      accessible
      role="img"
      aria-label={`Body map: ${formatBodyAreas(areas) || 'nothing marked'}`}
      gap="md"
      justify="center"
    >
      {VIEWS.map(({ view, label, sides }) => (
        <Column key={view} gap="xs" style={styles.column}>
          <View
            onStartShouldSetResponder={() => onToggleArea !== undefined}
            onResponderRelease={(event) => toggleNearestArea(view, event)}
          >
            <View style={styles.figure}>
              <BodyFigure view={view} areas={areas} />
            </View>
          </View>
          <Row justify="space-around">
            <Text variant="caption" color={colors.textMuted}>
              {sides[0]}
            </Text>
            <Text variant="captionStrong">{label}</Text>
            <Text variant="caption" color={colors.textMuted}>
              {sides[1]}
            </Text>
          </Row>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  column: { width: FIGURE_WIDTH },
  // Touch locations are relative to the touched view, so the shapes must not receive touches.
  figure: { height: FIGURE_SIZE.height / SCALE, pointerEvents: 'none' },
});
