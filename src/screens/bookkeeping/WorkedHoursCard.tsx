import { useState } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { ValueRow } from '@/components/ValueRow';
import type { Books } from '@/domain/bookkeeping/books';
import { FIGURE_LABELS } from '@/domain/bookkeeping/describeFigure';
import { formatCount } from '@/domain/text/formatText';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { HouseholdSharesDialog } from './HouseholdSharesDialog';

function formatShare(percent: number, override: number | null): string {
  return override === null ? `${percent}%` : `${percent}% (your figure)`;
}

export function WorkedHoursCard({ books }: { books: Books }) {
  const navigation = useAppNavigation();
  const [isEditing, setIsEditing] = useState(false);
  const { taxYear, weeklyHours, registerWeeklyHours, shares, choices } = books;

  return (
    <Card
      title="Hours and household bills"
      action={<Button label="Change" aria-label="Change hours" variant="soft" onPress={() => setIsEditing(true)} />}
    >
      <ListRow
        title={`${formatCount(weeklyHours, 'hour')} a week`}
        subtitle={
          choices.weeklyHours === null
            ? 'From your register. Time with several children counts once.'
            : `Your figure. The register shows ${registerWeeklyHours}.`
        }
        leading={<IconTile icon="time" tone="teal" />}
        onPress={() => navigation.navigate('WorkedHours', { taxYear })}
      />
      <ValueRow label={FIGURE_LABELS.heating} value={formatShare(shares.heatingPercent, choices.heatingPercent)} />
      <ValueRow label={FIGURE_LABELS.housing} value={formatShare(shares.housingPercent, choices.housingPercent)} />
      {isEditing && <HouseholdSharesDialog books={books} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
