import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/Button';
import { FormDialog } from '@/components/form/FormDialog';
import { TextField } from '@/components/form/TextField';
import { saveRegularJourney } from '@/database/commands/bookkeeping';
import { regularJourneySchema } from '@/domain/bookkeeping/bookkeepingSchemas';
import { formatHundredths } from '@/domain/money/pence';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { RegularJourney } from '@/types/api';
import { useRecordDeletion } from './useRecordDeletion';

export function RegularJourneyDialog({ journey, onClose }: { journey?: RegularJourney; onClose: () => void }) {
  const { database } = useWorkspace();
  const deletion = useRecordDeletion('regularJourney', onClose);
  const form = useForm({
    resolver: zodResolver(regularJourneySchema),
    defaultValues: {
      name: journey?.name ?? '',
      milesHundredths: journey ? formatHundredths(journey.milesHundredths) : '',
    },
  });

  async function save(fields: Omit<RegularJourney, 'id'>) {
    await database.write((writer) => saveRegularJourney(writer, fields, journey));
    onClose();
  }

  return (
    <FormDialog
      title={journey ? 'Edit regular journey' : 'Add a regular journey'}
      subtitle={journey ? 'Miles you’ve already logged won’t change.' : 'Save it once, then log it with one tap.'}
      form={form}
      submitLabel="Save journey"
      onSubmit={save}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label="Journey"
        placeholder="School run, toddler group…"
        autoFocus={!journey}
      />
      <TextField
        control={form.control}
        name="milesHundredths"
        label="Miles, there and back"
        suffix="miles"
        inputMode="decimal"
      />
      {journey && (
        <Button
          label="Delete this regular journey"
          icon="trash-outline"
          variant="dangerSoft"
          onPress={() => deletion.run(journey.id, journey.name)}
        />
      )}
    </FormDialog>
  );
}
