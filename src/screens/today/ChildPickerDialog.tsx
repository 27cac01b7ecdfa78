import { Button } from '@/components/Button';
import { DividedList } from '@/components/DividedList';
import { Dialog } from '@/components/overlay/Dialog';
import type { RegisterEntry } from '@/domain/attendance/register';
import { useToday } from '@/hooks/useNow';
import { ChildListRow } from '@/screens/children/ChildListRow';

interface ChildPickerDialogProps {
  entries: readonly RegisterEntry[];
  onSelect: (entry: RegisterEntry) => void;
  onClose: () => void;
}

export function ChildPickerDialog({ entries, onSelect, onClose }: ChildPickerDialogProps) {
  const today = useToday();
  return (
    <Dialog
      title="Who’s arrived?"
      subtitle="These children aren’t booked today."
      onClose={onClose}
      footer={<Button label="Cancel" variant="soft" onPress={onClose} />}
    >
      <DividedList>
        {entries.map((entry) => (
          <ChildListRow key={entry.child.id} child={entry.child} today={today} onPress={() => onSelect(entry)} />
        ))}
      </DividedList>
    </Dialog>
  );
}
