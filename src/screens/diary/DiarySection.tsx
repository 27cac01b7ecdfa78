import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { listChildEntries } from '@/database/queries/diary';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useToday } from '@/hooks/useNow';
import { colors } from '@/styles/tokens';
import type { Child } from '@/types/api';

import { DiaryHighlights } from './DiaryHighlights';

export function DiarySection({ child }: { child: Child }) {
  const navigation = useAppNavigation();
  const today = useToday();
  const { data: entries } = useLiveQuery(listChildEntries, child.id, today);
  return (
    <Card
      title="Daily diary"
      action={
        <Button label="Open diary" variant="soft" onPress={() => navigation.navigate('Diary', { childId: child.id })} />
      }
    >
      <DiaryHighlights childId={child.id} date={today} />
      {entries?.length === 0 && (
        <Text variant="bodySmall" color={colors.textMuted}>
          No meals, naps or nappies noted today.
        </Text>
      )}
    </Card>
  );
}
