import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { z } from 'zod';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DividedList } from '@/components/DividedList';
import { FormDialog } from '@/components/form/FormDialog';
import { Column, Row } from '@/components/layout/Stack';
import { showToast } from '@/components/overlay/toast';
import { Text } from '@/components/Text';
import { ValueRow } from '@/components/ValueRow';
import { pickEditedFields } from '@/domain/pickEditedFields';
import { colors, spacing } from '@/styles/tokens';
import type { Setting } from '@/types/api';

import { useUpdateSetting } from './useUpdateSetting';

interface SettingFormProps<Values extends FieldValues> {
  title: string;
  schema: z.ZodType<Partial<Setting>, Values>;
  defaultValues: DefaultValues<NoInfer<Values>>;
  fields: ReactNode;
  onSaved?: (setting: Setting) => void;
}

function SettingFormDialog<Values extends FieldValues>({
  title,
  schema,
  defaultValues,
  fields,
  onSaved,
  onClose,
}: SettingFormProps<Values> & { onClose: () => void }) {
  const updateSetting = useUpdateSetting();
  const [loadedFields] = useState(() => schema.safeParse(defaultValues).data);
  const form = useForm({ resolver: zodResolver(schema), defaultValues });

  async function saveChanges(values: Partial<Setting>) {
    const setting = await updateSetting(pickEditedFields(values, loadedFields));
    onClose();
    showToast({ message: `${title} saved` });
    onSaved?.(setting);
  }

  return (
    <FormDialog title={title} width="wide" form={form} onSubmit={saveChanges} onClose={onClose}>
      {fields}
    </FormDialog>
  );
}

interface SettingCardProps<Values extends FieldValues> extends SettingFormProps<Values> {
  description: string;
  /** Maps each label to its displayed value. */
  rows: Record<string, string>;
}

/** Shows a group of the setting's fields, and edits them in a dialog. */
export function SettingCard<Values extends FieldValues>({ description, rows, ...formProps }: SettingCardProps<Values>) {
  const [isEditing, setIsEditing] = useState(false);
  const { title } = formProps;
  const isBlank = Object.values(rows).every((value) => value === '');
  const actionLabel = isBlank ? 'Add' : 'Edit';

  return (
    <Card style={styles.card}>
      <Row gap="md">
        <Column gap="xs" style={styles.heading}>
          <Text variant="bodyStrong" role="heading">
            {title}
          </Text>
          <Text variant="caption" color={colors.textMuted}>
            {description}
          </Text>
        </Column>
        <Button
          label={actionLabel}
          aria-label={`${actionLabel} ${title.toLowerCase()}`}
          icon={isBlank ? 'add' : 'create-outline'}
          variant="soft"
          onPress={() => setIsEditing(true)}
        />
      </Row>
      <DividedList>
        {Object.entries(rows).map(([label, value]) => (
          <View key={label} style={styles.row}>
            <ValueRow label={label} value={value} placeholder="Not added" />
          </View>
        ))}
      </DividedList>
      {isEditing && <SettingFormDialog {...formProps} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.xs },
  heading: { flex: 1 },
  row: { paddingVertical: spacing.md },
});
