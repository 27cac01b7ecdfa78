import { createStackNavigator } from '@react-navigation/stack';
import type { ComponentType } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ErrorBoundary } from '@/components/ErrorBoundary';

import type { ScreenRegistry } from './routes';

const Stack = createStackNavigator();

/** A stack of `screens` whose initial route defaults to the first entry. Screens render their own headers. */
export function ScreenStack({ screens, initialRouteName }: { screens: ScreenRegistry; initialRouteName?: string }) {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator
      initialRouteName={initialRouteName}
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
      screenOptions={{ animation: isMotionReduced ? 'none' : undefined, cardStyle: styles.card, headerShown: false }}
    >
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
