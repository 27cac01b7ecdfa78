import { avatarColors, colors, tileColors, tones, type Color } from './tokens';

const WCAG_AA_CONTRAST_RATIO = 4.5;
const CHANNEL_WEIGHTS = [0.2126, 0.7152, 0.0722];

function getRelativeLuminance(color: Color): number {
  return CHANNEL_WEIGHTS.reduce((luminance, weight, index) => {
    const channel = Number.parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return luminance + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function getContrastRatio(first: Color, second: Color): number {
  const luminances = [getRelativeLuminance(first), getRelativeLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_FILLS = [...Object.values(tileColors), ...avatarColors, colors.header, colors.profileHeader];

test.each<{ text: Color; fill: Color }>([
  ...Object.values(tones),
  ...TEXT_FILLS.map((fill) => ({ text: colors.text, fill })),
  ...[colors.primary, colors.danger, colors.badge].map((fill) => ({ text: colors.textInverse, fill })),
  { text: colors.textMuted, fill: colors.border },
  { text: colors.primary, fill: colors.background },
])('text $text on fill $fill meets WCAG AA', ({ text, fill }) => {
  expect(getContrastRatio(text, fill)).toBeGreaterThanOrEqual(WCAG_AA_CONTRAST_RATIO);
});
