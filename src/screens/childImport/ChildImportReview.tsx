import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ErrorState } from '@/components/ErrorState';
import { PagedList } from '@/components/layout/PagedList';
import { Notice } from '@/components/Notice';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { ValueRow } from '@/components/ValueRow';
import { findColumnField, getFieldLabel, listFileColumns, listMissingFields } from '@/domain/childImport/childColumns';
import type { CsvTable } from '@/domain/csv/readCsv';
import { formatCount, formatList } from '@/domain/text/formatText';
import { ReviewScreen } from '@/screens/csv/ReviewScreen';
import { colors } from '@/styles/tokens';
import type { ImportCounts } from './ChildImportResult';
import { ChildPreviewRow } from './ChildPreviewRow';
import { ColumnRow } from './ColumnRow';
import { useChildImport } from './useChildImport';

const VIEW_OPTIONS = [
  { value: 'children', label: 'Children' },
  { value: 'columns', label: 'Columns' },
];

interface ChildImportReviewProps {
  header: ReactNode;
  table: CsvTable;
  onImported: (counts: ImportCounts) => void;
}

export function ChildImportReview({ header, table, onImported }: ChildImportReviewProps) {
  const { columns, setColumnField, rows, readyCount, invalidCount, error, retry, save } = useChildImport(
    table,
    onImported,
  );
  const missingLabels = listMissingFields(columns).map(getFieldLabel);
  const [view, setView] = useState(missingLabels.length > 0 ? 'columns' : 'children');
  const fileColumns = listFileColumns(table);
  const unusedHeadings = fileColumns
    .filter(({ index }) => !findColumnField(columns, index))
    .map(({ heading }) => heading);
  const duplicateCount = (rows?.length ?? 0) - readyCount - invalidCount;
  const childCountText = formatCount(readyCount, 'child', 'children');

  const summary = (
    <>
      <Card variant="lead" eyebrow="Ready to add">
        <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
          {childCountText}
        </Text>
        {duplicateCount > 0 && <ValueRow label="Duplicates" value={String(duplicateCount)} />}
        {invalidCount > 0 && (
          <>
            <ValueRow label="Rows to fix" value={String(invalidCount)} />
            <Text variant="caption" color={colors.textMuted}>
              These are left out. Fix them in your spreadsheet and import it again: nobody is added twice.
            </Text>
          </>
        )}
      </Card>
      {missingLabels.length > 0 ? (
        <Notice
          variant="warning"
          title="Choose the missing columns"
          message={`Every child needs: ${formatList(missingLabels)}.`}
        />
      ) : (
        unusedHeadings.length > 0 && (
          <Notice
            variant="info"
            title="Not imported"
            message={`${formatList(unusedHeadings)}. You can change this under Columns.`}
          />
        )
      )}
    </>
  );

  return (
    <ReviewScreen
      header={header}
      summary={summary}
      filter={<SegmentedControl role="tab" label="Check" options={VIEW_OPTIONS} value={view} onChange={setView} />}
      footer={
        <Button
          label={readyCount > 0 ? `Add ${childCountText}` : 'Nobody to add yet'}
          icon="person-add"
          size="large"
          isDisabled={readyCount === 0}
          isLoading={save.isRunning}
          onPress={save.run}
        />
      }
      renderList={(listHeader) =>
        view === 'columns' ? (
          <PagedList
            key={view}
            items={fileColumns}
            getKey={({ index }) => String(index)}
            renderItem={(column) => (
              <ColumnRow
                column={column}
                field={findColumnField(columns, column.index)}
                onChange={(field) => setColumnField(column.index, field)}
              />
            )}
            header={listHeader}
          />
        ) : (
          <PagedList
            key={view}
            items={error ? [] : rows}
            getKey={({ rowNumber }) => String(rowNumber)}
            renderItem={(row) => <ChildPreviewRow row={row} />}
            header={listHeader}
            emptyState={<ErrorState onRetry={retry} />}
          />
        )
      }
    />
  );
}
