import type { FieldValues } from 'react-hook-form';

import type { FieldBinding } from '@/components/form/fieldBinding';
import { SelectField } from '@/components/form/SelectField';
import { getChildName, type NamedChild } from '@/domain/child/childName';
import { ChildAvatar } from '@/screens/children/ChildAvatar';
import type { Id } from '@/types/api';

export type ChildChoice = NamedChild & { id: Id };

/** Renders nothing for a single choice, which the form must select by default. */
export function ChildSelectField<Values extends FieldValues, Output>({
  choices,
  ...binding
}: FieldBinding<Values, Output> & { choices: readonly ChildChoice[] }) {
  if (choices.length === 1) {
    return null;
  }
  const options = choices.map((child) => ({
    value: child.id,
    label: getChildName(child),
    leading: <ChildAvatar child={child} size={32} />,
  }));
  return <SelectField {...binding} label="Child" placeholder="Choose a child" options={options} />;
}

export function findOnlyChoice(choices: readonly ChildChoice[]): ChildChoice | undefined {
  return choices.length === 1 ? choices[0] : undefined;
}
