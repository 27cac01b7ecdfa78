import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { colors } from '@/styles/tokens';

import type { ChildFormControl } from './childFormControl';
import { WeeklyTimesFields } from './WeeklyTimesFields';

export function BookingFields({ control }: { control: ChildFormControl }) {
  return (
    <Card title="Usual week">
      <Text variant="bodySmall" color={colors.textMuted}>
        Pick their days, and they’ll be on Today, ready to check in. Use + for a second session, such as after school.
      </Text>
      <WeeklyTimesFields control={control} />
    </Card>
  );
}
