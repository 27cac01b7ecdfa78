import { Badge } from '@/components/Badge';
import { ListRow } from '@/components/ListRow';
import { formatAge } from '@/domain/child/age';
import { hasAllergies } from '@/domain/child/allergies';
import { formatBookedDays } from '@/domain/child/bookings';
import { getChildName } from '@/domain/child/childName';
import { useLayout } from '@/hooks/useLayout';
import type { Child, LocalDate } from '@/types/api';

import { AllergyChip } from './AllergyChip';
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
  const { isPhone, hasTwoPanes } = useLayout();
  // Only a tablet's single pane is wide enough for the chip.
  const isAllergyShown = !isPhone && !hasTwoPanes && hasAllergies(child.allergies);
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      aria-label={hasUnread ? `${title}, ${subtitle}, ${unreadCount} unread` : undefined}
      badges={
        (hasUnread || isAllergyShown) && (
          <>
            {isAllergyShown && <AllergyChip allergies={child.allergies} />}
            <Badge count={unreadCount} />
          </>
        )
      }
      leading={<ChildAvatar child={child} />}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
