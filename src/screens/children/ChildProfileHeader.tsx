import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { usePane } from '@/components/layout/SplitView';
import { Column, Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import type { AttendanceStatus } from '@/domain/attendance/attendanceStatus';
import { formatLongAge } from '@/domain/child/age';
import { getChildName } from '@/domain/child/childName';
import { formatDate } from '@/domain/time/formatDate';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayout } from '@/hooks/useLayout';
import { useToday } from '@/hooks/useNow';
import { AttendanceStatusChip } from '@/screens/attendance/AttendanceStatusChip';
import { SyncMark } from '@/screens/sync/SyncMark';
import { colors, radii, spacing } from '@/styles/tokens';
import type { Child } from '@/types/api';

import { AllergyChip } from './AllergyChip';
import { ChildAvatar } from './ChildAvatar';

interface ChildProfileHeaderProps {
  child: Child;
  status: AttendanceStatus;
  onBack?: () => void;
}

export function ChildProfileHeader({ child, status, onBack }: ChildProfileHeaderProps) {
  const navigation = useAppNavigation();
  const today = useToday();
  const { isPhone } = useLayout();
  const { gutter } = usePane();
  const insets = useSafeAreaInsets();
  const verticalPadding = isPhone ? spacing.md : spacing.xl;
  const openForm = () => navigation.navigate('ChildForm', { childId: child.id });

  const chips = (
    <Row isWrapping>
      {child.archived && <Chip label="Archived" tone="grey" icon="archive" />}
      {!child.archived && status.kind !== 'notBooked' && <AttendanceStatusChip status={status} />}
      <AllergyChip allergies={child.allergies} prefix={isPhone ? '' : 'Allergy: '} />
      {child.photoConsent ? (
        <Chip label="Photos allowed" tone="purple" icon="camera" />
      ) : (
        <Chip label="No photos" tone="grey" icon="eye-off" />
      )}
      <SyncMark recordId={child.id} />
    </Row>
  );

  return (
    <View
      style={[
        styles.header,
        { paddingBottom: gutter, paddingHorizontal: gutter, paddingTop: insets.top + verticalPadding },
      ]}
    >
      <Row gap={isPhone ? 'md' : 'lg'}>
        {onBack && <IconButton icon="arrow-back" label="Back" onPress={onBack} style={styles.backButton} />}
        <ChildAvatar child={child} size={isPhone ? 52 : 84} color={colors.surface} />
        <Column gap="xs" style={styles.text}>
          <Text variant={isPhone ? 'subheading' : 'title'} role="heading" numberOfLines={2}>
            {getChildName(child)}
          </Text>
          <Text variant={isPhone ? 'caption' : 'labelMedium'}>
            {formatLongAge(child.dob, today)}
            {!isPhone && ` · born ${formatDate(child.dob, 'year')}`}
          </Text>
          {!isPhone && chips}
        </Column>
        {isPhone ? (
          <IconButton
            icon="create-outline"
            label="Edit"
            color={colors.primary}
            onPress={openForm}
            style={styles.editButton}
          />
        ) : (
          <Button label="Edit" icon="create-outline" variant="surface" onPress={openForm} />
        )}
      </Row>
      {isPhone && chips}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    backgroundColor: colors.profileHeader,
    borderBottomLeftRadius: radii.dialog,
    borderBottomRightRadius: radii.dialog,
    gap: spacing.md,
  },
  backButton: { marginHorizontal: -spacing.sm },
  editButton: { backgroundColor: colors.surface },
  text: { flex: 1 },
});
