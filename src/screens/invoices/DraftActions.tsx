import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Column, Row } from '@/components/layout/Stack';
import { ErrorNotice } from '@/components/Notice';
import { Text } from '@/components/Text';
import type { DraftFields } from '@/domain/billing/buildDraft';
import { getDraftError } from '@/domain/invoice/draftValidation';
import { formatPence } from '@/domain/money/pence';
import type { AsyncAction } from '@/hooks/useAsyncAction';
import { useLayout } from '@/hooks/useLayout';
import { useIsOnline } from '@/hooks/useSyncState';
import { colors } from '@/styles/tokens';
import type { Guardian } from '@/types/api';

interface DraftActionsProps {
  /** Undefined while there is no draft to save. */
  fields: DraftFields | undefined;
  recipients: Guardian[];
  saveAction: AsyncAction<[DraftFields]>;
  sendAction: AsyncAction<[DraftFields, Guardian[]]>;
}

export function DraftActions({ fields, recipients, saveAction, sendAction }: DraftActionsProps) {
  const { hasTwoPanes } = useLayout();
  const isOnline = useIsOnline();
  const draftError = fields ? getDraftError(fields) : null;
  const errorMessage = draftError ?? sendAction.errorMessage;
  const isDisabled = !fields || draftError !== null || saveAction.isRunning || sendAction.isRunning;
  const ButtonStack = hasTwoPanes ? Column : Row;
  const buttonStyle = !hasTwoPanes && styles.rowButton;

  return (
    <Column gap="md">
      <ErrorNotice message={errorMessage} />
      {!hasTwoPanes && fields && (
        <Row justify="space-between">
          <Text variant="labelMedium" color={colors.textMuted}>
            Total
          </Text>
          <Text variant="subheading">{formatPence(fields.totalPence)}</Text>
        </Row>
      )}
      <ButtonStack gap="md" align="stretch">
        <Button
          label="Save draft"
          variant="outline"
          isDisabled={isDisabled}
          onPress={() => fields && saveAction.run(fields)}
          style={buttonStyle}
        />
        <Button
          label={isOnline ? 'Send' : 'Connect to send'}
          icon={isOnline ? 'paper-plane' : 'cloud-offline'}
          size="large"
          isDisabled={isDisabled || !isOnline}
          isLoading={sendAction.isRunning}
          onPress={() => fields && sendAction.run(fields, recipients)}
          style={buttonStyle}
        />
      </ButtonStack>
    </Column>
  );
}

const styles = StyleSheet.create({
  rowButton: { flexGrow: 1, flexShrink: 1 },
});
