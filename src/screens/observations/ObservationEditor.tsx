import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DateField } from '@/components/form/DateField';
import { HeaderButton } from '@/components/HeaderButton';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Row } from '@/components/layout/Stack';
import { Notice } from '@/components/Notice';
import type { EditorRecords } from '@/database/queries/observations';
import { listSelectableAreaNames } from '@/domain/observation/developmentAreas';
import { formatList } from '@/domain/text/formatText';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { spacing } from '@/styles/tokens';
import { EntryPhotos } from './EntryPhotos';
import { ObservationFields } from './ObservationFields';
import { useEditorEntries } from './useEditorEntries';
import { useObservationEditor, type EditorStart, type ObservationEditorState } from './useObservationEditor';

const TITLES = { new: 'New observation', draft: 'Edit draft', shared: 'Edit observation' };

function describeSaveState({ mode, isDraftStored, canAutosave, values }: ObservationEditorState): string {
  if (mode === 'shared') {
    return 'Parents see your changes once you save';
  }
  if (values.entries.length === 0) {
    return 'Choose a child to start a draft';
  }
  if (isDraftStored) {
    return 'Draft saved · only you can see it';
  }
  return canAutosave ? 'Saving draft…' : 'Your draft saves as you type';
}

export function ObservationEditor({ start, records }: { start: EditorStart; records: EditorRecords }) {
  const navigation = useAppNavigation();
  const editor = useObservationEditor(start);
  const { deniedSource, lastPickObservationId, isPicking, toggleChild, addPhotos, removePhoto } =
    useEditorEntries(editor);
  const { mode, form, values, saveDraft, share, deleteDraft } = editor;
  const selections = values.entries.flatMap((entry) => {
    const child = records.children.find(({ id }) => id === entry.childId);
    return child ? [{ entry, child }] : [];
  });
  const childNames = formatList(selections.map(({ child }) => child.firstName));

  const header = (
    <ScreenHeader
      title={mode === 'new' ? TITLES.new : `${TITLES[mode]}: ${childNames}`}
      subtitle={describeSaveState(editor)}
      onBack={navigation.goBack}
      actions={
        (mode === 'draft' || editor.canAutosave) && (
          <HeaderButton
            icon="trash-outline"
            label="Delete draft"
            isDestructive
            onPress={() => deleteDraft.run(childNames)}
          />
        )
      }
    />
  );
  const sidePanel = (
    <>
      <Card>
        <DateField control={form.control} name="date" label="Date" maxDate={editor.today} />
      </Card>
      {selections.length === 0 && <Notice variant="info" icon="camera" message="Choose a child to add photos." />}
      {selections.map(({ entry, child }) => (
        <EntryPhotos
          key={entry.observationId}
          child={child}
          photoIds={entry.photoIds}
          isPicking={isPicking && lastPickObservationId === entry.observationId}
          deniedSource={lastPickObservationId === entry.observationId ? deniedSource : null}
          onAdd={(source) => addPhotos(entry, source)}
          onRemove={removePhoto}
        />
      ))}
    </>
  );
  const footer = (
    <Row isWrapping>
      {mode !== 'shared' && (
        <Button label="Save draft" variant="outline" size="large" onPress={saveDraft.run} style={styles.button} />
      )}
      <Button
        label={mode === 'shared' ? 'Save changes' : 'Share with parents'}
        size="large"
        isLoading={share.isRunning}
        onPress={share.run}
        style={styles.button}
      />
    </Row>
  );

  return (
    <Screen header={header} sidePanel={sidePanel} footer={footer}>
      <ObservationFields
        editor={editor}
        selectableChildren={records.children}
        areaNames={listSelectableAreaNames(records.nation, start.storedValues.areas)}
        onToggleChild={toggleChild}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
});
