import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DividedList } from '@/components/DividedList';
import { QueryFallback } from '@/components/QueryFallback';
import { listBookEntries, type EntryFilter } from '@/database/queries/bookEntries';
import { getTaxYearRange, type TaxYear } from '@/domain/tax/taxYear';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { BookEntryRow, getEntryKey } from './BookEntryRow';
import { useEntryEditor } from './useEntryEditor';

const ENTRY_COUNT = 6;

export function LatestEntriesCard({ taxYear }: { taxYear: TaxYear }) {
  const navigation = useAppNavigation();
  const { openEntry, dialog } = useEntryEditor();
  const filter: EntryFilter = { figure: 'profit', range: getTaxYearRange(taxYear) };
  const { data: entries, error, retry } = useLiveQuery(listBookEntries, filter, ENTRY_COUNT);
  const openAllEntries = () => navigation.navigate('BookEntries', { taxYear, figure: 'profit' });

  return (
    <Card variant="list" title="Latest" action={<Button label="See all" variant="text" onPress={openAllEntries} />}>
      {!entries && <QueryFallback error={error} onRetry={retry} />}
      <DividedList>
        {entries?.map((entry) => (
          <BookEntryRow key={getEntryKey(entry)} entry={entry} onPress={openEntry} />
        ))}
      </DividedList>
      {dialog}
    </Card>
  );
}
