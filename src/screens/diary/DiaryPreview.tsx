import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { findLastDiaryDate } from '@/database/queries/diary';
import { formatRelativeDate } from '@/domain/time/formatDate';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { colors, sizes } from '@/styles/tokens';
import type { LocalDate, ParentChild } from '@/types/api';

import { DiaryHighlights } from './DiaryHighlights';

/** Today's summary on Parent home, with a link to the latest day. Renders nothing for a child without a diary. */
export function DiaryPreview({ child, today }: { child: ParentChild; today: LocalDate }) {
  const navigation = useAppNavigation();
  const { data: date } = useLiveQuery(findLastDiaryDate, child.id, today);
  if (!date) {
    return null;
  }
  const label = date === today ? `See ${child.firstName}’s day` : `Latest diary: ${formatRelativeDate(date, today)}`;
  return (
    <>
      <DiaryHighlights childId={child.id} date={today} />
      <Touchable
        aria-label={label}
        onPress={() => navigation.navigate('Diary', { childId: child.id, date })}
        style={styles.link}
      >
        <Row gap="sm">
          <Icon name="book" size={18} color={colors.primary} />
          <Text variant="label" color={colors.primary} style={styles.label}>
            {label}
          </Text>
          <Icon name="chevron-forward" size={18} color={colors.primary} />
        </Row>
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: 'center', marginVertical: -6, minHeight: sizes.touchTarget },
  label: { flex: 1 },
});
