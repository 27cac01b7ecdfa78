import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/styles/tokens';

export function Divider() {
  return <View style={styles.divider} />;
}

/** Renders a Divider between consecutive children. */
export function DividedList({ children }: { children: ReactNode }) {
  return (
    <View>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  divider: { backgroundColor: colors.border, height: 1 },
});
