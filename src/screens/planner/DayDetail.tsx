import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Column, Row } from '@/components/layout/Stack';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { formatClash, isExceeded } from '@/domain/planner/occupancy';
import { findClosedLabel, type PlannerDay } from '@/domain/planner/plannerDay';
import { AGE_GROUP_LABELS } from '@/domain/ratio/ageGroups';
import { formatDateRange, formatTimeRange } from '@/domain/time/formatDate';
import { colors, spacing } from '@/styles/tokens';
import type { LocalDate } from '@/types/api';

import { DayTimeline } from './DayTimeline';
import type { PlannerActions } from './usePlannerActions';

export function formatDayEyebrow({ date, term }: PlannerDay, today: LocalDate): string | undefined {
  return [date === today && 'Today', term?.name].filter(Boolean).join(' · ') || undefined;
}

function PeakUsages({ day }: { day: PlannerDay }) {
  return (
    <Column gap="sm">
      <Text variant="caption" color={colors.textMuted}>
        Most at once, against your limits
      </Text>
      <Row isWrapping gap="xs">
        {day.peakUsages.map((usage) => {
          const { limitKind, occupants, maximum } = usage;
          const label = `${limitKind === 'capacity' ? 'Places' : AGE_GROUP_LABELS[limitKind]} ${occupants.length}/${maximum}`;
          return isExceeded(usage) ? (
            <Chip key={limitKind} label={label} tone="red" icon="warning" />
          ) : (
            <Chip key={limitKind} label={label} tone="grey" />
          );
        })}
      </Row>
    </Column>
  );
}

export function DayDetail({ day, actions }: { day: PlannerDay; actions: PlannerActions }) {
  const { date, closure, bankHoliday, clashes, entries } = day;
  const isClosed = findClosedLabel(day) !== undefined;
  const buttonProps = { variant: 'soft', style: styles.button } as const;

  return (
    <>
      {closure && (
        <Notice
          variant="info"
          icon="lock-closed"
          title={`Closed ${formatDateRange(closure)}`}
          message={closure.reason || 'Nobody is expected.'}
        />
      )}
      {bankHoliday !== undefined && (
        <Notice
          variant="info"
          icon="flag"
          title={bankHoliday}
          message="A bank holiday. To have a child anyway, add an extra day."
        />
      )}
      {clashes.map((clash) => (
        <Notice
          key={clash.limitKind + clash.time.start}
          variant="warning"
          title={formatTimeRange(clash.time)}
          message={`${formatClash(clash)}.`}
        />
      ))}
      {!isClosed && entries.length === 0 && (
        <Text variant="bodySmall" color={colors.textMuted}>
          Nobody’s booked.
        </Text>
      )}
      {!isClosed && entries.length > 0 && <DayTimeline day={day} onPressEntry={actions.openEntryMenu} />}
      {day.headCount > 0 && <PeakUsages day={day} />}
      <Row isWrapping>
        {closure ? (
          <Button
            {...buttonProps}
            label="Edit closure"
            icon="create-outline"
            onPress={() => actions.openClosure(date, closure)}
          />
        ) : (
          <>
            {actions.hasChildren && (
              <Button {...buttonProps} label="Extra day" icon="add" onPress={() => actions.openExtraBooking(date)} />
            )}
            <Button {...buttonProps} label="Close day" icon="lock-closed" onPress={() => actions.openClosure(date)} />
          </>
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
});
