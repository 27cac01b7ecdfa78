import type { AUTH_SCREENS, ONBOARDING_SCREENS } from './authScreens';
import type { CHILDMINDER_SCREENS, CHILDMINDER_TABS } from './childminderScreens';
import type { PARENT_SCREENS, PARENT_TABS } from './parentScreens';

/** The props of a screen that takes route parameters. The navigator's types are inferred from them. */
export interface ScreenProps<Params> {
  route: { params: Params };
}

/** Maps a route name to a screen that takes no props or ScreenProps. */
export type ScreenRegistry = Record<string, (props: never) => unknown>;

type ParamListOf<Registry extends ScreenRegistry> = {
  [Name in keyof Registry]: Parameters<Registry[Name]> extends [ScreenProps<infer Params>] ? Params : undefined;
};

type AllScreens = typeof AUTH_SCREENS & typeof ONBOARDING_SCREENS & typeof CHILDMINDER_SCREENS & typeof PARENT_SCREENS;
type TabName = keyof typeof CHILDMINDER_TABS | keyof typeof PARENT_TABS;

type AppParamList = ParamListOf<AllScreens> & Record<TabName, undefined>;

// React Navigation's global type lets a hook use the routes without importing the screens.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- the library declares it as a namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- only an interface can be merged
    interface RootParamList extends AppParamList {}
  }
}
