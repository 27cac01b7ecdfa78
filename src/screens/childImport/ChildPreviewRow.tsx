import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { cardStyles } from '@/components/Card';
import { Chip, type ChipProps } from '@/components/Chip';
import { FieldError } from '@/components/form/FieldFrame';
import { Column, Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import type { ChildFormOutput } from '@/domain/child/childForm';
import { describeChild } from '@/domain/childImport/describeChild';
import type { PreviewRow } from '@/domain/childImport/previewChildren';
import { AllergyChip } from '@/screens/children/AllergyChip';
import { colors, spacing } from '@/styles/tokens';

const STATUS_CHIPS: Record<PreviewRow['status'], ChipProps> = {
  ready: { label: 'Ready', tone: 'teal', icon: 'checkmark-circle' },
  duplicate: { label: 'Duplicate', tone: 'grey', icon: 'copy' },
  invalid: { label: 'To fix', tone: 'red', icon: 'alert-circle' },
};

function DetailText({ text }: { text: string }) {
  return (
    <Text variant="caption" color={colors.textMuted}>
      {text}
    </Text>
  );
}

function ChildDetails({ child }: { child: ChildFormOutput }) {
  return (
    <>
      {describeChild(child).map((line) => (
        <DetailText key={line} text={line} />
      ))}
      <Row>
        <AllergyChip allergies={child.allergies} />
      </Row>
    </>
  );
}

export function ChildPreviewRow({ row }: { row: PreviewRow }) {
  const name = row.name || 'No name';
  const chip = STATUS_CHIPS[row.status];
  return (
    <Row
      role="group"
      aria-label={`Row ${row.rowNumber}, ${name}, ${chip.label}`}
      align="flex-start"
      style={[cardStyles.card, styles.card]}
    >
      <Avatar id={name} name={name} size={40} color={row.status === 'ready' ? undefined : colors.border} />
      <Column gap="xs" style={styles.fill}>
        <Row isWrapping>
          <Text variant="label" style={styles.name}>
            {name}
            <DetailText text={`  Row\u00A0${row.rowNumber}`} />
          </Text>
          <Chip {...chip} />
        </Row>
        {row.status === 'ready' && <ChildDetails child={row.child} />}
        {row.status === 'duplicate' && row.problems.map((problem) => <DetailText key={problem} text={problem} />)}
        {row.status === 'invalid' && row.problems.map((problem) => <FieldError key={problem} message={problem} />)}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  fill: { flex: 1 },
  name: { flexBasis: 140, flexGrow: 1, flexShrink: 1, minWidth: 0 },
});
