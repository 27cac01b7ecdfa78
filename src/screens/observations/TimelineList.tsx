import type { ReactElement } from 'react';
import { ErrorState } from '@/components/ErrorState';
import { PagedList } from '@/components/layout/PagedList';
import { Column } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { listTimeline, type ObservationDetails, type TimelineFilter } from '@/database/queries/observations';
import { formatDate } from '@/domain/time/formatDate';
import { isSameYear } from '@/domain/time/localDate';
import { useToday } from '@/hooks/useNow';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import type { LocalDate } from '@/types/api';

const CARD_HEIGHT = 160;

function formatMonth(date: LocalDate, today: LocalDate): string {
  return formatDate(date, isSameYear(date, today) ? 'month' : 'monthYear');
}

interface TimelineListProps {
  filter: TimelineFilter;
  header?: ReactElement;
  /** As in PagedList. */
  reservedHeight?: number;
  emptyState: ReactElement;
  renderCard: (details: ObservationDetails) => ReactElement;
}

/** Pages through observations, newest first, under a heading for each month. */
export function TimelineList({ filter, header, reservedHeight, emptyState, renderCard }: TimelineListProps) {
  const today = useToday();
  // The previous page stays on screen while a new filter loads, so that the header does not jump.
  const { latestData: timeline, error, retry, loadMore } = usePagedQuery(listTimeline, filter);
  if (error) {
    return <ErrorState onRetry={retry} />;
  }

  function renderItem(details: ObservationDetails, index: number) {
    const month = formatMonth(details.observation.date, today);
    const previousDate = timeline?.[index - 1]?.observation.date;
    const isFirstOfMonth = !previousDate || formatMonth(previousDate, today) !== month;
    return (
      <Column gap="md">
        {isFirstOfMonth && (
          <Text variant="subheading" role="heading">
            {month}
          </Text>
        )}
        {renderCard(details)}
      </Column>
    );
  }

  return (
    <PagedList
      items={timeline}
      getKey={(details) => details.observation.id}
      renderItem={renderItem}
      onEndReached={loadMore}
      header={header}
      emptyState={emptyState}
      separator="large"
      estimatedRowHeight={CARD_HEIGHT}
      reservedHeight={reservedHeight}
    />
  );
}
