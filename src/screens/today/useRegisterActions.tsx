import { useMemo, useState, type ReactNode } from 'react';

import { showActionMenu, type MenuAction } from '@/components/overlay/actionMenu';
import { formatAttendanceStatus, formatVisitTimes } from '@/domain/attendance/attendanceStatus';
import type { RegisterEntry } from '@/domain/attendance/register';
import { getChildName } from '@/domain/child/childName';
import { formatWithRelationship } from '@/domain/child/family';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useNow';
import { AbsenceDialog } from '@/screens/absence/AbsenceDialog';
import { CheckInDialog } from '@/screens/attendance/CheckInDialog';
import { CheckOutDialog } from '@/screens/attendance/CheckOutDialog';
import { VisitFormDialog } from '@/screens/attendance/VisitFormDialog';
import { callContact } from '@/screens/children/callContact';
import type { LocalDate } from '@/types/api';

import { ChildPickerDialog } from './ChildPickerDialog';

function createRegisterActions(
  navigation: ReturnType<typeof useAppNavigation>,
  today: LocalDate,
  setDialog: (dialog: ReactNode) => void,
) {
  const closeDialog = () => setDialog(null);

  function openCheckInOrOut(entry: RegisterEntry) {
    setDialog(
      entry.openRecord ? (
        <CheckOutDialog entry={entry} record={entry.openRecord} onClose={closeDialog} />
      ) : (
        <CheckInDialog entry={entry} onClose={closeDialog} />
      ),
    );
  }

  function openChildPicker(entries: RegisterEntry[]) {
    setDialog(<ChildPickerDialog entries={entries} onSelect={openCheckInOrOut} onClose={closeDialog} />);
  }

  function openMenu({ child, status, records, family, absence }: RegisterEntry) {
    const editActions = records
      .filter((record) => !record.invoiceId)
      .map((record): MenuAction => ({
        label: `Edit visit: ${formatVisitTimes(record).toLowerCase()}`,
        icon: 'time',
        tone: 'yellow',
        onPress: () => setDialog(<VisitFormDialog child={child} record={record} onClose={closeDialog} />),
      }));
    const callActions = family
      .filter(({ guardian }) => guardian.phone !== '')
      .map(({ guardian }): MenuAction => ({
        label: `Call ${formatWithRelationship(guardian.name, guardian.relationship)}`,
        description: guardian.phone,
        icon: 'call',
        onPress: () => callContact(guardian),
      }));
    showActionMenu({
      title: getChildName(child),
      subtitle: formatAttendanceStatus(status),
      actions: [
        {
          label: 'View profile',
          icon: 'person',
          tone: 'purple',
          onPress: () => navigation.navigate('ChildDetail', { childId: child.id, tab: 'Profile' }),
        },
        {
          label: 'Open diary',
          icon: 'book',
          tone: 'yellow',
          onPress: () => navigation.navigate('Diary', { childId: child.id }),
        },
        {
          label: 'Write an observation',
          icon: 'sparkles',
          tone: 'pink',
          onPress: () => navigation.navigate('ObservationEditor', { childId: child.id }),
        },
        {
          label: absence ? 'Edit absence' : 'Mark as sick or on holiday',
          description: absence?.note || undefined,
          icon: 'thermometer',
          tone: 'lime',
          onPress: () =>
            setDialog(<AbsenceDialog choices={[child]} date={today} absence={absence} onClose={closeDialog} />),
        },
        ...editActions,
        ...callActions,
      ],
    });
  }

  return { openCheckInOrOut, openChildPicker, openMenu };
}

/** Opens the dialogs and menus of the register. A dialog keeps the entry that it opened with, whatever sync delivers. */
export function useRegisterActions() {
  const navigation = useAppNavigation();
  const today = useToday();
  const [dialog, setDialog] = useState<ReactNode>(null);
  const actions = useMemo(() => createRegisterActions(navigation, today, setDialog), [navigation, today]);
  return { dialog, ...actions };
}
