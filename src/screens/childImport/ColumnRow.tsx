import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Select } from '@/components/form/SelectField';
import { Column, Row } from '@/components/layout/Stack';
import type { Option } from '@/components/option';
import { Text } from '@/components/Text';
import { CHILD_FIELDS, getFieldLabel, type ChildField, type FileColumn } from '@/domain/childImport/childColumns';
import { colors, spacing } from '@/styles/tokens';

const FIELD_OPTIONS: Option<ChildField | null>[] = [
  { value: null, label: 'Don’t import', icon: 'remove-circle-outline' },
  ...CHILD_FIELDS.map((field) => ({ value: field, label: getFieldLabel(field) })),
];

interface ColumnRowProps {
  column: FileColumn;
  field: ChildField | null;
  onChange: (field: ChildField | null) => void;
}

export function ColumnRow({ column: { heading, examples }, field, onChange }: ColumnRowProps) {
  return (
    <Card style={styles.card}>
      <Row gap="md" isWrapping>
        <Column gap="xs" style={styles.half}>
          <Text variant="label">{heading}</Text>
          <Text variant="caption" color={colors.textMuted} numberOfLines={1}>
            {examples.join(' · ') || 'Empty'}
          </Text>
        </Column>
        <Select
          label={`What is in “${heading}”?`}
          isLabelHidden
          options={FIELD_OPTIONS}
          value={field}
          onChange={onChange}
          style={styles.half}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  half: { flexBasis: 240, flexGrow: 1, flexShrink: 1 },
});
