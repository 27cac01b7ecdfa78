import { useState, type ComponentProps } from 'react';

import type { ActionTile } from '@/components/ActionTile';
import { KIND_LABELS } from '@/domain/diary/diaryLabels';
import type { DiaryKind, Id, LocalDate } from '@/types/api';

import { DiaryDialog } from './DiaryDialog';
import { DIARY_ICONS } from './diaryIcons';

const TILE_COLORS = [
  ['meal', 'yellow'],
  ['nap', 'purple'],
  ['nappy', 'teal'],
] as const;

/** Returns the Meal, Nap and Nappy tiles, and the dialog that one of them has opened. */
export function useDiaryTiles(date: LocalDate, childId?: Id) {
  const [openKind, setOpenKind] = useState<DiaryKind>();
  const tiles = TILE_COLORS.map(([kind, color]): ComponentProps<typeof ActionTile> => ({
    label: KIND_LABELS[kind],
    icon: DIARY_ICONS[kind].icon,
    color,
    onPress: () => setOpenKind(kind),
  }));
  const dialog = openKind && (
    <DiaryDialog kind={openKind} date={date} childId={childId} onClose={() => setOpenKind(undefined)} />
  );
  return { tiles, dialog };
}
