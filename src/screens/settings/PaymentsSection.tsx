import { Card } from '@/components/Card';
import { ToggleRow } from '@/components/form/ToggleField';
import { formatSortCode } from '@/domain/setting/formatSortCode';
import { bankDetailsSchema, cardPaymentsSchema } from '@/domain/setting/settingSchemas';
import { useAsyncAction } from '@/hooks/useAsyncAction';

import { InvoiceNumberCard } from './InvoiceNumberCard';
import { SettingCard } from './SettingCard';
import { BankDetailFields, CardPaymentFields } from './SettingFields';
import { SettingLoader } from './SettingLoader';
import { useUpdateSetting } from './useUpdateSetting';

export function PaymentsSection() {
  const updateSetting = useAsyncAction(useUpdateSetting());
  return (
    <SettingLoader>
      {({ bankAccountName, bankSortCode, bankAccountNumber, merchantId, remindersEnabled }) => (
        <>
          <SettingCard
            title="Bank details"
            description="Shown on each invoice, for bank transfers."
            rows={{
              'Name on the account': bankAccountName,
              'Sort code': formatSortCode(bankSortCode),
              'Account number': bankAccountNumber,
            }}
            schema={bankDetailsSchema}
            defaultValues={{ bankAccountName, bankSortCode: formatSortCode(bankSortCode), bankAccountNumber }}
            fields={<BankDetailFields />}
          />
          <SettingCard
            title="Card payments"
            description="With a merchant ID, parents can pay by card in their app."
            rows={{ 'Merchant ID': merchantId }}
            schema={cardPaymentsSchema}
            defaultValues={{ merchantId }}
            fields={<CardPaymentFields />}
          />
          <InvoiceNumberCard />
          <Card>
            <ToggleRow
              label="Overdue reminders"
              description="One polite email when an invoice becomes overdue, and one more a week later."
              value={remindersEnabled}
              onChange={(isEnabled) => updateSetting.run({ remindersEnabled: isEnabled })}
            />
          </Card>
        </>
      )}
    </SettingLoader>
  );
}
