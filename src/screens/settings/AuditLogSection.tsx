import { useState } from 'react';

import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { PagedList } from '@/components/layout/PagedList';
import { ListRow } from '@/components/ListRow';
import { SegmentedControl } from '@/components/SegmentedControl';
import { listAuditEntries } from '@/database/queries/auditEntries';
import { describeAuditEntry } from '@/domain/audit/describeAuditEntry';
import { formatRelativeDate } from '@/domain/time/formatDate';
import { toLocalDate, toLocalTime } from '@/domain/time/londonTime';
import { useToday } from '@/hooks/useNow';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import type { Tone } from '@/styles/tokens';
import type { AuditAction, AuditEntry, LocalDate } from '@/types/api';

const ENTRY_CARD_HEIGHT = 92;

const ACTION_ICONS: Record<AuditAction, { icon: IconName; tone: Tone }> = {
  capacityOverride: { icon: 'people', tone: 'yellow' },
  ratioOverride: { icon: 'shield-half', tone: 'yellow' },
  attendanceEdited: { icon: 'create', tone: 'teal' },
  attendanceRemoved: { icon: 'trash', tone: 'red' },
  paymentReversed: { icon: 'arrow-undo', tone: 'purple' },
};

const ACTIONS_BY_FILTER = {
  All: [],
  Capacity: ['capacityOverride', 'ratioOverride'],
  Register: ['attendanceEdited', 'attendanceRemoved'],
  Payments: ['paymentReversed'],
} satisfies Record<string, AuditAction[]>;

type FilterName = keyof typeof ACTIONS_BY_FILTER;

const FILTER_OPTIONS = (Object.keys(ACTIONS_BY_FILTER) as FilterName[]).map((name) => ({ value: name, label: name }));

function AuditEntryCard({ entry, today }: { entry: AuditEntry; today: LocalDate }) {
  const { title, description } = describeAuditEntry(entry);
  const occurredAtText = `${formatRelativeDate(toLocalDate(entry.occurredAt), today)} at ${toLocalTime(entry.occurredAt)}`;
  return (
    <Card variant="list">
      <ListRow
        title={title}
        subtitle={`${description}\n${occurredAtText} · ${entry.actorName}`}
        leading={<IconTile {...ACTION_ICONS[entry.action]} />}
      />
    </Card>
  );
}

export function AuditLogSection() {
  const today = useToday();
  const [filterName, setFilterName] = useState<FilterName>('All');
  const { data: entries, error, retry, loadMore } = usePagedQuery(listAuditEntries, ACTIONS_BY_FILTER[filterName]);

  if (error) {
    return <ErrorState onRetry={retry} />;
  }
  return (
    <>
      <SegmentedControl label="Show" options={FILTER_OPTIONS} value={filterName} onChange={setFilterName} />
      <PagedList
        items={entries}
        getKey={(entry) => entry.id}
        renderItem={(entry) => <AuditEntryCard entry={entry} today={today} />}
        estimatedRowHeight={ENTRY_CARD_HEIGHT}
        onEndReached={loadMore}
        emptyState={
          <EmptyState
            isCompact
            title="Nothing logged"
            message="Going over capacity or a ratio, correcting the register and reversing a payment are all noted here."
          />
        }
      />
    </>
  );
}
