import Ionicons from '@expo/vector-icons/Ionicons';

import { colors, type Color } from '@/styles/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: Color;
}

/** A decorative glyph. The enclosing control or adjacent text carries its meaning. */
export function Icon({ name, size = 20, color = colors.text }: IconProps) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
