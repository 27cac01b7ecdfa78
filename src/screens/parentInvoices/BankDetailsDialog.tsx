import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { DividedList } from '@/components/DividedList';
import { Notice } from '@/components/Notice';
import { Dialog } from '@/components/overlay/Dialog';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import type { ParentInvoiceDetails } from '@/database/queries/parentInvoices';
import { getBalancePence } from '@/domain/invoice/invoiceStatus';
import { formatPence, formatPenceAsDecimal } from '@/domain/money/pence';
import { formatSortCode } from '@/domain/setting/formatSortCode';
import { getFirstName } from '@/domain/text/formatText';
import { colors } from '@/styles/tokens';
import { CopyableRow } from './CopyableRow';

type PaymentRoute = 'transfer' | 'taxFreeChildcare';

const ROUTE_OPTIONS = [
  { value: 'transfer', label: 'Bank transfer' },
  { value: 'taxFreeChildcare', label: 'Tax-Free Childcare' },
] as const;

function AmountRow({ invoice }: Pick<ParentInvoiceDetails, 'invoice'>) {
  const balancePence = getBalancePence(invoice);
  return (
    <CopyableRow label="Amount" value={formatPence(balancePence)} copiedText={formatPenceAsDecimal(balancePence)} />
  );
}

function TransferDetails({ invoice, setting }: ParentInvoiceDetails) {
  const hasBankDetails = setting.bankSortCode !== '' && setting.bankAccountNumber !== '';
  return (
    <>
      {!hasBankDetails && (
        <Notice variant="info" message={`Ask ${getFirstName(setting.ownerName)} for the bank details to pay into.`} />
      )}
      <View>
        <DividedList>
          {setting.bankAccountName !== '' && <CopyableRow label="Account name" value={setting.bankAccountName} />}
          {hasBankDetails && (
            <CopyableRow
              label="Sort code"
              value={formatSortCode(setting.bankSortCode)}
              copiedText={setting.bankSortCode}
            />
          )}
          {hasBankDetails && <CopyableRow label="Account number" value={setting.bankAccountNumber} />}
          <AmountRow invoice={invoice} />
          <CopyableRow label="Reference" value={invoice.number} />
        </DividedList>
      </View>
    </>
  );
}

function TaxFreeChildcareDetails({ invoice, setting, taxFreeChildcareReference }: ParentInvoiceDetails) {
  return (
    <>
      <Text variant="bodySmall" color={colors.textMuted}>
        {taxFreeChildcareReference === ''
          ? `Pay from your childcare account on GOV.UK, and send ${getFirstName(setting.ownerName)} the reference shown there.`
          : 'Pay from your childcare account on GOV.UK.'}
      </Text>
      <View>
        <DividedList>
          <CopyableRow label="Provider" value={setting.name} />
          {setting.regNumber !== '' && <CopyableRow label="Registration number" value={setting.regNumber} />}
          <AmountRow invoice={invoice} />
          {taxFreeChildcareReference !== '' && <CopyableRow label="Your reference" value={taxFreeChildcareReference} />}
        </DividedList>
      </View>
    </>
  );
}

export function BankDetailsDialog({ details, onClose }: { details: ParentInvoiceDetails; onClose: () => void }) {
  const [route, setRoute] = useState<PaymentRoute>(
    details.taxFreeChildcareReference === '' ? 'transfer' : 'taxFreeChildcare',
  );
  return (
    <Dialog
      title="Other ways to pay"
      subtitle={`It will show as paid once ${getFirstName(details.setting.ownerName)} has recorded the money.`}
      onClose={onClose}
      footer={<Button label="Done" size="large" onPress={onClose} />}
    >
      <SegmentedControl label="Way to pay" role="tab" options={ROUTE_OPTIONS} value={route} onChange={setRoute} />
      {route === 'transfer' ? <TransferDetails {...details} /> : <TaxFreeChildcareDetails {...details} />}
    </Dialog>
  );
}
