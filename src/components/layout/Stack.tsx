import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/styles/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
}

export function Column({ gap = 'lg', align, justify, style, ...viewProps }: StackProps) {
  return <View style={[{ alignItems: align, gap: spacing[gap], justifyContent: justify }, style]} {...viewProps} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  isWrapping = false,
  style,
  ...stackProps
}: StackProps & { isWrapping?: boolean }) {
  const rowStyle: ViewStyle = { flexDirection: 'row', flexWrap: isWrapping ? 'wrap' : 'nowrap' };
  return <Column gap={gap} align={align} style={[rowStyle, style]} {...stackProps} />;
}
