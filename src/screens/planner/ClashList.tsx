import { useState } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DividedList } from '@/components/DividedList';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { formatClash } from '@/domain/planner/occupancy';
import { findClashLabel, type PlannerDay } from '@/domain/planner/plannerDay';
import { formatDate, formatTimeRange } from '@/domain/time/formatDate';
import type { LocalDate } from '@/types/api';

const COLLAPSED_DAY_COUNT = 3;

interface ClashListProps {
  days: readonly PlannerDay[];
  today: LocalDate;
  onSelectDate: (date: LocalDate) => void;
}

/** Lists the days from today that have a clash. Renders nothing without one. */
export function ClashList({ days, today, onSelectDate }: ClashListProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const clashDays = days.filter(({ date, clashes }) => date >= today && clashes.length > 0);
  const hiddenCount = clashDays.length - COLLAPSED_DAY_COUNT;
  if (clashDays.length === 0) {
    return null;
  }
  return (
    <Card variant="list">
      <DividedList>
        {clashDays.slice(0, isExpanded ? undefined : COLLAPSED_DAY_COUNT).map((day) => (
          <ListRow
            key={day.date}
            title={`${findClashLabel(day)} on ${formatDate(day.date)}`}
            subtitle={day.clashes.map((clash) => `${formatTimeRange(clash.time)} · ${formatClash(clash)}`).join('\n')}
            leading={<IconTile icon="warning" tone="red" />}
            onPress={() => onSelectDate(day.date)}
          />
        ))}
        {hiddenCount > 0 && (
          <Button
            label={isExpanded ? 'Show fewer' : `Show ${hiddenCount} more`}
            variant="text"
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </DividedList>
    </Card>
  );
}
