import { Badge } from '@/components/Badge';
import { ListRow } from '@/components/ListRow';
import { formatAge } from '@/domain/child/age';
import { formatBookedDays } from '@/domain/child/bookings';
import { getChildName } from '@/domain/child/childName';
import type { Child, LocalDate } from '@/types/api';

import { ChildAvatar } from './ChildAvatar';

interface ChildListRowProps {
  child: Child;
  today: LocalDate;
  unreadCount?: number;
  isSelected?: boolean;
  onPress: () => void;
}

export function ChildListRow({ child, today, unreadCount = 0, isSelected, onPress }: ChildListRowProps) {
  const title = getChildName(child);
  const subtitle = `${formatAge(child.dob, today)} · ${child.archived ? 'Archived' : formatBookedDays(child.bookings)}`;
  const hasUnread = unreadCount > 0;
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      aria-label={hasUnread ? `${title}, ${subtitle}, ${unreadCount} unread` : undefined}
      trailing={hasUnread ? <Badge count={unreadCount} /> : undefined}
      leading={<ChildAvatar child={child} />}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
