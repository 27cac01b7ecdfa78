import { useState, type ReactNode } from 'react';

import { showActionMenu, type MenuAction } from '@/components/overlay/actionMenu';
import { getChildName } from '@/domain/child/childName';
import type { PlannerEntry } from '@/domain/planner/plannerDay';
import { formatDate, formatTimeRange } from '@/domain/time/formatDate';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { AbsenceDialog } from '@/screens/absence/AbsenceDialog';
import type { Absence, Child, Closure, ExtraBooking, LocalDate } from '@/types/api';

import { ClosureDialog } from './ClosureDialog';
import { ExtraBookingDialog } from './ExtraBookingDialog';
import { TermDialog } from './TermDialog';

/** Opens the Planner's menus and dialogs. The caller renders `dialog`. */
export function usePlannerActions(children: readonly Child[]) {
  const navigation = useAppNavigation();
  const [dialog, setDialog] = useState<ReactNode>(null);
  const closeDialog = () => setDialog(null);
  const hasChildren = children.length > 0;

  function openAbsence(date: LocalDate, choices = children, absence?: Absence) {
    setDialog(<AbsenceDialog choices={choices} date={date} absence={absence} onClose={closeDialog} />);
  }

  function openExtraBooking(date: LocalDate, choices = children, booking?: ExtraBooking) {
    setDialog(<ExtraBookingDialog choices={choices} date={date} booking={booking} onClose={closeDialog} />);
  }

  function openClosure(date: LocalDate, closure?: Closure) {
    setDialog(<ClosureDialog date={date} closure={closure} onClose={closeDialog} />);
  }

  function openAddMenu(date: LocalDate) {
    const childActions: MenuAction[] = [
      {
        label: 'Absence',
        description: 'A child is sick or on holiday',
        icon: 'thermometer',
        tone: 'pink',
        onPress: () => openAbsence(date),
      },
      {
        label: 'Extra day',
        description: 'A one-off booking',
        icon: 'add-circle',
        tone: 'teal',
        onPress: () => openExtraBooking(date),
      },
    ];
    showActionMenu({
      title: 'Add to Planner',
      actions: [
        ...(hasChildren ? childActions : []),
        {
          label: 'Closure',
          description: 'Your holiday, training or sick day',
          icon: 'lock-closed',
          tone: 'purple',
          onPress: () => openClosure(date),
        },
        {
          label: 'Term dates',
          description: 'For term-time bookings and funding',
          icon: 'school',
          tone: 'lime',
          onPress: () => setDialog(<TermDialog onClose={closeDialog} />),
        },
      ],
    });
  }

  function openEntryMenu({ child, date, absence, extraBookings }: PlannerEntry) {
    const editActions = extraBookings.map((booking): MenuAction => ({
      label: `Edit extra ${formatTimeRange(booking)}`,
      icon: 'time',
      tone: 'yellow',
      onPress: () => openExtraBooking(date, [child], booking),
    }));
    showActionMenu({
      title: getChildName(child),
      subtitle: formatDate(date, 'longWeekday'),
      actions: [
        {
          label: absence ? 'Edit absence' : 'Mark as sick or on holiday',
          description: absence?.note || undefined,
          icon: 'thermometer',
          tone: 'pink',
          onPress: () => openAbsence(date, [child], absence),
        },
        ...editActions,
        { label: 'Add extra hours', icon: 'add-circle', tone: 'teal', onPress: () => openExtraBooking(date, [child]) },
        {
          label: 'View profile',
          icon: 'person',
          tone: 'purple',
          onPress: () => navigation.navigate('ChildDetail', { childId: child.id, tab: 'Profile' }),
        },
      ],
    });
  }

  return { dialog, hasChildren, openAddMenu, openEntryMenu, openExtraBooking, openClosure };
}

export type PlannerActions = ReturnType<typeof usePlannerActions>;
