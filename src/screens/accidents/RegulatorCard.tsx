import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ToggleRow } from '@/components/form/ToggleField';
import { Notice } from '@/components/Notice';
import { getSetting } from '@/database/queries/setting';
import type { RecordWriter } from '@/database/RecordWriter';
import { formatNotificationDuty } from '@/domain/accident/regulator';
import { REGULATOR_NAMES } from '@/domain/setting/nations';
import { formatDate } from '@/domain/time/formatDate';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useToday } from '@/hooks/useNow';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { Accident } from '@/types/api';

export const SERIOUS_TOGGLE_TEXT = { label: 'Serious injury', description: 'Your regulator must be told.' };

/** These fields are private and outside the signature, because an injury can prove serious days later. */
export function RegulatorCard({ accident }: { accident: Accident }) {
  const { database } = useWorkspace();
  const today = useToday();
  const nation = useLiveQuery(getSetting).data?.nation;
  const update = useAsyncAction((changes: Partial<Accident>) =>
    database.write((writer: RecordWriter) => writer.update('accident', accident.id, changes)),
  );
  const { isSerious, regulatorNotifiedOn } = accident;

  return (
    <Card>
      <ToggleRow {...SERIOUS_TOGGLE_TEXT} value={isSerious} onChange={(value) => update.run({ isSerious: value })} />
      {nation && isSerious && regulatorNotifiedOn === null && (
        <>
          <Notice
            variant="error"
            icon="megaphone"
            title={formatNotificationDuty(nation, accident.date, today)}
            message="Do it as soon as you can. This is guidance, so check your regulator’s own rules."
          />
          <Button label="I’ve told them" variant="outline" onPress={() => update.run({ regulatorNotifiedOn: today })} />
        </>
      )}
      {nation && isSerious && regulatorNotifiedOn !== null && (
        <Notice
          variant="info"
          icon="checkmark-circle"
          message={`You told ${REGULATOR_NAMES[nation]} on ${formatDate(regulatorNotifiedOn, 'year')}.`}
          action={<Button label="Undo" variant="surface" onPress={() => update.run({ regulatorNotifiedOn: null })} />}
        />
      )}
    </Card>
  );
}
