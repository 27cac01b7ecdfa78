import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '@/components/Button';
import { ChoiceChips } from '@/components/ChoiceChips';
import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/FieldRow';
import { FormDialog } from '@/components/form/FormDialog';
import { TextField } from '@/components/form/TextField';
import { ToggleField } from '@/components/form/ToggleField';
import { showToast } from '@/components/overlay/toast';
import { saveJourney } from '@/database/commands/bookkeeping';
import { listRegularJourneys } from '@/database/queries/bookEntries';
import { createJourneySchema, type JourneyForm } from '@/domain/bookkeeping/bookkeepingSchemas';
import { formatHundredths } from '@/domain/money/pence';
import { formatMiles } from '@/domain/tax/mileage';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useToday } from '@/hooks/useNow';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { Id, Journey } from '@/types/api';
import { useRecordDeletion } from './useRecordDeletion';

export function JourneyDialog({ journey, onClose }: { journey?: Journey; onClose: () => void }) {
  const { database } = useWorkspace();
  const today = useToday();
  const deletion = useRecordDeletion('journey', onClose);
  const { data: regularJourneys = [] } = useLiveQuery(listRegularJourneys, today);
  const form = useForm({
    resolver: zodResolver(createJourneySchema(today)),
    defaultValues: {
      name: journey?.name ?? '',
      milesHundredths: journey ? formatHundredths(journey.milesHundredths) : '',
      date: journey?.date ?? today,
      isRegular: false,
    },
  });
  const typedName = useWatch({ control: form.control, name: 'name' });
  const selectedJourney = regularJourneys.find(({ name }) => name === typedName);

  function fillFields(regularJourneyId: Id) {
    const regular = regularJourneys.find(({ id }) => id === regularJourneyId);
    if (regular) {
      form.setValue('name', regular.name, { shouldValidate: true });
      form.setValue('milesHundredths', formatHundredths(regular.milesHundredths), { shouldValidate: true });
    }
  }

  async function save(fields: JourneyForm) {
    await database.write((writer) => saveJourney(writer, fields, journey));
    onClose();
    showToast({ message: `${formatMiles(fields.milesHundredths)} logged` });
  }

  return (
    <FormDialog
      title={journey ? 'Edit mileage' : 'Log mileage'}
      width="wide"
      form={form}
      submitLabel="Save mileage"
      onSubmit={save}
      onClose={onClose}
    >
      {!journey && regularJourneys.length > 0 && (
        <ChoiceChips
          label="Regular journeys"
          options={regularJourneys.map((regular) => ({ value: regular.id, label: regular.name }))}
          value={selectedJourney?.id}
          onChange={fillFields}
        />
      )}
      <TextField control={form.control} name="name" label="Journey" placeholder="School run, toddler group…" />
      <FieldRow>
        <TextField
          control={form.control}
          name="milesHundredths"
          label="Miles, there and back"
          suffix="miles"
          inputMode="decimal"
        />
        <DateField control={form.control} name="date" label="Date" maxDate={today} />
      </FieldRow>
      {!selectedJourney && (
        <ToggleField
          control={form.control}
          name="isRegular"
          label="Save as a regular journey"
          description="Next time, log it with one tap."
        />
      )}
      {journey && (
        <Button
          label="Delete this journey"
          icon="trash-outline"
          variant="dangerSoft"
          onPress={() => deletion.run(journey.id, journey.name)}
        />
      )}
    </FormDialog>
  );
}
