import { StyleSheet, View } from 'react-native';

import { DividedList } from '@/components/DividedList';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { QueryFallback } from '@/components/QueryFallback';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { getEnquiryAnswer } from '@/database/queries/planner';
import { formatBookedDays } from '@/domain/child/bookings';
import { formatPence } from '@/domain/money/pence';
import { ENQUIRY_HORIZON_YEARS, type EnquiryAnswer, type EnquiryClash } from '@/domain/planner/enquiry';
import { getWeeklyIncome, type EnquiryOutput } from '@/domain/planner/enquiryForm';
import { formatClash } from '@/domain/planner/occupancy';
import { formatCount, formatList } from '@/domain/text/formatText';
import { formatDate } from '@/domain/time/formatDate';
import type { DateRange } from '@/domain/time/localDate';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { colors, radii, spacing, tones } from '@/styles/tokens';
import type { LocalDate } from '@/types/api';

function describeAnswer({ startDate, range, reasons }: EnquiryAnswer, today: LocalDate) {
  if (startDate === null) {
    const detail = `Nothing frees these hours in the next ${ENQUIRY_HORIZON_YEARS} years. Try other days or times.`;
    return { tone: 'red', icon: 'close-circle', eyebrow: 'Not on these hours', title: 'No space', detail } as const;
  }
  const title = startDate === today ? 'Today' : formatDate(startDate, 'longYear');
  if (startDate === range.start) {
    const detail = 'They fit your capacity and your ratios.';
    return { tone: 'lime', icon: 'checkmark-circle', eyebrow: 'Yes, from', title, detail } as const;
  }
  const detail = reasons.length > 0 ? `${formatList(reasons)}.` : '';
  return { tone: 'yellow', icon: 'time', eyebrow: 'Not yet. First space', title, detail } as const;
}

function formatClashDetail({ weekdays, range, firstNames }: EnquiryClash, checkedRange: DateRange): string {
  const datesText = [
    formatBookedDays(weekdays.map((weekday) => ({ weekday }))),
    range.start > checkedRange.start && `from ${formatDate(range.start, 'year')}`,
    range.end < checkedRange.end && `until ${formatDate(range.end, 'year')}`,
  ]
    .filter(Boolean)
    .join(' ');
  return firstNames.length > 0 ? `${datesText}, with ${formatList(firstNames)}` : datesText;
}

export function EnquiryResult({ enquiry, today }: { enquiry: EnquiryOutput; today: LocalDate }) {
  const { ratePence, ...request } = enquiry;
  const { data: answer, error, retry } = useLiveQuery(getEnquiryAnswer, request, today);
  if (!answer) {
    return <QueryFallback error={error} onRetry={retry} skeleton={<Skeleton height={260} />} />;
  }
  const { tone, icon, eyebrow, title, detail } = describeAnswer(answer, today);
  const { text, fill } = tones[tone];
  const { hoursHundredths, incomePence } = getWeeklyIncome(enquiry.bookings, ratePence);

  return (
    <>
      <View aria-live="polite" style={[styles.answer, { backgroundColor: fill }]}>
        <Icon name={icon} size={36} color={text} />
        <Text variant="eyebrow" color={text} align="center">
          {eyebrow}
        </Text>
        <Text variant="heading" role="heading" align="center">
          {title}
        </Text>
        <Text variant="bodySmall" color={text} align="center">
          {detail}
        </Text>
      </View>
      <DividedList>
        <ListRow
          title={`${formatPence(incomePence)} a week`}
          subtitle={`${formatCount(hoursHundredths / 100, 'hour')} at ${formatPence(ratePence)}`}
          leading={<IconTile icon="wallet" tone="teal" />}
        />
        {answer.clashes.map((clash) => (
          <ListRow
            key={clash.limitKind + clash.range.start}
            title={formatClash(clash)}
            subtitle={formatClashDetail(clash, answer.range)}
            leading={<IconTile icon="warning" tone="red" />}
          />
        ))}
      </DividedList>
      <Text variant="caption" color={colors.textMuted}>
        Guidance only, from your usual bookings and the ratios in Settings. Ratio exceptions aren’t included.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  answer: {
    alignItems: 'center',
    borderRadius: radii.tile,
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xl,
  },
});
