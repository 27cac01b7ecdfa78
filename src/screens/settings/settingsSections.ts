import type { ComponentType } from 'react';

import type { IconName } from '@/components/Icon';
import { AccountSection } from '@/screens/account/AccountSection';
import { PrivacySection } from '@/screens/account/PrivacySection';
import { InvitationsSection } from '@/screens/invitations/InvitationsSection';
import { RatiosSection } from '@/screens/ratios/RatiosSection';
import { RenewalsSection } from '@/screens/renewals/RenewalsSection';
import type { Tone } from '@/styles/tokens';

import { AuditLogSection } from './AuditLogSection';
import { DetailsSection } from './DetailsSection';
import { ExportSection } from './ExportSection';
import { PaymentsSection } from './PaymentsSection';
import { RatesSection } from './RatesSection';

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

export const SETTINGS_SECTIONS = {
  details: {
    title: 'Your setting',
    subtitle: 'Name, capacity and address',
    icon: 'home',
    tone: 'teal',
    component: DetailsSection,
  },
  invitations: {
    title: 'Parents and carers',
    subtitle: 'Invitations and access',
    icon: 'people',
    tone: 'lime',
    component: InvitationsSection,
  },
  ratios: {
    title: 'Ratios',
    subtitle: 'Limits and your own children',
    icon: 'shield-half',
    tone: 'pink',
    component: RatiosSection,
  },
  renewals: {
    title: 'Renewal dates',
    subtitle: 'First aid, insurance and more',
    icon: 'hourglass',
    tone: 'yellow',
    component: RenewalsSection,
  },
  rates: {
    title: 'Rates and terms',
    subtitle: 'Hourly rate and late fee',
    icon: 'pricetag',
    tone: 'yellow',
    component: RatesSection,
  },
  payments: {
    title: 'Getting paid',
    subtitle: 'Bank, card and reminders',
    icon: 'card',
    tone: 'purple',
    component: PaymentsSection,
  },
  auditLog: {
    title: 'Audit log',
    subtitle: 'Overrides and corrections',
    icon: 'time',
    tone: 'pink',
    component: AuditLogSection,
    isList: true,
  },
  export: {
    title: 'Export',
    subtitle: 'A copy of all your records',
    icon: 'archive',
    tone: 'teal',
    component: ExportSection,
  },
  privacy: {
    title: 'Your privacy',
    subtitle: 'What’s stored, and who sees it',
    icon: 'shield-checkmark',
    tone: 'lime',
    component: PrivacySection,
  },
  account: {
    title: 'Account',
    subtitle: 'Password and signing out',
    icon: 'person',
    tone: 'grey',
    component: AccountSection,
  },
} as const;

export type SettingsSectionName = keyof typeof SETTINGS_SECTIONS;

/** The rows of Settings, in display order. */
export const SETTINGS_GROUPS: { title: string; sections: SettingsSectionName[] }[] = [
  { title: 'Childminding', sections: ['details', 'invitations', 'ratios', 'renewals'] },
  { title: 'Money', sections: ['rates', 'payments'] },
  { title: 'Records and account', sections: ['auditLog', 'export', 'privacy', 'account'] },
];
