import { useState } from 'react';

import { FieldFrame } from '@/components/form/FieldFrame';
import { Input } from '@/components/form/Input';
import { SegmentedControl } from '@/components/SegmentedControl';
import { formatWithRelationship } from '@/domain/child/family';
import { getFirstName } from '@/domain/text/formatText';
import type { Guardian } from '@/types/api';
import { SCHEMA_LIMITS } from '@/types/schemaLimits';

const OTHER_COLLECTOR = 'other';

interface CollectorPickerProps {
  guardians: readonly Guardian[];
  initialName: string;
  onChange: (name: string) => void;
}

/** Selects one of the guardians, or takes another person's name. */
export function CollectorPicker({ guardians, initialName, onChange }: CollectorPickerProps) {
  const initialGuardian = guardians.find(({ name }) => name === initialName);
  const [selection, setSelection] = useState(initialGuardian?.id ?? (initialName === '' ? null : OTHER_COLLECTOR));
  const [otherName, setOtherName] = useState(initialGuardian ? '' : initialName);
  const options = [
    ...guardians.map(({ id, name, relationship }) => ({
      value: id,
      label: formatWithRelationship(getFirstName(name), relationship),
    })),
    { value: OTHER_COLLECTOR, label: 'Someone else' },
  ];

  function select(value: string) {
    setSelection(value);
    onChange(guardians.find(({ id }) => id === value)?.name ?? otherName.trim());
  }

  return (
    <>
      <FieldFrame label="Collected by">
        <SegmentedControl label="Collected by" options={options} value={selection} onChange={select} />
      </FieldFrame>
      {selection === OTHER_COLLECTOR && (
        <Input
          label="Their name"
          autoCapitalize="words"
          autoCorrect={false}
          autoFocus={otherName === ''}
          maxLength={SCHEMA_LIMITS.ShortText.maxLength}
          value={otherName}
          onChangeText={(text) => {
            setOtherName(text);
            onChange(text.trim());
          }}
        />
      )}
    </>
  );
}
