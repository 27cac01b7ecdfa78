import type { IconName } from '@/components/Icon';
import {
  loadAccidentLog,
  loadJournalReport,
  loadMedicineLog,
  loadRegisterReport,
  type ReportLoader,
} from '@/database/queries/reports';
import type { PresetName } from '@/domain/report/reportScope';
import type { Tone } from '@/styles/tokens';

export interface ReportKind {
  title: string;
  description: string;
  icon: IconName;
  tone: Tone;
  defaultPreset: PresetName;
  isForOneChild?: boolean;
  loadReport: ReportLoader;
}

export const REPORT_KINDS: readonly ReportKind[] = [
  {
    title: 'Register',
    description: 'Exact arrival and pick-up times, and who collected',
    icon: 'clipboard',
    tone: 'teal',
    defaultPreset: 'This month',
    loadReport: loadRegisterReport,
  },
  {
    title: 'Accident log',
    description: 'Injuries and first aid, with signatures and corrections',
    icon: 'bandage',
    tone: 'pink',
    defaultPreset: 'Past year',
    loadReport: loadAccidentLog,
  },
  {
    title: 'Medicine log',
    description: 'Every dose, under the permission that allowed it',
    icon: 'medkit',
    tone: 'lime',
    defaultPreset: 'Past year',
    loadReport: loadMedicineLog,
  },
  {
    title: 'Learning journal',
    description: 'One child’s shared observations and photos, to keep',
    icon: 'sparkles',
    tone: 'purple',
    defaultPreset: 'Past year',
    isForOneChild: true,
    loadReport: loadJournalReport,
  },
];
