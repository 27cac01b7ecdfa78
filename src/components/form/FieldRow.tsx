import { Children, isValidElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Row } from '../layout/Stack';

interface FieldRowProps {
  children: ReactNode;
  /** The width below which a field moves to its own line, at the default font scale. */
  minFieldWidth?: number;
}

/** Lays fields out side by side at equal widths, wrapping when they do not fit. */
export function FieldRow({ children, minFieldWidth = 200 }: FieldRowProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <Row gap="lg" align="flex-start" isWrapping>
      {Children.toArray(children).map((child, index) => (
        <View
          key={isValidElement(child) ? child.key : index}
          style={{ flexBasis: minFieldWidth * fontScale, flexGrow: 1, flexShrink: 1 }}
        >
          {child}
        </View>
      ))}
    </Row>
  );
}
