import type { ComponentType } from 'react';

import type { IconName } from '@/components/Icon';
import { PrivacySection } from '@/screens/account/PrivacySection';
import type { Tone } from '@/styles/tokens';

export interface SettingsSection {
  title: string;
  subtitle: string;
  icon: IconName;
  tone: Tone;
  /** The content under the section's header. */
  component: ComponentType;
  /** True if `component` scrolls by itself, as a PagedList does. */
  isList?: boolean;
}

/** Sections are displayed in key order. */
export const SETTINGS_SECTIONS = {
  privacy: {
    title: 'Your privacy',
    subtitle: 'What is stored, and who sees it',
    icon: 'shield-checkmark',
    tone: 'lime',
    component: PrivacySection,
  },
} as const;

export type SettingsSectionName = keyof typeof SETTINGS_SECTIONS;
