import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Checkbox } from '@/components/Checkbox';
import { ChoiceField } from '@/components/form/ChoiceField';
import { TextField } from '@/components/form/TextField';
import { Icon, type IconName } from '@/components/Icon';
import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatAllergies, hasAllergies } from '@/domain/child/allergies';
import { getShortChildName } from '@/domain/child/childName';
import type { DiaryCandidate, DiaryForm, NewDiaryEntry } from '@/domain/diary/diaryForm';
import { NAPPY_LABELS, PORTION_LABELS } from '@/domain/diary/diaryLabels';
import { ChildAvatar } from '@/screens/children/ChildAvatar';
import { colors, sizes, spacing, tones, type Tone } from '@/styles/tokens';
import type { DiaryKind } from '@/types/api';

const PORTION_OPTIONS = Object.entries(PORTION_LABELS).map(([value, label]) => ({ value, label }));
const NAPPY_OPTIONS = Object.entries(NAPPY_LABELS).map(([value, label]) => ({ value, label }));

interface Remark {
  text: string;
  icon: IconName;
  tone: Tone;
}

function listRemarks({ child, dietaryNeeds, isAsleep }: DiaryCandidate, kind: DiaryKind): Remark[] {
  const isFood = kind === 'meal' || kind === 'bottle';
  const remarks: Remark[] = [];
  if (isFood && hasAllergies(child.allergies)) {
    remarks.push({ text: `Allergy: ${formatAllergies(child.allergies)}`, icon: 'warning', tone: 'red' });
  }
  if (isFood && dietaryNeeds !== '') {
    remarks.push({ text: dietaryNeeds, icon: 'leaf', tone: 'lime' });
  }
  if (isAsleep) {
    remarks.push({ text: 'Asleep', icon: 'moon', tone: 'purple' });
  }
  return remarks;
}

interface DiaryChildRowProps {
  control: Control<DiaryForm, unknown, NewDiaryEntry[]>;
  index: number;
  candidate: DiaryCandidate;
  kind: DiaryKind;
  isSelectable: boolean;
}

/** One child of the form. Remarks wrap instead of being truncated, so that no allergy is hidden. */
export function DiaryChildRow({ control, index, candidate, kind, isSelectable }: DiaryChildRowProps) {
  const { value: isSelected, onChange } = useController({ control, name: `rows.${index}.isSelected` }).field;
  const name = getShortChildName(candidate.child);
  const remarks = listRemarks(candidate, kind);
  const fieldProps = { control, isLabelHidden: true, style: styles.amount };

  const identity = (
    <>
      <ChildAvatar child={candidate.child} size={40} />
      <View style={styles.text}>
        <Text variant="bodyStrong" color={isSelected ? colors.text : colors.textMuted}>
          {name}
        </Text>
        {remarks.map(({ text, icon, tone }) => (
          <Row key={icon} gap="xs" align="flex-start">
            <Icon name={icon} size={14} color={tones[tone].text} />
            <Text variant="captionStrong" color={tones[tone].text} style={styles.text}>
              {text}
            </Text>
          </Row>
        ))}
      </View>
    </>
  );

  return (
    <View style={styles.row}>
      {isSelectable ? (
        <Touchable
          role="checkbox"
          aria-label={[name, ...remarks.map(({ text }) => text)].join(', ')}
          aria-checked={isSelected}
          onPress={() => onChange(!isSelected)}
          style={styles.identity}
        >
          <Checkbox isChecked={isSelected} />
          {identity}
        </Touchable>
      ) : (
        <View style={styles.identity}>{identity}</View>
      )}
      {isSelected && kind === 'meal' && (
        <ChoiceField {...fieldProps} name={`rows.${index}.portion`} label={`${name} ate`} options={PORTION_OPTIONS} />
      )}
      {isSelected && kind === 'nappy' && (
        <ChoiceField {...fieldProps} name={`rows.${index}.nappyType`} label={`${name} nappy`} options={NAPPY_OPTIONS} />
      )}
      {isSelected && kind === 'bottle' && (
        <TextField
          {...fieldProps}
          name={`rows.${index}.millilitres`}
          label={`${name} drank`}
          placeholder="Amount drunk"
          suffix="ml"
          inputMode="numeric"
          selectTextOnFocus
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    columnGap: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingVertical: spacing.sm,
    rowGap: spacing.sm,
  },
  identity: {
    alignItems: 'center',
    flexBasis: 280,
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  text: { flex: 1 },
  amount: { flexBasis: 270, flexGrow: 1, flexShrink: 1 },
});
