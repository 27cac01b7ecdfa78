import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { findChildProgressCheck } from '@/database/queries/progressChecks';
import { getSetting } from '@/database/queries/setting';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useToday } from '@/hooks/useNow';
import type { Child } from '@/types/api';

import { ProgressCheckRow } from './ProgressCheckRow';

/** Shown for a child who has a check, even an archived child, and in England for a two-year-old. */
export function ProgressCheckSection({ child }: { child: Child }) {
  const { data: progressCheck } = useLiveQuery(findChildProgressCheck, child.id, useToday());
  const isInEngland = useLiveQuery(getSetting).data?.nation === 'england';
  if (!progressCheck || !(progressCheck.check || (isInEngland && progressCheck.state === 'due'))) {
    return null;
  }
  return (
    <Card variant="list">
      <ProgressCheckRow
        progressCheck={progressCheck}
        title="Progress check at age two"
        leading={<IconTile icon="ribbon" tone="purple" />}
      />
    </Card>
  );
}
