import { DEVELOPMENT_AREAS } from '@/domain/observation/developmentAreas';
import { avatarColors, tileColors, type Color, type Tone } from '@/styles/tokens';

interface AreaColors {
  tone: Tone;
  barColor: Color;
}

const DEFAULT_COLORS: AreaColors = { tone: 'grey', barColor: avatarColors[3] };

/** In the order of a nation's areas. Red is left out, because it marks allergies and failures. */
const PALETTE: readonly AreaColors[] = [
  { tone: 'teal', barColor: tileColors.teal },
  { tone: 'lime', barColor: tileColors.lime },
  { tone: 'pink', barColor: tileColors.pink },
  { tone: 'yellow', barColor: tileColors.orange },
  { tone: 'purple', barColor: tileColors.purple },
  { tone: 'yellow', barColor: tileColors.yellow },
  { tone: 'pink', barColor: tileColors.pink },
  { tone: 'teal', barColor: tileColors.teal },
];

export function getAreaColors(areaName: string): AreaColors {
  const areaIndex = Object.values(DEVELOPMENT_AREAS)
    .map((areas) => areas.findIndex((area) => area.name === areaName))
    .find((index) => index >= 0);
  return PALETTE[areaIndex ?? -1] ?? DEFAULT_COLORS;
}
