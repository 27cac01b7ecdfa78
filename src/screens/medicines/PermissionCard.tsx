import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { ValueRow } from '@/components/ValueRow';
import type { PermissionRecord } from '@/domain/care/careRecord';
import { formatRelativeDateTime } from '@/domain/care/describeCareRecord';
import { getNextDoseTime, listDosesOfMedicine } from '@/domain/medicine/dose';
import { formatInterval, formatPermissionDates, getPermissionStatus } from '@/domain/medicine/permission';
import { toLocalDate } from '@/domain/time/londonTime';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useNow } from '@/hooks/useNow';
import { CARE_ICONS } from '@/screens/care/careIcons';
import { CareStatusChip } from '@/screens/care/CareStatusChip';
import { SyncMark } from '@/screens/sync/SyncMark';
import { colors, radii, spacing } from '@/styles/tokens';
import type { MedicineDose } from '@/types/api';

interface PermissionCardProps {
  permission: PermissionRecord;
  /** Newest first. */
  recentDoses: readonly MedicineDose[];
  /** Undefined for a parent. */
  onGiveDose?: () => void;
}

export function PermissionCard({ permission, recentDoses, onGiveDose }: PermissionCardProps) {
  const navigation = useAppNavigation();
  const now = useNow();
  const today = toLocalDate(now);
  const { record } = permission;
  const isActive = getPermissionStatus(permission, today) === 'active';
  const [lastDose] = listDosesOfMedicine(recentDoses, record);
  const nextDoseTime = lastDose ? getNextDoseTime(lastDose, record) : now;

  return (
    <Card style={styles.card}>
      <Row gap="md">
        <IconTile {...CARE_ICONS.medicineDose} size={48} />
        <View style={styles.fill}>
          <Text variant="bodyStrong" role="heading">
            {record.medicineName}
          </Text>
          <Text variant="bodySmall" color={colors.textMuted}>
            {[record.dose, record.reason].filter(Boolean).join(' · ')}
          </Text>
        </View>
        <SyncMark recordId={record.id} />
      </Row>
      <Row>
        <CareStatusChip careRecord={permission} />
      </Row>
      <Column gap="sm" style={styles.facts}>
        <ValueRow label="How often" value={formatInterval(record.minIntervalHours)} />
        <ValueRow label="Dates" value={formatPermissionDates(record)} />
        {lastDose && <ValueRow label="Last dose" value={formatRelativeDateTime(lastDose.givenAt, today)} />}
        {isActive && nextDoseTime > now && (
          <ValueRow label="Not before" value={formatRelativeDateTime(nextDoseTime, today)} />
        )}
      </Column>
      <Row isWrapping>
        <Button
          label="Details"
          aria-label={`Details of ${record.medicineName}`}
          variant="soft"
          onPress={() => navigation.navigate('CareRecord', { entity: 'medicinePermission', recordId: record.id })}
          style={styles.button}
        />
        {onGiveDose && (
          <Button
            label="Give a dose"
            aria-label={`Give a dose of ${record.medicineName}`}
            variant={isActive ? 'primary' : 'outline'}
            onPress={onGiveDose}
            style={styles.button}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: spacing.lg },
  fill: { flex: 1 },
  facts: { backgroundColor: colors.surfaceTint, borderRadius: radii.tile, flexGrow: 1, padding: spacing.md },
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
});
