import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { FieldRow } from '@/components/form/FieldRow';
import { Column } from '@/components/layout/Stack';
import { showToast } from '@/components/overlay/toast';
import { Text } from '@/components/Text';
import { mergeVisits } from '@/database/commands/attendance';
import type { RecordReader } from '@/database/RecordReader';
import type { RecordWriter } from '@/database/RecordWriter';
import { formatVisitTimes } from '@/domain/attendance/attendanceStatus';
import { isOverlapping } from '@/domain/attendance/visitValidation';
import { useAdapters } from '@/hooks/useAdapters';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useWorkspace } from '@/hooks/useWorkspace';
import { colors, radii, spacing } from '@/styles/tokens';
import type { Attendance, ErrorBody, Id } from '@/types/api';

/** Returns null if the rejected change is an edit, because merging discards the record. */
async function findSurvivingVisit(reader: RecordReader, rejectedId: Id, conflictingId: Id | null) {
  const isStored = await reader.findFirst('attendance', {
    where: 'id = ?',
    parameters: [rejectedId],
    excludeRejected: true,
  });
  return isStored || conflictingId === null ? null : reader.find('attendance', conflictingId);
}

function VisitSummary({ label, record }: { label: string; record: Attendance }) {
  return (
    <Column gap="xs" style={styles.summary}>
      <Text variant="eyebrow">{label}</Text>
      <Text variant="subheading">{formatVisitTimes(record)}</Text>
    </Column>
  );
}

/** Offers "Merge" for a new record that the server rejected because another device recorded the same visit. */
export function DuplicateVisitResolution({ record, error }: { record: Attendance; error: ErrorBody | null }) {
  const { database } = useWorkspace();
  const { clock } = useAdapters();
  const surviving = useLiveQuery(findSurvivingVisit, record.id, error?.conflictingRecordId ?? null).data;
  const merging = useAsyncAction(async (survivingId: Id) => {
    await database.write((writer: RecordWriter) => mergeVisits(writer, record.id, survivingId, clock.getNow()));
    showToast({ message: 'Merged into one visit' });
  });

  if (!surviving) {
    return null;
  }
  const mergedTimes = formatVisitTimes({ checkIn: surviving.checkIn, checkOut: surviving.checkOut ?? record.checkOut });
  const canMerge = isOverlapping(record, surviving);
  return (
    <>
      <FieldRow minFieldWidth={140}>
        <VisitSummary label="This device" record={record} />
        <VisitSummary label="Other device" record={surviving} />
      </FieldRow>
      <Text variant="bodySmall" color={colors.textMuted}>
        {canMerge
          ? `Merging keeps one visit, ${mergedTimes.toLowerCase()}, so the day is billed once.`
          : 'These are now separate visits. Tap Try again to keep both.'}
      </Text>
      {canMerge && (
        <Button label="Merge" icon="git-merge-outline" size="large" onPress={() => merging.run(surviving.id)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { backgroundColor: colors.surfaceTint, borderRadius: radii.tile, padding: spacing.lg },
});
