import { useFieldArray, useWatch } from 'react-hook-form';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FieldRow } from '@/components/form/FieldRow';
import { EmailField, TextField } from '@/components/form/TextField';
import { ToggleField } from '@/components/form/ToggleField';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { showActionMenu } from '@/components/overlay/actionMenu';
import { buildFamilyMemberValues, type StoredChild } from '@/domain/child/childForm';
import { getChildName } from '@/domain/child/childName';
import type { FamilyMember } from '@/domain/child/family';
import { formatList } from '@/domain/text/formatText';
import type { Id } from '@/types/api';

import type { ChildFormControl } from './childFormControl';

interface FamilyFieldsProps {
  control: ChildFormControl;
  otherChildren: StoredChild[];
}

function FamilyMemberFields({ control, index }: { control: ChildFormControl; index: number }) {
  const wordProps = { control, autoCapitalize: 'words', autoCorrect: false } as const;
  return (
    <>
      <FieldRow>
        <TextField {...wordProps} name={`family.${index}.name`} label="Full name" />
        <TextField
          {...wordProps}
          name={`family.${index}.relationship`}
          label="Relationship"
          placeholder="Mum, Dad, Grandma…"
        />
      </FieldRow>
      <FieldRow>
        <EmailField control={control} name={`family.${index}.email`} label="Email" />
        <TextField control={control} name={`family.${index}.phone`} label="Phone" icon="call-outline" inputMode="tel" />
      </FieldRow>
      <TextField
        control={control}
        name={`family.${index}.paymentReference`}
        label="Tax-Free Childcare reference (optional)"
        hint="Like AJON12345TFC. It’s how their payments show on your bank statement."
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <ToggleField
        control={control}
        name={`family.${index}.receivesInvoices`}
        label="Receives invoices"
        description="Invoices for this child go to their email."
      />
    </>
  );
}

export function FamilyFields({ control, otherChildren }: FamilyFieldsProps) {
  const { fields, append, remove, replace } = useFieldArray({ control, name: 'family' });
  const members = useWatch({ control, name: 'family' });
  const isListed = ({ guardian }: FamilyMember) => fields.some(({ guardianId }) => guardianId === guardian.id);
  const shareableFamilies = otherChildren.filter(({ family }) => !family.every(isListed));

  function listSiblingNames(guardianId: Id | null): string[] {
    return otherChildren
      .filter(({ family }) => family.some(({ guardian }) => guardian.id === guardianId))
      .map(({ child }) => child.firstName);
  }

  function addFamily(family: FamilyMember[]) {
    const filledMembers = members.filter(({ name, email, phone }) => `${name}${email}${phone}`.trim() !== '');
    const newMembers = family.filter((member) => !isListed(member));
    replace([...filledMembers, ...newMembers.map(({ guardian }) => buildFamilyMemberValues(guardian))]);
  }

  function chooseSibling() {
    showActionMenu({
      title: 'Whose brother or sister?',
      subtitle: 'They’ll share the same parents and carers.',
      actions: shareableFamilies.map(({ child, family }) => ({
        label: getChildName(child),
        description: formatList(family.map(({ guardian }) => guardian.name)),
        icon: 'people',
        onPress: () => addFamily(family),
      })),
    });
  }

  return (
    <>
      {shareableFamilies.length > 0 && (
        <Button
          label="Use a brother or sister’s family"
          icon="people-outline"
          variant="outline"
          onPress={chooseSibling}
        />
      )}
      {fields.map(({ id, guardianId }, index) => {
        const title = fields.length === 1 ? 'Parent or carer' : `Parent or carer ${index + 1}`;
        const siblingNames = listSiblingNames(guardianId);
        return (
          <Card
            key={id}
            variant="form"
            title={title}
            action={
              fields.length > 1 && (
                <IconButton
                  icon="trash-outline"
                  variant="filled"
                  label={`Remove ${title.toLowerCase()}`}
                  onPress={() => remove(index)}
                />
              )
            }
          >
            {siblingNames.length > 0 && (
              <Notice
                variant="info"
                icon="people"
                message={`Contact details are shared with ${formatList(siblingNames)}.`}
              />
            )}
            <FamilyMemberFields control={control} index={index} />
          </Card>
        );
      })}
      <Button
        label="Add another parent or carer"
        icon="add"
        variant="dashed"
        onPress={() => append(buildFamilyMemberValues())}
      />
    </>
  );
}
