import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import { colors, sizes, spacing } from '@/styles/tokens';

import { useHeldTwoPanes } from './useHeldTwoPanes';

const ListPaneContext = createContext(false);

/** Returns the background and the horizontal padding of the pane that contains the caller. */
export function usePane() {
  const isListPane = useContext(ListPaneContext);
  const { isPhone } = useLayout();
  return {
    backgroundColor: isListPane ? colors.surface : colors.background,
    gutter: isListPane || isPhone ? spacing.lg : spacing.xl,
  };
}

interface SplitViewProps {
  list: ReactNode;
  /** Rendered only with two panes. With one pane, the caller pushes a screen when a row is pressed. */
  detail: ReactNode;
}

export function SplitView({ list, detail }: SplitViewProps) {
  const { hasTwoPanes } = useLayout();
  const isDetailMounted = useHeldTwoPanes() || hasTwoPanes;

  return (
    <View style={styles.container}>
      <View style={hasTwoPanes ? styles.listPane : styles.fill}>
        <ListPaneContext value={hasTwoPanes}>{list}</ListPaneContext>
      </View>
      {isDetailMounted && <View style={hasTwoPanes ? styles.fill : styles.hidden}>{detail}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: 'row' },
  listPane: { borderRightColor: colors.border, borderRightWidth: 1, width: sizes.listPane },
  fill: { flex: 1 },
  hidden: { display: 'none' },
});
