import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { colors, illustrationColors, type Color } from '@/styles/tokens';

function Boot({ color, trimColor }: { color: Color; trimColor: Color }) {
  return (
    <>
      <Path d="M8 12h30v38c0 5 4 7 10 9 9 3 14 8 14 17v4H8z" fill={color} />
      <Rect x={5} y={6} width={36} height={11} rx={5.5} fill={trimColor} />
      <Rect x={6} y={78} width={58} height={9} rx={4.5} fill={trimColor} />
    </>
  );
}

function BootPair() {
  return (
    <>
      <G transform="translate(34 0)">
        <Boot color={illustrationColors.backBoot} trimColor={illustrationColors.backTrim} />
      </G>
      <Boot color={illustrationColors.frontBoot} trimColor={illustrationColors.frontTrim} />
      <Circle cx={17} cy={36} r={2.6} fill={colors.text} />
      <Circle cx={29} cy={36} r={2.6} fill={colors.text} />
      <Path d="M17 44q6 6 12 0" stroke={colors.text} strokeWidth={2.6} strokeLinecap="round" fill="none" />
    </>
  );
}

export function Logo({ width }: { width: number }) {
  return (
    <View aria-hidden>
      <Svg width={width} height={width * 0.94} viewBox="0 0 100 94">
        <BootPair />
      </Svg>
    </View>
  );
}

/** The logo in a puddle, for empty states and sign-in. */
export function Illustration({ width }: { width: number }) {
  return (
    <View aria-hidden>
      <Svg width={width} height={width * 0.8} viewBox="0 0 300 240">
        <Path
          d="M0 108C2 48 68 2 146 2c84 0 154 52 154 122 0 40-18 72-46 90H56C22 190 0 150 0 108z"
          fill={colors.primarySoft}
        />
        <Circle cx={255} cy={49} r={25} fill={colors.profileHeader} />
        <Circle cx={22} cy={69} r={10} fill={illustrationColors.pinkDot} />
        <Circle cx={287} cy={180} r={7.5} fill={illustrationColors.limeDot} />
        <Ellipse cx={146} cy={218} rx={121} ry={19} fill={colors.accent} />
        <G transform="translate(59 51) scale(1.74)">
          <BootPair />
        </G>
      </Svg>
    </View>
  );
}
