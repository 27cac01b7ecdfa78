import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StackActions } from '@react-navigation/native';

import type { ScreenRegistry } from './routes';
import { ScreenStack } from './ScreenStack';
import type { TabRegistry } from './tabs';
import { TabShell } from './TabShell';

const Tabs = createBottomTabNavigator();

interface TabNavigatorProps {
  tabs: TabRegistry;
  screens: ScreenRegistry;
}

/** Gives each of `tabs` its own stack, which holds the tab's first screen and all of `screens`. */
export function TabNavigator({ tabs, screens }: TabNavigatorProps) {
  const tabEntries = Object.entries(tabs);
  return (
    <Tabs.Navigator
      screenOptions={{ freezeOnBlur: true, headerShown: false }}
      // TabShell draws the bar, so that it can also place the sync banner beside the rail.
      tabBar={() => null}
      layout={({ state, navigation, children }) => {
        const stackState = state.routes[state.index]?.state;
        const hasPushedScreen = (stackState?.index ?? 0) > 0;

        function selectTab(name: string, index: number) {
          if (index !== state.index) {
            navigation.navigate(name);
          } else if (hasPushedScreen) {
            navigation.dispatch({ ...StackActions.popToTop(), target: stackState?.key });
          }
        }

        const items = tabEntries.map(([name, tab], index) => ({
          ...tab,
          label: name,
          isSelected: index === state.index,
          onPress: () => selectTab(name, index),
        }));
        return (
          <TabShell items={items} hasPushedScreen={hasPushedScreen}>
            {children}
          </TabShell>
        );
      }}
    >
      {tabEntries.map(([name, tab]) => (
        <Tabs.Screen key={name} name={name}>
          {() => <ScreenStack screens={{ [`${name}Root`]: tab.component, ...screens }} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
