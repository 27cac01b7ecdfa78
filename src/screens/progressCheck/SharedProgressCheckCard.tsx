import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { findChildProgressCheck } from '@/database/queries/progressChecks';
import { formatDate } from '@/domain/time/formatDate';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import type { Id, LocalDate } from '@/types/api';

/** The link on Parent home. Renders nothing until the check is shared. */
export function SharedProgressCheckCard({ childId, today }: { childId: Id; today: LocalDate }) {
  const navigation = useAppNavigation();
  const { data: progressCheck } = useLiveQuery(findChildProgressCheck, childId, today);
  if (!progressCheck?.check) {
    return null;
  }
  return (
    <Card variant="list">
      <ListRow
        title={`${progressCheck.child.firstName}’s progress check`}
        subtitle={`At age two · ${formatDate(progressCheck.check.date, 'year')}`}
        leading={<IconTile icon="ribbon" tone="purple" size={42} />}
        onPress={() => navigation.navigate('ProgressCheck', { childId })}
      />
    </Card>
  );
}
