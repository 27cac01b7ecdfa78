import { useState } from 'react';
import { Button } from '@/components/Button';
import { HeaderButton } from '@/components/HeaderButton';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { buildTemplate } from '@/domain/childImport/childColumns';
import { readChildTable } from '@/domain/childImport/previewChildren';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useToday } from '@/hooks/useNow';
import { useWorkspace } from '@/hooks/useWorkspace';
import { FilePrompt, type ImportStep } from '@/screens/csv/FilePrompt';
import { useCsvFile } from '@/screens/csv/useCsvFile';
import { shareContent } from '@/services/session/shareFile';
import { ChildImportResult, type ImportCounts } from './ChildImportResult';
import { ChildImportReview } from './ChildImportReview';

const STEPS: ImportStep[] = [
  {
    title: 'One row for each child',
    subtitle: 'With their name and date of birth, and a parent’s name and email. The rest is optional.',
    icon: 'grid',
    tone: 'purple',
  },
  {
    title: 'Save it as CSV',
    subtitle: 'From Excel, Numbers or Google Sheets. In Excel, choose “CSV UTF-8”.',
    icon: 'download',
    tone: 'yellow',
  },
  {
    title: 'Check, then add',
    subtitle: 'Brothers and sisters share their parents’ details. Nobody is emailed.',
    icon: 'people',
    tone: 'teal',
  },
];

export function ChildImportScreen() {
  const navigation = useAppNavigation();
  const workspace = useWorkspace();
  const today = useToday();
  const state = useCsvFile(readChildTable);
  const [counts, setCounts] = useState<ImportCounts | null>(null);
  const templateShare = useAsyncAction(() =>
    shareContent(workspace, { fileName: 'Wellies children.csv', mimeType: 'text/csv', content: buildTemplate(today) }),
  );

  const { file } = state;
  const header = (
    <ScreenHeader
      title="Import children"
      subtitle={file?.name}
      onBack={navigation.goBack}
      actions={
        file &&
        !counts && <HeaderButton icon="folder-open-outline" label="Choose another file" onPress={state.chooseFile} />
      }
    />
  );

  if (counts) {
    return <ChildImportResult header={header} counts={counts} />;
  }
  return file ? (
    <ChildImportReview header={header} table={file.content} onImported={setCounts} />
  ) : (
    <FilePrompt
      header={header}
      title="Bring everyone with you"
      message="Use the spreadsheet you already keep, or fill in our template."
      steps={STEPS}
      state={state}
      secondaryAction={
        <Button
          label="Get the template"
          icon="share-outline"
          variant="soft"
          isLoading={templateShare.isRunning}
          onPress={templateShare.run}
        />
      }
    />
  );
}
