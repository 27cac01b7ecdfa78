import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import type { ChildDay } from '@/database/queries/parentHome';
import { getAttendanceStatus } from '@/domain/attendance/attendanceStatus';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { AttendanceStatusChip } from '@/screens/attendance/AttendanceStatusChip';
import { ChildAvatar } from '@/screens/children/ChildAvatar';
import { DiaryPreview } from '@/screens/diary/DiaryPreview';
import { colors, spacing } from '@/styles/tokens';
import type { LocalDate } from '@/types/api';

interface ChildDayCardProps {
  day: ChildDay;
  today: LocalDate;
  unreadCount: number;
}

export function ChildDayCard({ day: { child, visits, scheduledDay, summary }, today, unreadCount }: ChildDayCardProps) {
  const navigation = useAppNavigation();
  const status = getAttendanceStatus(visits, scheduledDay.bookings, today, scheduledDay.missedKind);
  const unreadSuffix = unreadCount > 0 ? `, ${unreadCount} unread` : '';

  return (
    <Card variant="lead" style={styles.card}>
      <Row gap="md">
        <ChildAvatar child={child} size={52} />
        <View style={styles.fill}>
          <Row isWrapping justify="space-between">
            <Text variant="subheading" role="heading" style={styles.name}>
              {child.firstName}
            </Text>
            {child.archived ? (
              <Chip label="Left" tone="grey" icon="archive" />
            ) : (
              <AttendanceStatusChip status={status} />
            )}
          </Row>
          <Text variant="bodySmall" color={colors.textMuted}>
            {child.archived ? 'Past records are still here' : summary}
          </Text>
        </View>
      </Row>
      <DiaryPreview child={child} today={today} />
      <Row isWrapping>
        <Button
          label="Attendance"
          aria-label={`Attendance for ${child.firstName}`}
          icon="calendar"
          variant="soft"
          onPress={() => navigation.navigate('AttendanceHistory', { childId: child.id })}
          style={styles.button}
        />
        <View style={styles.buttonFrame}>
          <Button
            label="Message"
            aria-label={`Message about ${child.firstName}${unreadSuffix}`}
            icon="chatbubble"
            variant="soft"
            onPress={() => navigation.navigate('Thread', { childId: child.id })}
            style={styles.button}
          />
          <View aria-hidden style={styles.badge}>
            <Badge count={unreadCount} />
          </View>
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg },
  fill: { flex: 1 },
  name: { flexShrink: 1 },
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
  buttonFrame: { flexGrow: 1 },
  badge: { pointerEvents: 'none', position: 'absolute', right: -spacing.xs, top: -spacing.xs },
});
