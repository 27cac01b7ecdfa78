import { Children, isValidElement, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { spacing } from '@/styles/tokens';

interface GridProps {
  children: ReactNode;
  /** The minimum column width at the default font scale. */
  minColumnWidth: number;
  maxColumnCount?: number;
  gap?: keyof typeof spacing;
}

/** Equal columns, as many as fit. A child with `flexGrow: 1` fills the height of its row. */
export function Grid({ children, minColumnWidth, maxColumnCount = Infinity, gap = 'lg' }: GridProps) {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [measuredWidth, setMeasuredWidth] = useState<number>();
  const gapSize = spacing[gap];
  const fittingCount = Math.floor((measuredWidth ?? windowWidth) / (minColumnWidth * fontScale + gapSize));
  const columnCount = Math.max(1, Math.min(fittingCount, maxColumnCount));
  // Rounding down keeps the sum of a row's widths at or below 100%, so that its last cell does not wrap.
  const columnPercentage = Math.floor(10_000 / columnCount) / 100;

  return (
    <View
      // A hidden screen reports a width of 0, which must not collapse the columns.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setMeasuredWidth(layout.width)}
      style={{
        flexDirection: 'row',
        flexWrap: 'wrap',
        marginHorizontal: -gapSize / 2,
        opacity: measuredWidth === undefined ? 0 : 1,
        rowGap: gapSize,
      }}
    >
      {Children.toArray(children).map((child, index) => (
        <View
          key={isValidElement(child) ? child.key : index}
          style={{ paddingHorizontal: gapSize / 2, width: `${columnPercentage}%` }}
        >
          {child}
        </View>
      ))}
    </View>
  );
}
