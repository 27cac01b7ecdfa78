import { useState } from 'react';
import { getEditorRecords, type EditorRecords } from '@/database/queries/observations';
import {
  appendPhotos,
  createBlankForm,
  toObservationForm,
  type ObservationForm,
} from '@/domain/observation/observationForm';
import { useAdapters } from '@/hooks/useAdapters';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useToday } from '@/hooks/useNow';
import type { ScreenProps } from '@/navigation/routes';
import type { Id, LocalDate } from '@/types/api';
import { ObservationEditor } from './ObservationEditor';
import { ObservationPlaceholder } from './ObservationPlaceholder';
import type { EditorStart } from './useObservationEditor';

interface ObservationEditorParams {
  /** Selects a child for a new observation. */
  childId?: Id;
  /** The observation to edit, or the several that one note was being written for. */
  observationIds?: Id[];
  recoveredValues?: ObservationForm;
  recoveredPhotos?: { observationId: Id; photoIds: Id[] };
}

/** Returns null if the observations to edit no longer exist. */
function createEditorStart(
  { childId, observationIds, recoveredValues, recoveredPhotos }: ObservationEditorParams,
  { observations: [first, ...others] }: EditorRecords,
  today: LocalDate,
  createId: () => Id,
): EditorStart | null {
  if (!observationIds) {
    const blankValues = createBlankForm(today, childId ? [{ childId, observationId: createId(), photoIds: [] }] : []);
    return { mode: 'new', storedValues: blankValues, initialValues: blankValues };
  }
  if (!first) {
    return null;
  }
  const storedValues = toObservationForm([first, ...others]);
  const values = recoveredValues ?? storedValues;
  const entries = recoveredPhotos
    ? appendPhotos(values.entries, recoveredPhotos.observationId, recoveredPhotos.photoIds)
    : values.entries;
  return { mode: first.status, storedValues, initialValues: { ...values, entries } };
}

function LoadedEditor({ params, records }: { params: ObservationEditorParams; records: EditorRecords }) {
  const today = useToday();
  const { createId } = useAdapters();
  // The form starts from the first result. Later ones, which include its own saves, must not reset it.
  const [start] = useState(() => createEditorStart(params, records, today, createId));
  return start ? <ObservationEditor start={start} records={records} /> : <ObservationPlaceholder isMissing />;
}

export function ObservationEditorScreen({ route: { params } }: ScreenProps<ObservationEditorParams>) {
  const childIds = params.childId ? [params.childId] : [];
  const { data: records, error, retry } = useLiveQuery(getEditorRecords, childIds, params.observationIds ?? []);
  return records ? (
    <LoadedEditor key={JSON.stringify(params)} params={params} records={records} />
  ) : (
    <ObservationPlaceholder error={error} onRetry={retry} />
  );
}
