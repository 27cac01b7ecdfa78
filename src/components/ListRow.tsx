import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing, type Color } from '@/styles/tokens';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  titleColor?: Color;
  /** Truncates the subtitle, for previews of long text. */
  subtitleLineCount?: number;
  leading?: ReactNode;
  /** Chips or a Badge, rendered before the chevron. */
  badges?: ReactNode;
  /** Replaces the chevron. Holds no control when `onPress` is set, because controls do not nest. */
  trailing?: ReactNode;
  /** A control beside the pressable area, such as an IconButton. */
  action?: ReactNode;
  onPress?: () => void;
  /** When defined, the row has the padding and highlight of a SplitView list. */
  isSelected?: boolean;
  /** Defaults to the title and subtitle. */
  'aria-label'?: string;
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, titleColor, subtitleLineCount, leading, badges, trailing, action, onPress, isSelected } =
    props;
  const isSelectable = isSelected !== undefined;
  const hasChevron = onPress !== undefined && !isSelectable && trailing === undefined && action === undefined;
  const rowStyle = [styles.row, isSelectable && styles.selectable, isSelected && styles.selected];
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Text variant="label" color={titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color={colors.textMuted} numberOfLines={subtitleLineCount}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {badges ? <View style={styles.badges}>{badges}</View> : null}
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color={colors.textMuted} />}
    </>
  );

  return (
    <View style={styles.container}>
      {onPress ? (
        <Touchable
          aria-label={props['aria-label'] ?? (subtitle ? `${title}, ${subtitle}` : title)}
          onPress={onPress}
          style={rowStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={rowStyle}>{content}</View>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  row: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.md - 1,
  },
  selectable: { borderRadius: radii.tile, paddingHorizontal: spacing.md },
  selected: { backgroundColor: colors.primarySoft },
  text: { flex: 1 },
  badges: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm, maxWidth: '45%' },
});
