import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { BODY_AREAS, FIGURE_SIZE, type BodyView } from '@/domain/accident/bodyAreas';
import { colors, type Color } from '@/styles/tokens';
import type { BodyArea } from '@/types/api';

const OUTLINE_WIDTH = 4;
const MIRROR = `translate(${FIGURE_SIZE.width} 0) scale(-1 1)`;

/** Drawing it twice, with and without extraWidth, outlines the union of its shapes. */
function Silhouette({ color, extraWidth }: { color: Color; extraWidth: number }) {
  const half = (
    <>
      <Circle cx={40} cy={42} r={6} />
      <Path d="M50 88Q38 92 29 120L19 152" fill="none" strokeWidth={16 + extraWidth} />
      <Ellipse cx={16} cy={164} rx={9} ry={11} />
      <Path d="M57 152L54 205" fill="none" strokeWidth={23 + extraWidth} />
      <Path d="M54 205L54 252" fill="none" strokeWidth={18 + extraWidth} />
      <Ellipse cx={49} cy={263} rx={14} ry={8} />
    </>
  );
  return (
    <G fill={color} stroke={color} strokeWidth={extraWidth} strokeLinecap="round" strokeLinejoin="round">
      <Circle cx={70} cy={39} r={30} />
      <Rect x={61} y={62} width={18} height={20} />
      <Rect x={45} y={78} width={50} height={86} rx={16} />
      {half}
      <G transform={MIRROR}>{half}</G>
    </G>
  );
}

const FEATURE_PATHS: Record<BodyView, string> = {
  front: 'M59 35v2M81 35v2M68 44q2 2 4 0M62 53q8 7 16 0M70 134v1M50 205q4 3 8 0M82 205q4 3 8 0M47 146q23 8 46 0',
  back: 'M70 30q7 1 5 7t-9 3q-7-6 0-13t17 1M58 96q3 8-2 13M82 96q-3 8 2 13M70 112v22M47 146q23 8 46 0',
};

export function BodyFigure({ view, areas }: { view: BodyView; areas: readonly BodyArea[] }) {
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${FIGURE_SIZE.width} ${FIGURE_SIZE.height}`}>
      <Silhouette color={colors.accent} extraWidth={OUTLINE_WIDTH} />
      <Silhouette color={colors.primarySoft} extraWidth={0} />
      <Path d={FEATURE_PATHS[view]} fill="none" stroke={colors.accent} strokeWidth={2.5} strokeLinecap="round" />
      {areas.map((area) => {
        const point = BODY_AREAS[area];
        return (
          point.view === view && (
            <G key={area}>
              <Circle cx={point.x} cy={point.y} r={12} fill={colors.danger} opacity={0.2} />
              <Circle cx={point.x} cy={point.y} r={6} fill={colors.danger} stroke={colors.surface} strokeWidth={2} />
            </G>
          )
        );
      })}
    </Svg>
  );
}
