import { useMemo, useState } from 'react';
import { requestConfirmation } from '@/components/overlay/confirmation';
import { importChildren } from '@/database/commands/childImport';
import { listAllChildren } from '@/database/queries/children';
import { assignColumn, CHILD_HEADINGS, type ChildField } from '@/domain/childImport/childColumns';
import { previewChildren } from '@/domain/childImport/previewChildren';
import { mapColumns } from '@/domain/csv/headings';
import type { CsvTable } from '@/domain/csv/readCsv';
import { formatCount } from '@/domain/text/formatText';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useToday } from '@/hooks/useNow';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { ImportCounts } from './ChildImportResult';

function confirmOmission(invalidCount: number): Promise<boolean> {
  return requestConfirmation({
    title: `Leave out ${formatCount(invalidCount, 'row')}?`,
    message:
      'Anyone marked “To fix” won’t be added. You can fix your spreadsheet and import it again later: nobody is added twice.',
    confirmLabel: 'Add the rest',
    cancelLabel: 'Go back',
  });
}

export function useChildImport(table: CsvTable, onImported: (counts: ImportCounts) => void) {
  const { database } = useWorkspace();
  const today = useToday();
  const { data: storedChildren, error, retry } = useLiveQuery(listAllChildren);
  const [columns, setColumns] = useState(() => mapColumns(table.headings, CHILD_HEADINGS));
  const rows = useMemo(
    () => storedChildren && previewChildren(table, columns, storedChildren, today),
    [table, columns, storedChildren, today],
  );
  const readyChildren = rows?.flatMap((row) => (row.status === 'ready' ? [row.child] : [])) ?? [];
  const invalidCount = rows?.filter(({ status }) => status === 'invalid').length ?? 0;

  const save = useAsyncAction(async () => {
    if (invalidCount > 0 && !(await confirmOmission(invalidCount))) {
      return;
    }
    const addedCount = await database.write((writer) => importChildren(writer, readyChildren));
    onImported({ addedCount, invalidCount });
  });

  return {
    columns,
    setColumnField: (columnIndex: number, field: ChildField | null) =>
      setColumns(assignColumn(columns, columnIndex, field)),
    rows,
    readyCount: readyChildren.length,
    invalidCount,
    error,
    retry,
    save,
  };
}
