import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DividedList } from '@/components/DividedList';
import { EmptyState } from '@/components/EmptyState';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Screen } from '@/components/layout/Screen';
import { Column } from '@/components/layout/Stack';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { colors, type Tone } from '@/styles/tokens';
import type { CsvFileState } from './useCsvFile';

export interface ImportStep {
  title: string;
  subtitle: string;
  icon: IconName;
  tone: Tone;
}

interface FilePromptProps {
  header: ReactNode;
  title: string;
  message: string;
  steps: ImportStep[];
  state: CsvFileState<unknown>;
  /** Rendered under the button that opens the picker. */
  secondaryAction?: ReactNode;
}

/** The screen of an importer that has no file yet: the instructions, the progress of reading, or why it failed. */
export function FilePrompt({ header, title, message, steps, state, secondaryAction }: FilePromptProps) {
  const { progress, errorMessage, chooseFile } = state;
  const stepsCard = (
    <Card variant="list" title="How it works">
      <DividedList>
        {steps.map(({ icon, tone, ...text }) => (
          <ListRow key={text.title} {...text} leading={<IconTile icon={icon} tone={tone} />} />
        ))}
      </DividedList>
    </Card>
  );

  return (
    <Screen header={header} sidePanel={stepsCard}>
      {errorMessage && (
        <Notice variant="error" title="That file couldn’t be read, so nothing was saved" message={errorMessage} />
      )}
      <Card style={styles.card}>
        {progress === null ? (
          <EmptyState title={title} message={message}>
            <Button label="Choose a CSV file" icon="document-text" size="large" onPress={chooseFile} />
            {secondaryAction}
          </EmptyState>
        ) : (
          <EmptyState title="Reading your file" message="Nothing is saved until you’ve had a look.">
            <Column gap="sm" style={styles.progress}>
              <ProgressBar label="Reading your file" progress={progress} />
              <Text variant="labelMedium" color={colors.textMuted} align="center">
                {`${Math.round(progress * 100)}%`}
              </Text>
            </Column>
          </EmptyState>
        )}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  progress: { width: 260 },
});
