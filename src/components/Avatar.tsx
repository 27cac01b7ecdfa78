import { StyleSheet, View } from 'react-native';

import { avatarColors, type Color } from '@/styles/tokens';

import { Text } from './Text';

interface AvatarProps {
  /** The record id, which selects the fill colour. */
  id: string;
  name: string;
  size?: number;
  /** Overrides the fill, for use on a coloured header. */
  color?: Color;
}

export function getAvatarColor(id: string): Color {
  const characterSum = [...id].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return avatarColors[characterSum % avatarColors.length] ?? avatarColors[0];
}

function getInitials(name: string): string {
  const firstCharacters = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0] ?? '');
  const initials = firstCharacters.filter((_, index) => index === 0 || index === firstCharacters.length - 1);
  return initials.join('').toUpperCase();
}

export function Avatar({ id, name, size = 48, color = getAvatarColor(id) }: AvatarProps) {
  return (
    <View
      aria-hidden
      style={[styles.avatar, { backgroundColor: color, borderRadius: size * 0.34, height: size, width: size }]}
    >
      <Text variant="label" maxFontSizeMultiplier={1} style={{ fontSize: size * 0.35, lineHeight: size * 0.5 }}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center' },
});
