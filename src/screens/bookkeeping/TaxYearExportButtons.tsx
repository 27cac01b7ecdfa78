import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Row } from '@/components/layout/Stack';
import { listBookEntries } from '@/database/queries/bookEntries';
import type { Books } from '@/domain/bookkeeping/books';
import { buildTaxYearCsv } from '@/domain/bookkeeping/taxYearCsv';
import { buildTaxYearReport } from '@/domain/bookkeeping/taxYearReport';
import { formatTaxYear, getTaxYearRange } from '@/domain/tax/taxYear';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useToday } from '@/hooks/useNow';
import { useIsOnline } from '@/hooks/useSyncState';
import { useWorkspace } from '@/hooks/useWorkspace';
import { shareContent } from '@/services/session/shareFile';
import { shareReport } from '@/services/session/shareReport';
import { spacing } from '@/styles/tokens';

export function TaxYearExportButtons({ books }: { books: Books }) {
  const workspace = useWorkspace();
  const today = useToday();
  const isOnline = useIsOnline();
  const fileName = `Accounts ${formatTaxYear(books.taxYear)}`;

  const sharePdf = useAsyncAction(() => shareReport(workspace, buildTaxYearReport(books, today), fileName));
  const shareCsv = useAsyncAction(async () => {
    const range = getTaxYearRange(books.taxYear);
    const entries = await workspace.database.read((reader) => listBookEntries(reader, { figure: 'profit', range }));
    const content = buildTaxYearCsv(books, entries.reverse());
    await shareContent(workspace, { fileName: `${fileName}.csv`, mimeType: 'text/csv', content });
  });

  return (
    <Row gap="md" isWrapping>
      <Button
        label="Share CSV"
        icon="grid-outline"
        variant="outline"
        isLoading={shareCsv.isRunning}
        onPress={shareCsv.run}
        style={styles.button}
      />
      <Button
        label={isOnline ? 'Share PDF' : 'Connect for PDF'}
        icon={isOnline ? 'share-outline' : undefined}
        isDisabled={!isOnline}
        isLoading={sharePdf.isRunning}
        onPress={sharePdf.run}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
});
