import { useState } from 'react';

import { FieldFrame } from '@/components/form/FieldFrame';
import { Input } from '@/components/form/Input';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Skeleton } from '@/components/Skeleton';
import { getChildRecord } from '@/database/queries/childRecords';
import { formatWithRelationship } from '@/domain/child/family';
import { getFirstName } from '@/domain/text/formatText';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { radii, sizes } from '@/styles/tokens';
import type { Id } from '@/types/api';
import { SCHEMA_LIMITS } from '@/types/schemaLimits';

const OTHER_PERSON = 'other';

interface CollectorPickerProps {
  label?: string;
  childId: Id;
  /** Offers the guardians only. */
  isGuardianRequired?: boolean;
  initialName: string;
  onChange: (name: string) => void;
}

/** Selects a guardian or an authorised collector, or takes another person's name. */
export function CollectorPicker(props: CollectorPickerProps) {
  const { label = 'Collected by', childId, isGuardianRequired = false, initialName, onChange } = props;
  const record = useLiveQuery(getChildRecord, childId).data;
  const [selectedValue, setSelectedValue] = useState<string>();
  const [typedName, setTypedName] = useState<string>();

  if (!record) {
    return (
      <FieldFrame label={label}>
        <Skeleton height={sizes.touchTarget} radius={radii.button} />
      </FieldFrame>
    );
  }

  const collectors = isGuardianRequired ? [] : record.contacts.filter((contact) => contact.canCollect);
  const people = [...record.guardians, ...collectors];
  const initialPerson = people.find(({ name }) => name === initialName);
  const selection = selectedValue ?? initialPerson?.id ?? (initialName === '' ? null : OTHER_PERSON);
  const otherName = typedName ?? (initialPerson ? '' : initialName);
  const options = [
    ...people.map(({ id, name, relationship }) => ({
      value: id,
      label: formatWithRelationship(getFirstName(name), relationship),
    })),
    ...(isGuardianRequired ? [] : [{ value: OTHER_PERSON, label: 'Someone else' }]),
  ];

  function select(value: string) {
    setSelectedValue(value);
    onChange(people.find(({ id }) => id === value)?.name ?? otherName.trim());
  }

  return (
    <>
      <FieldFrame label={label}>
        <SegmentedControl
          label={label}
          options={options}
          value={selection}
          onChange={select}
          columnCount={options.length > 3 ? 2 : undefined}
        />
      </FieldFrame>
      {selection === OTHER_PERSON && (
        <Input
          label="Their name"
          hint={collectors.length > 0 ? 'Not on your list of collectors? Check with a parent first.' : undefined}
          autoCapitalize="words"
          autoCorrect={false}
          autoFocus={otherName === ''}
          maxLength={SCHEMA_LIMITS.ShortText.maxLength}
          value={otherName}
          onChangeText={(text) => {
            setTypedName(text);
            onChange(text.trim());
          }}
        />
      )}
    </>
  );
}
