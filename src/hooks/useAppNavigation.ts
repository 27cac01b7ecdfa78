import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';

import type { AppParamList } from '@/navigation/routes';

/** Returns the navigation of the enclosing stack. `navigate` also accepts the name of a tab. */
export function useAppNavigation() {
  return useNavigation<StackNavigationProp<AppParamList>>();
}
