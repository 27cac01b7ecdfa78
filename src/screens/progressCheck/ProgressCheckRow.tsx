import type { ReactNode } from 'react';

import { Chip, type ChipProps } from '@/components/Chip';
import { ListRow } from '@/components/ListRow';
import type { ChildProgressCheck } from '@/database/queries/progressChecks';
import { getProgressCheckWindow, type ProgressCheckState } from '@/domain/progressCheck/progressCheck';
import { formatDate } from '@/domain/time/formatDate';
import { useAppNavigation } from '@/hooks/useAppNavigation';

const STATE_CHIPS: Record<ProgressCheckState, ChipProps> = {
  upcoming: { label: 'Not yet', tone: 'grey', icon: 'time' },
  due: { label: 'Due', tone: 'yellow', icon: 'hourglass' },
  missed: { label: 'Not written', tone: 'grey', icon: 'remove-circle' },
  draft: { label: 'Draft', tone: 'purple', icon: 'create' },
  shared: { label: 'Shared', tone: 'teal', icon: 'checkmark-circle' },
  doneElsewhere: { label: 'Done', tone: 'teal', icon: 'checkmark-circle' },
};

function describeState({ child, check, state }: ChildProgressCheck): string {
  const { start, end } = getProgressCheckWindow(child.dob);
  if (state === 'doneElsewhere') {
    return 'Written elsewhere';
  }
  if (check?.status === 'shared') {
    return `Written on ${formatDate(check.date, 'year')}`;
  }
  return state === 'upcoming' ? `From ${formatDate(start, 'year')}` : `By ${formatDate(end, 'year')}`;
}

interface ProgressCheckRowProps {
  progressCheck: ChildProgressCheck;
  title: string;
  leading: ReactNode;
}

export function ProgressCheckRow({ progressCheck, title, leading }: ProgressCheckRowProps) {
  const navigation = useAppNavigation();
  const chip = STATE_CHIPS[progressCheck.state];
  const subtitle = describeState(progressCheck);
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      aria-label={`${title}, ${chip.label}, ${subtitle}`}
      leading={leading}
      trailing={<Chip {...chip} />}
      onPress={() => navigation.navigate('ProgressCheck', { childId: progressCheck.child.id })}
    />
  );
}
