import { StyleSheet, View } from 'react-native';

import { tones, type Tone } from '@/styles/tokens';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone: Tone;
  size?: number;
}

export function IconTile({ icon, tone, size = 36 }: IconTileProps) {
  const { text, fill } = tones[tone];
  return (
    <View style={[styles.tile, { backgroundColor: fill, borderRadius: size / 3, height: size, width: size }]}>
      <Icon name={icon} size={size / 2} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
