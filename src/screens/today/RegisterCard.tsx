import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { cardStyles } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatAttendanceStatus } from '@/domain/attendance/attendanceStatus';
import type { RegisterEntry } from '@/domain/attendance/register';
import { formatAge } from '@/domain/child/age';
import { formatAllergies, hasAllergies } from '@/domain/child/allergies';
import { getChildName, getShortChildName } from '@/domain/child/childName';
import { formatTimeRange } from '@/domain/time/formatDate';
import { useLayout } from '@/hooks/useLayout';
import { AttendanceStatusChip } from '@/screens/attendance/AttendanceStatusChip';
import { AllergyChip } from '@/screens/children/AllergyChip';
import { ChildAvatar } from '@/screens/children/ChildAvatar';
import { SyncMark } from '@/screens/sync/SyncMark';
import { colors, sizes, spacing } from '@/styles/tokens';
import type { LocalDate } from '@/types/api';

interface RegisterCardProps {
  entry: RegisterEntry;
  today: LocalDate;
  onPress: (entry: RegisterEntry) => void;
  onOpenMenu: (entry: RegisterEntry) => void;
}

function formatLabel({ child, status, openRecord }: RegisterEntry): string {
  const allergyText = hasAllergies(child.allergies) ? `, allergy: ${formatAllergies(child.allergies)}` : '';
  return `${openRecord ? 'Check out' : 'Check in'} ${getChildName(child)}, ${formatAttendanceStatus(status)}${allergyText}`;
}

/** A tile on tablets, and a row on phones. Memoized, so that a check-in renders one card. */
export const RegisterCard = memo(function RegisterCard({ entry, today, onPress, onOpenMenu }: RegisterCardProps) {
  const { isPhone } = useLayout();
  const { child, bookings, records, status } = entry;
  const name = (
    <Row style={styles.name}>
      <Text variant={isPhone ? 'bodyStrong' : 'subheading'} numberOfLines={1} style={styles.name}>
        {getShortChildName(child)}
      </Text>
      <SyncMark recordId={records[records.length - 1]?.id ?? child.id} />
    </Row>
  );
  const detail = (
    <Text variant={isPhone ? 'caption' : 'bodySmall'} color={colors.textMuted}>
      {[formatAge(child.dob, today), ...bookings.map(formatTimeRange)].join(' · ')}
    </Text>
  );

  return (
    <View
      style={[cardStyles.card, styles.card, isPhone && styles.phoneCard, status.kind === 'in' && styles.presentCard]}
    >
      <Touchable
        aria-label={formatLabel(entry)}
        onPress={() => onPress(entry)}
        style={isPhone ? styles.rowTarget : styles.tileTarget}
      >
        {isPhone ? (
          <>
            <ChildAvatar child={child} />
            <Column gap="xs" style={styles.fill}>
              <Row isWrapping gap="xs" justify="space-between">
                {name}
                <AttendanceStatusChip status={status} />
              </Row>
              <Row isWrapping gap="xs" justify="space-between">
                {detail}
                <AllergyChip allergies={child.allergies} />
              </Row>
            </Column>
          </>
        ) : (
          <>
            <Row align="flex-start" justify="space-between" gap="xs" isWrapping>
              <ChildAvatar child={child} size={56} />
              <AttendanceStatusChip status={status} />
            </Row>
            <View style={styles.tileText}>
              {name}
              {detail}
            </View>
            <Row style={styles.tileFooter}>
              <AllergyChip allergies={child.allergies} />
            </Row>
          </>
        )}
      </Touchable>
      <IconButton
        icon={isPhone ? 'ellipsis-vertical' : 'ellipsis-horizontal'}
        label={`More for ${getChildName(child)}`}
        color={colors.textMuted}
        onPress={() => onOpenMenu(entry)}
        style={!isPhone && styles.tileMenuButton}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, padding: 0 },
  phoneCard: { alignItems: 'center', flexDirection: 'row' },
  // An inset shadow thickens the border without moving the content.
  presentCard: { borderColor: colors.accent, boxShadow: `inset 0 0 0 1px ${colors.accent}` },
  fill: { flex: 1 },
  name: { flexShrink: 1 },
  rowTarget: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: 0,
  },
  tileTarget: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  tileText: { flexGrow: 1, gap: 2 },
  tileFooter: { marginRight: sizes.touchTarget - spacing.sm, minHeight: 26 },
  tileMenuButton: { bottom: spacing.xs, position: 'absolute', right: spacing.xs },
});
