import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { DateField } from '@/components/form/DateField';
import { TextField } from '@/components/form/TextField';
import { Screen } from '@/components/layout/Screen';
import type { ChildProgressCheck } from '@/database/queries/progressChecks';
import { getProgressCheckWindow, PRIME_AREA_SECTIONS, SUMMARY_SECTIONS } from '@/domain/progressCheck/progressCheck';
import { formatDateRange } from '@/domain/time/formatDate';

import { AreaObservations } from './AreaObservations';
import { ProgressCheckHeader } from './ProgressCheckHeader';
import { useProgressCheckEditor } from './useProgressCheckEditor';

export function ProgressCheckEditor({ progressCheck }: { progressCheck: ChildProgressCheck }) {
  const { child } = progressCheck;
  const { form, isSaved, share, markDoneElsewhere } = useProgressCheckEditor(progressCheck);
  const { control } = form;

  return (
    <Screen
      variant="form"
      header={
        <ProgressCheckHeader child={child} actions={isSaved && <Chip label="Saved" tone="teal" icon="checkmark" />} />
      }
      footer={
        <Button label="Share with parents" icon="send" size="large" isLoading={share.isRunning} onPress={share.run} />
      }
    >
      {PRIME_AREA_SECTIONS.map(({ name, title, prompt }) => (
        <Card key={name}>
          <TextField control={control} name={name} label={title} placeholder={prompt} multiline />
          <AreaObservations childId={child.id} areaName={title} />
        </Card>
      ))}
      <Card>
        {SUMMARY_SECTIONS.map(({ name, title, prompt }) => (
          <TextField key={name} control={control} name={name} label={title} placeholder={prompt} multiline />
        ))}
        <DateField
          control={control}
          name="date"
          label="Date of the check"
          hint={`${child.firstName} is two: ${formatDateRange(getProgressCheckWindow(child.dob))}`}
        />
      </Card>
      <Button label="This check was written elsewhere" variant="text" onPress={markDoneElsewhere.run} />
    </Screen>
  );
}
