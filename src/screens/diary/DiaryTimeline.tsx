import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { DiaryDay } from '@/database/queries/diary';
import { describeEntry } from '@/domain/diary/describeDiary';
import { getEntryTitle } from '@/domain/diary/diaryLabels';
import { toLocalTime } from '@/domain/time/londonTime';
import { SyncMark } from '@/screens/sync/SyncMark';
import { colors, spacing, type Tone } from '@/styles/tokens';
import type { DiaryEntry, LocalDate, Timestamp } from '@/types/api';

import { DIARY_ICONS } from './diaryIcons';

const ICON_SIZE = 40;
/** Fits the widest time at the default font scale, so that the icons line up. */
const TIME_WIDTH = 48;

interface TimelineItem {
  key: string;
  occurredAt: Timestamp;
  title: string;
  details: string[];
  icon: IconName;
  tone: Tone;
  entry?: DiaryEntry;
}

function toEntryItem(entry: DiaryEntry, today: LocalDate): TimelineItem {
  const checks = entry.checkTimes.length > 0 ? `Checked at ${entry.checkTimes.map(toLocalTime).join(', ')}` : '';
  return {
    key: entry.id,
    occurredAt: entry.occurredAt,
    title: getEntryTitle(entry),
    details: [describeEntry(entry, today), entry.note, checks].filter((detail) => detail !== ''),
    ...DIARY_ICONS[entry.kind],
    entry,
  };
}

/** Returns the day oldest first. Within one minute, an arrival comes first and a departure last. */
function listTimelineItems({ entries, visits }: DiaryDay, today: LocalDate): TimelineItem[] {
  const arrivals = visits.map(({ id, checkIn }): TimelineItem => ({
    key: `${id}:checkIn`,
    occurredAt: checkIn,
    title: 'Arrived',
    details: [],
    icon: 'sunny',
    tone: 'lime',
  }));
  const departures = visits.flatMap(({ id, checkOut }): TimelineItem[] =>
    checkOut
      ? [{ key: `${id}:checkOut`, occurredAt: checkOut, title: 'Picked up', details: [], icon: 'home', tone: 'grey' }]
      : [],
  );
  return [...arrivals, ...entries.map((entry) => toEntryItem(entry, today)), ...departures].sort((first, second) =>
    first.occurredAt.localeCompare(second.occurredAt),
  );
}

interface TimelineRowProps {
  item: TimelineItem;
  isLast: boolean;
  onEdit?: (entry: DiaryEntry) => void;
}

function TimelineRow({ item: { occurredAt, title, details, icon, tone, entry }, isLast, onEdit }: TimelineRowProps) {
  const { fontScale } = useWindowDimensions();
  const time = toLocalTime(occurredAt);
  const content = (
    <>
      <Text variant="label" color={colors.primary} style={[styles.time, { minWidth: TIME_WIDTH * fontScale }]}>
        {time}
      </Text>
      <View style={styles.track}>
        <IconTile icon={icon} tone={tone} size={ICON_SIZE} />
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={[styles.text, details.length === 0 && styles.titleOnly, !isLast && styles.spaced]}>
        <Text variant="bodyStrong">{title}</Text>
        {details.map((detail, index) => (
          <Text key={index} variant="bodySmall" color={index === 0 ? colors.text : colors.textMuted}>
            {detail}
          </Text>
        ))}
      </View>
    </>
  );

  if (!entry || !onEdit) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      aria-label={`Edit ${title} at ${time}, ${details.join(', ')}`}
      onPress={() => onEdit(entry)}
      style={styles.row}
    >
      {content}
      <View style={styles.marks}>
        <SyncMark recordId={entry.id} />
        <Icon name="create-outline" color={colors.textMuted} />
      </View>
    </Touchable>
  );
}

interface DiaryTimelineProps extends Pick<TimelineRowProps, 'onEdit'> {
  day: DiaryDay;
  today: LocalDate;
}

export function DiaryTimeline({ day, today, onEdit }: DiaryTimelineProps) {
  const items = listTimelineItems(day, today);
  return (
    <View>
      {items.map((item, index) => (
        <TimelineRow key={item.key} item={item} isLast={index === items.length - 1} onEdit={onEdit} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, minHeight: 48 },
  time: { paddingTop: 10 },
  track: { alignItems: 'center' },
  connector: { backgroundColor: colors.border, borderRadius: 1, flex: 1, marginVertical: spacing.xs, width: 2 },
  text: { flex: 1 },
  titleOnly: { paddingTop: 9 },
  spaced: { minHeight: ICON_SIZE + spacing.xl, paddingBottom: spacing.lg + spacing.xs },
  marks: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm, height: ICON_SIZE },
});
