import { ChoiceChips } from '@/components/ChoiceChips';
import { FieldFrame } from '@/components/form/FieldFrame';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { RATIO_EXCEPTION_LABELS } from '@/domain/ratio/ageGroups';
import type { CapacityWarning } from '@/screens/attendance/useVisitSave';
import { colors } from '@/styles/tokens';
import type { RatioException } from '@/types/api';

const EXCEPTION_LABEL = 'Does an exception apply?';
const EXCEPTION_OPTIONS = [
  ...Object.entries(RATIO_EXCEPTION_LABELS).map(([value, label]) => ({ value: value as RatioException, label })),
  { value: undefined, label: 'No exception' },
];

/** The second step of a check-in that exceeds capacity or a ratio. */
export function LimitWarningStep({ warning }: { warning: CapacityWarning }) {
  const { message, admission } = warning.error;
  const isOverCapacity = admission.headCount > admission.capacity;
  return (
    <>
      <Notice
        variant="warning"
        title={isOverCapacity ? 'This takes you over capacity' : 'This takes you over your ratios'}
        message={message}
      />
      {admission.allowsException && (
        <FieldFrame label={EXCEPTION_LABEL}>
          <ChoiceChips
            label={EXCEPTION_LABEL}
            options={EXCEPTION_OPTIONS}
            value={warning.exception}
            onChange={warning.setException}
          />
        </FieldFrame>
      )}
      <Text variant="bodySmall" color={colors.textMuted}>
        If you carry on, Wellies keeps a note of it with your name and the time.
      </Text>
    </>
  );
}
