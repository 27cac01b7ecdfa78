import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { CardRow } from '@/components/layout/CardRow';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Column } from '@/components/layout/Stack';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import type { Books } from '@/domain/bookkeeping/books';
import { getShortWeekdayName } from '@/domain/child/bookings';
import { formatTaxYear, type TaxYear } from '@/domain/tax/taxYear';
import { listAveragedWeeks, type WorkedWeek } from '@/domain/tax/workedHours';
import { formatCount, preventLineBreaks } from '@/domain/text/formatText';
import { formatDateRange, formatDuration } from '@/domain/time/formatDate';
import { getWeekday } from '@/domain/time/localDate';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayout } from '@/hooks/useLayout';
import type { ScreenProps } from '@/navigation/routes';
import { colors } from '@/styles/tokens';
import { BooksLoader } from './BooksLoader';
import { LeadAmount } from './LeadAmount';

function WorkedWeekRow({ week, isAveraged }: { week: WorkedWeek; isAveraged: boolean }) {
  const days = week.days.map(
    (day) => `${getShortWeekdayName(getWeekday(day.date))} ${formatDuration(day.minuteCount)}`,
  );
  return (
    <ListRow
      title={formatDateRange(week.range)}
      subtitle={days.map(preventLineBreaks).join(' · ')}
      trailing={
        <Column gap="xs" align="flex-end">
          <Text variant="label">{formatDuration(week.minuteCount)}</Text>
          {!isAveraged && <Chip label="Part week" tone="grey" />}
        </Column>
      }
    />
  );
}

export function WorkedHoursScreen({ route: { params } }: ScreenProps<{ taxYear: TaxYear }>) {
  const navigation = useAppNavigation();
  const { hasTwoPanes } = useLayout();

  function renderScreen(content: ReactNode, sidePanel?: ReactNode) {
    const eyebrow = `Tax year ${formatTaxYear(params.taxYear)}`;
    const header = <ScreenHeader eyebrow={eyebrow} title="Hours worked" onBack={navigation.goBack} />;
    return (
      <Screen variant="fixed" header={header} sidePanel={sidePanel}>
        {content}
      </Screen>
    );
  }

  function renderBooks({ workedWeeks, registerWeeklyHours }: Books) {
    if (workedWeeks.length === 0) {
      return renderScreen(
        <EmptyState
          title="No hours in the register"
          message="Check children in and out, and your hours add up here."
        />,
      );
    }
    const averagedWeeks = listAveragedWeeks(workedWeeks);
    const averageCard = (
      <Card variant="lead" eyebrow="Average week">
        <LeadAmount amount={formatCount(registerWeeklyHours, 'hour')} />
        <Text variant="bodySmall" color={colors.textMuted}>
          {`The time that at least one child was with you, over ${formatCount(averagedWeeks.length, 'week')}. Weeks off and visits without a check-out are left out.`}
        </Text>
      </Card>
    );
    return renderScreen(
      <PagedList
        items={[...workedWeeks].reverse()}
        getKey={(week) => week.range.start}
        renderItem={(week, index) => (
          <CardRow index={index} rowCount={workedWeeks.length}>
            <WorkedWeekRow week={week} isAveraged={averagedWeeks.includes(week)} />
          </CardRow>
        )}
        separator="divider"
        header={hasTwoPanes ? undefined : averageCard}
      />,
      hasTwoPanes && averageCard,
    );
  }

  return (
    <BooksLoader taxYear={params.taxYear} renderFallback={renderScreen}>
      {renderBooks}
    </BooksLoader>
  );
}
