import { useController, useWatch } from 'react-hook-form';

import { Card } from '@/components/Card';
import { MultiChoiceChips } from '@/components/ChoiceChips';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/FieldRow';
import { TextField } from '@/components/form/TextField';
import { TimeField } from '@/components/form/TimeField';
import { Column } from '@/components/layout/Stack';
import { ACCIDENT_KIND_LABELS } from '@/domain/accident/accidentForm';
import { applyPhrases, FIRST_AID_PHRASES, INJURY_PHRASES, listUsedPhrases } from '@/domain/accident/phrases';
import { useToday } from '@/hooks/useNow';
import { toChildOption } from '@/screens/care/childOptions';
import type { Child } from '@/types/api';

import type { AccidentControl } from './useAccidentForm';

const KIND_OPTIONS = Object.entries(ACCIDENT_KIND_LABELS).map(([value, label]) => ({ value, label }));

interface PhraseFieldProps {
  control: AccidentControl;
  name: 'injury' | 'firstAid';
  label: string;
  phrases: readonly string[];
}

/** A text field that common phrases can be tapped into, for a childminder with one free hand. */
function PhraseField({ control, name, label, phrases }: PhraseFieldProps) {
  const {
    field: { value: text, onChange },
  } = useController({ control, name });
  return (
    <Column gap="xs">
      <TextField control={control} name={name} label={label} />
      <MultiChoiceChips
        label={`${label} suggestions`}
        options={phrases.map((phrase) => ({ value: phrase, label: phrase }))}
        values={listUsedPhrases(text, phrases)}
        onChange={(selectedPhrases) => onChange(applyPhrases(text, phrases, selectedPhrases))}
      />
    </Column>
  );
}

export function AccidentFields({ control, childList }: { control: AccidentControl; childList: readonly Child[] }) {
  const today = useToday();
  const isAccident = useWatch({ control, name: 'kind' }) === 'accident';
  return (
    <>
      <Card>
        {childList.length > 1 && (
          <ChoiceField
            control={control}
            name="childId"
            label="Who?"
            variant="chips"
            options={childList.map(toChildOption)}
          />
        )}
        <ChoiceField control={control} name="kind" label="Kind of record" isLabelHidden options={KIND_OPTIONS} />
        <FieldRow minFieldWidth={150}>
          <DateField control={control} name="date" label={isAccident ? 'Date' : 'Date noticed'} maxDate={today} />
          <TimeField control={control} name="time" label={isAccident ? 'Time' : 'Time noticed'} />
          <TextField
            control={control}
            name="location"
            label="Where it happened"
            placeholder={isAccident ? 'Garden, park…' : 'At home, school…'}
          />
        </FieldRow>
        <TextField
          control={control}
          name="description"
          label={isAccident ? 'What happened?' : 'What were you told?'}
          hint="The family reads this, so leave out other children’s names."
          multiline
        />
      </Card>
      <Card>
        <PhraseField control={control} name="injury" label="Injury" phrases={INJURY_PHRASES} />
        <PhraseField control={control} name="firstAid" label="First aid" phrases={FIRST_AID_PHRASES} />
      </Card>
    </>
  );
}
