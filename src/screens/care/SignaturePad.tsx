import { useRef, useState, type Dispatch, type SetStateAction } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import { Button } from '@/components/Button';
import { FieldError } from '@/components/form/FieldFrame';
import { Column } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { addPoint, DRAWING_SIZE } from '@/domain/care/drawing';
import { colors, radii, spacing } from '@/styles/tokens';

const { width: WIDTH, height: HEIGHT } = DRAWING_SIZE;
const BASELINE = { inset: 36, y: 186 };

export function SignatureDrawing({ drawing, hasBaseline = false }: { drawing: string; hasBaseline?: boolean }) {
  return (
    <View style={styles.drawing}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {hasBaseline && (
          <Line
            x1={BASELINE.inset}
            x2={WIDTH - BASELINE.inset}
            y1={BASELINE.y}
            y2={BASELINE.y}
            stroke={colors.header}
            strokeWidth={2}
            strokeDasharray="8 8"
          />
        )}
        {drawing !== '' && (
          <Path
            d={drawing}
            fill="none"
            stroke={colors.text}
            strokeWidth={4}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
      </Svg>
    </View>
  );
}

interface Stroke {
  touchId: GestureResponderEvent['nativeEvent']['identifier'];
  padLeft: number;
  padTop: number;
}

interface SignaturePadProps {
  drawing: string;
  onChange: Dispatch<SetStateAction<string>>;
  errorMessage: string | undefined;
}

/** Keep it outside a ScrollView, which would take over vertical strokes. */
export function SignaturePad({ drawing, onChange, errorMessage }: SignaturePadProps) {
  const [padWidth, setPadWidth] = useState(WIDTH);
  const strokeRef = useRef<Stroke>(null);

  function drawPoint(command: 'M' | 'L', { nativeEvent: { identifier, pageX, pageY } }: GestureResponderEvent) {
    const stroke = strokeRef.current;
    // The responder also receives the moves of other touches, such as a thumb that holds the tablet.
    if (stroke && stroke.touchId === identifier) {
      const scale = WIDTH / padWidth;
      onChange((current) =>
        addPoint(current, command, (pageX - stroke.padLeft) * scale, (pageY - stroke.padTop) * scale),
      );
    }
  }

  // On Android, the location of a move is relative to whichever view is under the finger, so only the first is used.
  function startStroke(event: GestureResponderEvent) {
    const { identifier, locationX, locationY, pageX, pageY } = event.nativeEvent;
    strokeRef.current = { touchId: identifier, padLeft: pageX - locationX, padTop: pageY - locationY };
    drawPoint('M', event);
  }

  return (
    <Column gap="sm">
      <View style={[styles.frame, errorMessage !== undefined && styles.invalidFrame]}>
        <View
          accessible
          role="img"
          aria-label="Signature box"
          accessibilityHint="Draw with a finger. A parent can also confirm in their own app."
          onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setPadWidth(nativeEvent.layout.width)}
          onStartShouldSetResponder={() => true}
          onResponderTerminationRequest={() => false}
          onResponderGrant={startStroke}
          onResponderMove={(event) => drawPoint('L', event)}
        >
          <SignatureDrawing drawing={drawing} hasBaseline />
          <View style={styles.hint}>
            <Text variant="caption" color={colors.textMuted} align="center" selectable={false}>
              Sign with your finger
            </Text>
          </View>
        </View>
        {drawing !== '' && <Button label="Clear" variant="text" onPress={() => onChange('')} style={styles.clear} />}
      </View>
      <FieldError message={errorMessage} />
    </Column>
  );
}

const styles = StyleSheet.create({
  // Touch locations are relative to the touched view, so the pad's children must not receive touches.
  drawing: { aspectRatio: WIDTH / HEIGHT, pointerEvents: 'none', width: '100%' },
  hint: { bottom: spacing.sm, left: 0, pointerEvents: 'none', position: 'absolute', right: 0 },
  frame: {
    backgroundColor: colors.surfaceTint,
    borderColor: colors.inputBorder,
    borderRadius: radii.tile,
    borderWidth: 1,
  },
  invalidFrame: { borderColor: colors.danger },
  clear: { position: 'absolute', right: 0, top: 0 },
});
