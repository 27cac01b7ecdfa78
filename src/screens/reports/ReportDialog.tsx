import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { ChoiceChips } from '@/components/ChoiceChips';
import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/FieldRow';
import { FormDialog } from '@/components/form/FormDialog';
import { SelectField } from '@/components/form/SelectField';
import { IconTile } from '@/components/IconTile';
import type { Option } from '@/components/option';
import { listAllChildren } from '@/database/queries/children';
import { loadReportScope } from '@/database/queries/reports';
import type { RecordReader } from '@/database/RecordReader';
import { getChildName } from '@/domain/child/childName';
import {
  ALL_CHILDREN,
  getPresetRanges,
  reportFormSchema,
  type PresetName,
  type ReportForm,
} from '@/domain/report/reportScope';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useToday } from '@/hooks/useNow';
import { useIsOnline } from '@/hooks/useSyncState';
import { useWorkspace } from '@/hooks/useWorkspace';
import { ChildAvatar } from '@/screens/children/ChildAvatar';
import { shareReport } from '@/services/session/shareReport';
import type { Child } from '@/types/api';

import type { ReportKind } from './reportKinds';

const ALL_CHILDREN_OPTION: Option<string> = { value: ALL_CHILDREN, label: 'All children', icon: 'people' };

function toChildOption(child: Child): Option<string> {
  return {
    value: child.id,
    label: getChildName(child),
    description: child.archived ? 'Archived' : undefined,
    leading: <ChildAvatar child={child} size={28} />,
  };
}

export function ReportDialog({ kind, onClose }: { kind: ReportKind; onClose: () => void }) {
  const workspace = useWorkspace();
  const isOnline = useIsOnline();
  const today = useToday();
  const childOptions = (useLiveQuery(listAllChildren).data ?? []).map(toChildOption);
  const presetRanges = getPresetRanges(today);
  const presetNames = Object.keys(presetRanges) as PresetName[];
  const form = useForm<ReportForm>({
    defaultValues: { childId: kind.isForOneChild ? '' : ALL_CHILDREN, ...presetRanges[kind.defaultPreset] },
    resolver: zodResolver(reportFormSchema),
  });
  const { control } = form;
  const [start, end] = useWatch({ control, name: ['start', 'end'] });

  async function createPdf(values: ReportForm) {
    const report = await workspace.database.read(async (reader: RecordReader) =>
      kind.loadReport(reader, await loadReportScope(reader, values, today)),
    );
    await shareReport(workspace, report, `${report.title} ${values.start} to ${values.end}`);
    onClose();
  }

  return (
    <FormDialog
      title={kind.title}
      subtitle={kind.description}
      leading={<IconTile icon={kind.icon} tone={kind.tone} size={52} />}
      width="wide"
      form={form}
      submitLabel={isOnline ? 'Create PDF' : 'Connect to create'}
      isSubmitDisabled={!isOnline}
      onSubmit={createPdf}
      onClose={onClose}
    >
      <SelectField
        control={control}
        name="childId"
        label="Child"
        placeholder="Choose a child"
        options={kind.isForOneChild ? childOptions : [ALL_CHILDREN_OPTION, ...childOptions]}
      />
      <ChoiceChips
        label="Period"
        options={presetNames.map((name) => ({ value: name, label: name }))}
        value={presetNames.find((name) => presetRanges[name].start === start && presetRanges[name].end === end)}
        onChange={(name) => form.reset({ childId: form.getValues('childId'), ...presetRanges[name] })}
      />
      <FieldRow minFieldWidth={160}>
        <DateField control={control} name="start" label="From" maxDate={today} />
        <DateField control={control} name="end" label="To" maxDate={today} />
      </FieldRow>
    </FormDialog>
  );
}
