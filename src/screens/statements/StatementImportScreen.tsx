import { HeaderButton } from '@/components/HeaderButton';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { readStatement } from '@/domain/statement/readStatement';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { FilePrompt, type ImportStep } from '@/screens/csv/FilePrompt';
import { useCsvFile } from '@/screens/csv/useCsvFile';
import { StatementReview } from './StatementReview';

const STEPS: ImportStep[] = [
  {
    title: 'Download your statement',
    subtitle: 'In your bank’s app or website, export your transactions as CSV.',
    icon: 'download',
    tone: 'purple',
  },
  {
    title: 'Check the matches',
    subtitle: 'By invoice number, Tax-Free Childcare reference, or name and amount.',
    icon: 'git-compare',
    tone: 'yellow',
  },
  {
    title: 'Nothing counts twice',
    subtitle: 'Statements can overlap, and payments you’ve recorded are recognised.',
    icon: 'checkmark-done',
    tone: 'lime',
  },
  {
    title: 'The file stays on this device',
    subtitle: 'Only the payments you confirm are saved.',
    icon: 'lock-closed',
    tone: 'teal',
  },
];

export function StatementImportScreen() {
  const navigation = useAppNavigation();
  const state = useCsvFile(readStatement);
  const { file } = state;
  const header = (
    <ScreenHeader
      title="Bank statement"
      subtitle={file?.name}
      onBack={navigation.goBack}
      actions={
        file && <HeaderButton icon="folder-open-outline" label="Choose another file" onPress={state.chooseFile} />
      }
    />
  );

  return file ? (
    <StatementReview header={header} statement={file.content} />
  ) : (
    <FilePrompt
      header={header}
      title="See who has paid"
      message="Choose a statement from your bank, and Wellies matches the money in to your invoices."
      steps={STEPS}
      state={state}
    />
  );
}
