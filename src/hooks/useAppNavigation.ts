import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';

/** Declared in navigation/routes.ts. A stack's parameter list must be a type alias, not an interface. */
type AppParamList = { [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name] };

/** Returns the navigation of the enclosing stack. `navigate` also accepts the name of a tab. */
export function useAppNavigation() {
  return useNavigation<StackNavigationProp<AppParamList>>();
}
