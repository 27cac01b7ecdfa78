import { Chip } from '@/components/Chip';
import { Row } from '@/components/layout/Stack';
import { listChildEntries } from '@/database/queries/diary';
import { listHighlights } from '@/domain/diary/describeDiary';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useToday } from '@/hooks/useNow';
import type { Id, LocalDate } from '@/types/api';

import { DIARY_ICONS } from './diaryIcons';

/** The summary chips of one child's day. Renders nothing for a day without entries. */
export function DiaryHighlights({ childId, date }: { childId: Id; date: LocalDate }) {
  const highlights = listHighlights(useLiveQuery(listChildEntries, childId, date).data ?? [], useToday());
  if (highlights.length === 0) {
    return null;
  }
  return (
    <Row gap="sm" isWrapping>
      {highlights.map(({ kind, text }) => (
        <Chip key={text} label={text} {...DIARY_ICONS[kind]} />
      ))}
    </Row>
  );
}
