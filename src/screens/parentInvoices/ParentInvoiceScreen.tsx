import { useState } from 'react';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { FooterButton, FooterButtons } from '@/components/layout/FooterButtons';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { QueryFallback } from '@/components/QueryFallback';
import { Skeleton, SkeletonList } from '@/components/Skeleton';
import { findParentInvoiceDetails, type ParentInvoiceDetails } from '@/database/queries/parentInvoices';
import { getBalancePence } from '@/domain/invoice/invoiceStatus';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useIsOnline } from '@/hooks/useSyncState';
import type { ScreenProps } from '@/navigation/routes';
import { InvoiceCalendarCard } from '@/screens/invoices/InvoiceCalendarCard';
import { InvoiceLineList } from '@/screens/invoices/InvoiceLineList';
import { useShareInvoicePdf } from '@/screens/invoices/useShareInvoicePdf';
import type { Id } from '@/types/api';
import { BankDetailsDialog } from './BankDetailsDialog';
import { CardPaymentNotice } from './CardPaymentNotice';
import { InvoiceAmountCard } from './InvoiceAmountCard';
import { ReceiptsCard } from './ReceiptsCard';
import { useCardPayment } from './useCardPayment';

function InvoiceContent({ details, onBack }: { details: ParentInvoiceDetails; onBack?: () => void }) {
  const { invoice, payments, setting } = details;
  const isOnline = useIsOnline();
  const cardPayment = useCardPayment(invoice.id);
  const sharePdf = useShareInvoicePdf(invoice);
  const [isBankDialogOpen, setIsBankDialogOpen] = useState(false);
  const hasBalance = getBalancePence(invoice) > 0;

  const paymentButtons = (
    <FooterButtons>
      {setting.acceptsCards && (
        <FooterButton
          label={isOnline ? 'Pay by card' : 'Connect to send'}
          icon={isOnline ? 'card' : 'cloud-offline'}
          size="large"
          isDisabled={!isOnline}
          isLoading={isOnline && cardPayment.isBusy}
          onPress={cardPayment.pay}
        />
      )}
      <FooterButton
        label="Bank transfer or Tax-Free Childcare"
        variant={setting.acceptsCards ? 'outline' : 'primary'}
        onPress={() => setIsBankDialogOpen(true)}
      />
    </FooterButtons>
  );

  return (
    <Screen
      variant="form"
      header={
        <>
          <ScreenHeader
            title={`Invoice ${invoice.number}`}
            onBack={onBack}
            actions={
              <IconButton
                icon="download-outline"
                label="Save PDF"
                isDisabled={sharePdf.isRunning}
                onPress={sharePdf.run}
              />
            }
          />
          <CardPaymentNotice
            state={cardPayment.state}
            hasBalance={hasBalance}
            errorMessage={cardPayment.errorMessage}
          />
        </>
      }
      footer={hasBalance && paymentButtons}
    >
      <InvoiceAmountCard invoice={invoice} />
      {payments.length > 0 && <ReceiptsCard invoice={invoice} payments={payments} />}
      <Card variant="list">
        <InvoiceLineList lines={invoice.lines} />
      </Card>
      <InvoiceCalendarCard calendar={invoice.calendar} />
      {isBankDialogOpen && <BankDetailsDialog details={details} onClose={() => setIsBankDialogOpen(false)} />}
    </Screen>
  );
}

function InvoiceSkeleton() {
  return (
    <>
      <Skeleton height={150} />
      <SkeletonList />
    </>
  );
}

export function ParentInvoicePane({ invoiceId, onBack }: { invoiceId: Id; onBack?: () => void }) {
  const { data: details, error, retry } = useLiveQuery(findParentInvoiceDetails, invoiceId);

  if (details) {
    return <InvoiceContent details={details} onBack={onBack} />;
  }
  return (
    <Screen variant="form" header={<ScreenHeader title="Invoice" onBack={onBack} />}>
      {details === null && (
        <EmptyState title="This invoice isn’t available" message="Ask your childminder if you were expecting it." />
      )}
      {details === undefined && <QueryFallback error={error} onRetry={retry} skeleton={<InvoiceSkeleton />} />}
    </Screen>
  );
}

export function ParentInvoiceScreen({ route }: ScreenProps<{ invoiceId: Id }>) {
  const navigation = useAppNavigation();
  const { invoiceId } = route.params;
  return <ParentInvoicePane key={invoiceId} invoiceId={invoiceId} onBack={navigation.goBack} />;
}
