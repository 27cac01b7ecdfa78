import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { colors, MOTION_DURATION_MILLISECONDS, type Color } from '@/styles/tokens';

import { Text } from './Text';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const STROKE_WIDTH = 11;

interface ProgressRingProps {
  /** From 0 to 1; a larger value fills the ring. */
  progress: number;
  /** Displayed in the centre. */
  text: string;
  /** The accessibility label. */
  label: string;
  color?: Color;
  size?: number;
}

export function ProgressRing({ progress, text, label, color = colors.accent, size = 90 }: ProgressRingProps) {
  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const targetOffset = circumference * (1 - Math.min(progress, 1));
  const dashOffset = useSharedValue(targetOffset);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: dashOffset.get() }));

  useEffect(() => {
    dashOffset.set(withTiming(targetOffset, { duration: MOTION_DURATION_MILLISECONDS }));
  }, [dashOffset, targetOffset]);

  const circleProps = { cx: center, cy: center, r: radius, fill: 'none', strokeWidth: STROKE_WIDTH };
  return (
    <View accessible role="img" aria-label={label} style={[styles.ring, { height: size, width: size }]}>
      <View style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors.primarySoft} />
          {progress > 0 && (
            <AnimatedCircle
              {...circleProps}
              animatedProps={animatedProps}
              stroke={color}
              strokeDasharray={circumference}
              strokeLinecap="round"
            />
          )}
        </Svg>
      </View>
      <Text variant={text.length > 3 ? 'subheading' : 'heading'} maxFontSizeMultiplier={1}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
