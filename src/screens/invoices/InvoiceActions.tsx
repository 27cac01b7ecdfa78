import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from '@/components/Button';
import { Row } from '@/components/layout/Stack';
import type { NamedInvoice } from '@/database/queries/invoices';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { AsyncAction } from '@/hooks/useAsyncAction';
import { useIsOnline } from '@/hooks/useSyncState';
import { useInvoiceActions } from './useInvoiceActions';

interface OnlineButtonProps extends Pick<ButtonProps, 'label' | 'icon' | 'variant'> {
  offlineLabel: string;
  action: AsyncAction<[]>;
}

function OnlineButton({ label, offlineLabel, icon, variant = 'soft', action }: OnlineButtonProps) {
  const isOnline = useIsOnline();
  return (
    <Button
      label={isOnline ? label : offlineLabel}
      icon={isOnline ? icon : 'cloud-offline-outline'}
      variant={variant}
      isDisabled={!isOnline}
      isLoading={action.isRunning}
      onPress={action.run}
      style={styles.button}
    />
  );
}

export function InvoiceActions({ invoice, onDeleted }: { invoice: NamedInvoice; onDeleted?: () => void }) {
  const navigation = useAppNavigation();
  const { shareAction, resendAction, voidAction, deleteAction } = useInvoiceActions(invoice, onDeleted);
  const isDraft = invoice.status === 'draft';
  const isSent = invoice.status === 'sent';

  return (
    <Row isWrapping>
      {isDraft && (
        <Button
          label="Edit and send"
          icon="create-outline"
          onPress={() => navigation.navigate('InvoiceBuilder', { invoiceId: invoice.id })}
          style={styles.button}
        />
      )}
      <OnlineButton label="Share PDF" offlineLabel="Connect to share" icon="share-outline" action={shareAction} />
      {isSent && (
        <OnlineButton label="Resend" offlineLabel="Connect to send" icon="mail-outline" action={resendAction} />
      )}
      {(isDraft || isSent) && (
        <OnlineButton
          label="Void"
          offlineLabel="Connect to void"
          icon="close-circle-outline"
          variant="dangerSoft"
          action={voidAction}
        />
      )}
      {isDraft && (
        <Button
          label="Delete"
          icon="trash-outline"
          variant="dangerSoft"
          onPress={deleteAction.run}
          style={styles.button}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
