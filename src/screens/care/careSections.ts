import type { ComponentType } from 'react';

import { DiarySection } from '@/screens/diary/DiarySection';
import { MedicinesSection } from '@/screens/medicines/MedicinesSection';
import { ProgressCheckSection } from '@/screens/progressCheck/ProgressCheckSection';
import type { Child } from '@/types/api';

import { RecentEventsSection } from './RecentEventsSection';

/** The sections of a child's Care tab, from the top. Each loads its own records and does not scroll. */
export const CARE_SECTIONS: readonly ComponentType<{ child: Child }>[] = [
  DiarySection,
  MedicinesSection,
  RecentEventsSection,
  ProgressCheckSection,
];
