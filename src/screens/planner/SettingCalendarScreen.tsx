import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { DividedList } from '@/components/DividedList';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ListRow } from '@/components/ListRow';
import { QueryFallback } from '@/components/QueryFallback';
import { Text } from '@/components/Text';
import { ValueRow } from '@/components/ValueRow';
import { getSettingCalendar } from '@/database/queries/planner';
import { NATION_NAMES } from '@/domain/setting/nations';
import { preventLineBreaks } from '@/domain/text/formatText';
import { formatDate, formatDateRange } from '@/domain/time/formatDate';
import { isInRange } from '@/domain/time/localDate';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useToday } from '@/hooks/useNow';
import { SyncMark } from '@/screens/sync/SyncMark';
import { colors } from '@/styles/tokens';
import type { Closure, Term } from '@/types/api';

import { ClosureDialog } from './ClosureDialog';
import { TermDialog } from './TermDialog';

function Explanation({ children }: { children: string }) {
  return (
    <Text variant="bodySmall" color={colors.textMuted}>
      {children}
    </Text>
  );
}

export function SettingCalendarScreen() {
  const navigation = useAppNavigation();
  const today = useToday();
  const { latestData: calendar, error, retry } = useLiveQuery(getSettingCalendar, today);
  const [dialog, setDialog] = useState<ReactNode>(null);
  const closeDialog = () => setDialog(null);
  const openTerm = (term?: Term) => setDialog(<TermDialog term={term} onClose={closeDialog} />);
  const openClosure = (closure?: Closure) =>
    setDialog(<ClosureDialog date={today} closure={closure} onClose={closeDialog} />);
  const header = <ScreenHeader eyebrow="Planner" title="Terms and closures" onBack={navigation.goBack} />;

  if (!calendar) {
    return (
      <Screen header={header}>
        <QueryFallback error={error} onRetry={retry} />
      </Screen>
    );
  }
  const { nation, terms, closures, bankHolidays } = calendar;
  return (
    <Screen
      header={header}
      sidePanel={
        <Card title={`Bank holidays in ${NATION_NAMES[nation]}`}>
          <Explanation>Nobody is expected on these, unless you add an extra day.</Explanation>
          {bankHolidays.map(({ date, name }) => (
            <ValueRow key={date} label={name} value={preventLineBreaks(formatDate(date))} />
          ))}
        </Card>
      }
    >
      <Card
        title="Closures"
        action={
          <Button label="Add" aria-label="Add a closure" icon="add" variant="soft" onPress={() => openClosure()} />
        }
      >
        {closures.length === 0 ? (
          <Explanation>
            No closures coming up. Add your holidays and training days, and families will see them.
          </Explanation>
        ) : (
          <DividedList>
            {closures.map((closure) => (
              <ListRow
                key={closure.id}
                title={formatDateRange(closure)}
                subtitle={closure.reason}
                leading={<IconTile icon="lock-closed" tone="grey" />}
                trailing={
                  <>
                    <SyncMark recordId={closure.id} />
                    <Icon name="chevron-forward" size={18} color={colors.textMuted} />
                  </>
                }
                onPress={() => openClosure(closure)}
              />
            ))}
          </DividedList>
        )}
      </Card>
      <Card
        title="Term dates"
        action={<Button label="Add" aria-label="Add term dates" icon="add" variant="soft" onPress={() => openTerm()} />}
      >
        {terms.length === 0 ? (
          <Explanation>
            You only need these for term-time bookings or term-time funding. Your council’s website lists them.
          </Explanation>
        ) : (
          <DividedList>
            {terms.map((term) => (
              <ListRow
                key={term.id}
                title={term.name}
                subtitle={formatDateRange(term)}
                leading={<IconTile icon="school" tone={term.end < today ? 'grey' : 'lime'} />}
                trailing={
                  <>
                    <SyncMark recordId={term.id} />
                    {isInRange(today, term) && <Chip label="Now" tone="teal" icon="time" />}
                    <Icon name="chevron-forward" size={18} color={colors.textMuted} />
                  </>
                }
                onPress={() => openTerm(term)}
              />
            ))}
          </DividedList>
        )}
      </Card>
      {dialog}
    </Screen>
  );
}
