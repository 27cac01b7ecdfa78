import type { ReactNode } from 'react';

import type { IconName } from '@/components/Icon';
import type { RecordReader } from '@/database/RecordReader';
import type { useAppNavigation } from '@/hooks/useAppNavigation';
import type { Tone } from '@/styles/tokens';
import type { Id, LocalDate, Timestamp } from '@/types/api';

/** Most urgent first. */
export const URGENCIES = ['safety', 'today', 'overdue', 'routine'] as const;

/** One row of "Needs you". Pressing it navigates or opens a dialog. */
export interface ActionItem {
  key: string;
  title: string;
  subtitle: string;
  icon: IconName;
  tone: Tone;
  /** Defaults to 'routine'. */
  urgency?: (typeof URGENCIES)[number];
  open?: (navigation: ReturnType<typeof useAppNavigation>) => void;
  renderDialog?: (onClose: () => void) => ReactNode;
}

export interface ActionItemContext {
  today: LocalDate;
  /** The current minute. */
  now: Timestamp;
  userId: Id;
}

export type ActionItemSource = (reader: RecordReader, context: ActionItemContext) => Promise<ActionItem[]>;
