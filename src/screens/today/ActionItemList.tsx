import { memo, useState } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DividedList } from '@/components/DividedList';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { QueryFallback } from '@/components/QueryFallback';
import { SkeletonList } from '@/components/Skeleton';
import { toLocalDate } from '@/domain/time/londonTime';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useNow } from '@/hooks/useNow';
import { useWorkspace } from '@/hooks/useWorkspace';

import type { ActionItem } from './actionItem';
import { listActionItems } from './actionItemSources';

const COLLAPSED_ITEM_COUNT = 4;

export const ActionItemList = memo(function ActionItemList() {
  const navigation = useAppNavigation();
  const now = useNow();
  const context = { now, today: toLocalDate(now), userId: useWorkspace().user.id };
  const { latestData: items, error, retry } = useLiveQuery(listActionItems, context);
  const [isExpanded, setIsExpanded] = useState(false);
  const [dialogItem, setDialogItem] = useState<ActionItem>();
  // The button is as tall as a row, so hiding one item would save no space.
  const isCollapsible = items !== undefined && items.length > COLLAPSED_ITEM_COUNT + 1;

  return (
    <Card variant="list" title="Needs you">
      {!items && <QueryFallback error={error} onRetry={retry} skeleton={<SkeletonList rowCount={1} />} />}
      {items?.length === 0 && (
        <ListRow
          title="All caught up"
          subtitle="Nothing is waiting for you"
          leading={<IconTile icon="checkmark" tone="lime" />}
        />
      )}
      <DividedList>
        {items?.slice(0, isCollapsible && !isExpanded ? COLLAPSED_ITEM_COUNT : undefined).map((item) => (
          <ListRow
            key={item.key}
            title={item.title}
            subtitle={item.subtitle}
            leading={<IconTile icon={item.icon} tone={item.tone} />}
            onPress={() => (item.open ? item.open(navigation) : setDialogItem(item))}
          />
        ))}
        {isCollapsible && (
          <Button
            label={isExpanded ? 'Show fewer' : `Show ${items.length - COLLAPSED_ITEM_COUNT} more`}
            variant="text"
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </DividedList>
      {dialogItem?.renderDialog?.(() => setDialogItem(undefined))}
    </Card>
  );
});
