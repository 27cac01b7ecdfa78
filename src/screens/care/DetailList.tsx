import { Column } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import type { CareDetail } from '@/domain/care/describeCareRecord';
import { colors } from '@/styles/tokens';

/** Shows each value under its label, so that long text has the full width. */
export function DetailList({ details, isCompact = false }: { details: readonly CareDetail[]; isCompact?: boolean }) {
  return (
    <Column gap={isCompact ? 'md' : 'lg'}>
      {details.map(({ label, value }) => (
        <Column key={label} gap="xs">
          <Text variant="eyebrow">{label}</Text>
          <Text variant={isCompact ? 'bodySmall' : 'body'} color={value ? colors.text : colors.textMuted} selectable>
            {value || 'None recorded'}
          </Text>
        </Column>
      ))}
    </Column>
  );
}
