import { memo } from 'react';
import { Card } from '@/components/Card';
import { DividedList } from '@/components/DividedList';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import type { RecordReader } from '@/database/RecordReader';
import { addDays } from '@/domain/time/localDate';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import type { LocalDate } from '@/types/api';

import { GETTING_STARTED_STEPS } from './gettingStartedSteps';

/** The card goes once the register is this old, so that a step that she skips on purpose does not stay for ever. */
const VISIBLE_DAY_COUNT = 14;

async function listRemainingStepTitles(reader: RecordReader, today: LocalDate): Promise<string[]> {
  if (await reader.findFirst('attendance', { toDate: addDays(today, -VISIBLE_DAY_COUNT) })) {
    return [];
  }
  const doneFlags = await Promise.all(GETTING_STARTED_STEPS.map((step) => step.isDone(reader)));
  const remainingSteps = GETTING_STARTED_STEPS.filter((_, index) => !doneFlags[index]);
  if (remainingSteps.every(({ isOptional }) => isOptional) && (await reader.findFirst('attendance'))) {
    return [];
  }
  return remainingSteps.map(({ title }) => title);
}

function DoneRow({ title }: { title: string }) {
  return <ListRow title={title} subtitle="Done" leading={<IconTile icon="checkmark" tone="lime" />} />;
}

/** Renders nothing once every step is done. */
export const GettingStartedCard = memo(function GettingStartedCard({ today }: { today: LocalDate }) {
  const navigation = useAppNavigation();
  const remainingTitles = useLiveQuery(listRemainingStepTitles, today).latestData;
  if (!remainingTitles?.length) {
    return null;
  }
  return (
    <Card variant="list" title="Getting started">
      <DividedList>
        <DoneRow title="Set up your setting" />
        {GETTING_STARTED_STEPS.map(({ title, subtitle, icon, tone, open }) =>
          remainingTitles.includes(title) ? (
            <ListRow
              key={title}
              title={title}
              subtitle={subtitle}
              leading={<IconTile icon={icon} tone={tone} />}
              onPress={open && (() => open(navigation))}
            />
          ) : (
            <DoneRow key={title} title={title} />
          ),
        )}
      </DividedList>
    </Card>
  );
});
