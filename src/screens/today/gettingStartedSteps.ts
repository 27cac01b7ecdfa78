import { getSetting } from '@/database/queries/setting';
import type { RecordReader } from '@/database/RecordReader';

import type { ActionItem } from './actionItem';

interface GettingStartedStep extends Omit<ActionItem, 'key' | 'renderDialog'> {
  /** An optional step does not keep the card on screen once the register is in use. */
  isOptional?: boolean;
  isDone: (reader: RecordReader) => Promise<boolean>;
}

/** The steps after setting setup, in order. */
export const GETTING_STARTED_STEPS: readonly GettingStartedStep[] = [
  {
    title: 'Add a child',
    subtitle: 'About two minutes',
    icon: 'person-add',
    tone: 'teal',
    isDone: async (reader) => (await reader.count('child')) > 0,
    open: (navigation) => navigation.navigate('ChildForm', {}),
  },
  {
    title: 'Invite their parents',
    subtitle: 'If you’d like them to have the app',
    isOptional: true,
    icon: 'mail',
    tone: 'purple',
    isDone: async (reader) => (await reader.count('guardian', { where: `data ->> 'inviteStatus' <> 'none'` })) > 0,
    open: (navigation) => navigation.navigate('SettingsSection', { section: 'invitations' }),
  },
  {
    title: 'Add your bank details',
    subtitle: 'Shown on each invoice',
    icon: 'card',
    tone: 'yellow',
    isDone: async (reader) => (await getSetting(reader)).bankAccountNumber !== '',
    open: (navigation) => navigation.navigate('SettingsSection', { section: 'payments' }),
  },
];
