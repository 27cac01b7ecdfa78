import { Card } from '@/components/Card';
import { DividedList } from '@/components/DividedList';
import { ErrorState } from '@/components/ErrorState';
import { listChildProgressChecks } from '@/database/queries/progressChecks';
import { getChildName } from '@/domain/child/childName';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useToday } from '@/hooks/useNow';
import { ChildAvatar } from '@/screens/children/ChildAvatar';

import { ProgressCheckRow } from './ProgressCheckRow';

/** Renders nothing outside England, or if no child has or will need a check. */
export function ProgressChecksCard() {
  const { data: progressChecks = [], error, retry } = useLiveQuery(listChildProgressChecks, useToday());
  if (error) {
    return <ErrorState onRetry={retry} />;
  }
  if (progressChecks.length === 0) {
    return null;
  }
  return (
    <Card variant="list" title="Progress checks at age two">
      <DividedList>
        {progressChecks.map((progressCheck) => (
          <ProgressCheckRow
            key={progressCheck.child.id}
            progressCheck={progressCheck}
            title={getChildName(progressCheck.child)}
            leading={<ChildAvatar child={progressCheck.child} size={40} />}
          />
        ))}
      </DividedList>
    </Card>
  );
}
