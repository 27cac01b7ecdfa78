import { ListRow } from '@/components/ListRow';
import { formatAge } from '@/domain/child/age';
import { formatBookedDays } from '@/domain/child/bookings';
import { getChildName } from '@/domain/child/childName';
import type { Child, LocalDate } from '@/types/api';

import { ChildAvatar } from './ChildAvatar';

interface ChildListRowProps {
  child: Child;
  today: LocalDate;
  isSelected?: boolean;
  onPress: () => void;
}

export function ChildListRow({ child, today, isSelected, onPress }: ChildListRowProps) {
  return (
    <ListRow
      title={getChildName(child)}
      subtitle={`${formatAge(child.dob, today)} · ${child.archived ? 'Archived' : formatBookedDays(child.bookings)}`}
      leading={<ChildAvatar child={child} />}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
