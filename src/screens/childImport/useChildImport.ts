import { useMemo, useState } from 'react';
import { importChildren } from '@/database/commands/childImport';
import { listAllChildren } from '@/database/queries/children';
import { assignColumn, CHILD_HEADINGS, type ChildField } from '@/domain/childImport/childColumns';
import { previewChildren } from '@/domain/childImport/previewChildren';
import { mapColumns } from '@/domain/csv/headings';
import type { CsvTable } from '@/domain/csv/readCsv';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useToday } from '@/hooks/useNow';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { ImportCounts } from './ChildImportResult';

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
