import type { IconName } from '@/components/Icon';

type FilledName<Name> = Name extends `${infer Filled extends IconName}-outline` ? Filled : never;

/** An icon that also has an outline variant. */
export type TabIconName = FilledName<IconName>;

export interface TabDefinition {
  icon: TabIconName;
  /** The first screen of the tab's stack. It takes no parameters. */
  component: () => unknown;
  /** A hook that returns the count on the tab's badge. */
  useBadgeCount?: () => number;
  /** Moves the tab under "More" when the bottom bar cannot hold every tab. */
  isSecondary?: boolean;
  /** Pins the tab to the bottom of the rail. */
  isPinnedToEnd?: boolean;
}

/** Maps a tab's route name, which is also its label, to its definition. Tabs are displayed in key order. */
export type TabRegistry = Record<string, TabDefinition>;

/** A tab with its current state, as the rail and the bottom bar display it. */
export interface TabItem extends Omit<TabDefinition, 'component'> {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}
