import { useController } from 'react-hook-form';
import { Card } from '@/components/Card';
import { MultiChoiceChips } from '@/components/ChoiceChips';
import { ChoiceField } from '@/components/form/ChoiceField';
import { FieldFrame } from '@/components/form/FieldFrame';
import { TextField } from '@/components/form/TextField';
import { useScrollOnFocus } from '@/components/layout/ScrollArea';
import { getShortChildName } from '@/domain/child/childName';
import { ChildAvatar } from '@/screens/children/ChildAvatar';
import type { Child, Id } from '@/types/api';
import type { ObservationEditorState } from './useObservationEditor';

interface ObservationFieldsProps {
  editor: ObservationEditorState;
  selectableChildren: Child[];
  areaNames: string[];
  onToggleChild: (child: Child) => void;
}

export function ObservationFields({ editor, selectableChildren, areaNames, onToggleChild }: ObservationFieldsProps) {
  const { control } = editor.form;
  const { field, fieldState } = useController({ control, name: 'entries' });
  const childFrameRef = useScrollOnFocus(field.ref);
  const selectedIds = editor.values.entries.map((entry) => entry.childId);

  function selectChildren(childIds: Id[]) {
    selectableChildren
      .filter(({ id }) => childIds.includes(id) !== selectedIds.includes(id))
      .forEach((child) => onToggleChild(child));
  }

  return (
    <>
      {editor.mode === 'new' && (
        <Card>
          <FieldFrame
            ref={childFrameRef}
            label="Who is it about?"
            errorMessage={fieldState.error?.message}
            hint={
              selectedIds.length > 1
                ? 'Each child gets their own copy. Every family reads the same note, so take care with names.'
                : undefined
            }
          >
            <MultiChoiceChips
              label="Who is it about?"
              options={selectableChildren.map((child) => ({
                value: child.id,
                label: getShortChildName(child),
                leading: <ChildAvatar child={child} size={28} />,
              }))}
              values={selectedIds}
              onChange={selectChildren}
            />
          </FieldFrame>
        </Card>
      )}
      <Card>
        <TextField
          control={control}
          name="note"
          label="What did you see?"
          placeholder="What they did, what they said, and how they felt"
          multiline
        />
        <ChoiceField
          control={control}
          name="areas"
          label="Areas of development"
          variant="multiple"
          options={areaNames.map((name) => ({ value: name, label: name }))}
        />
        <TextField
          control={control}
          name="nextStep"
          label="Next step (optional)"
          placeholder="Something to try next, here or at home"
          multiline
        />
      </Card>
    </>
  );
}
