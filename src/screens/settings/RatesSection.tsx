import { Card } from '@/components/Card';
import { DividedList } from '@/components/DividedList';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { getSettingTermsChange } from '@/domain/attendance/termsChange';
import { formatPence, formatPenceAsDecimal } from '@/domain/money/pence';
import { ratesSchema } from '@/domain/setting/settingSchemas';
import { formatCount } from '@/domain/text/formatText';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useTermsOffer } from '@/screens/attendance/useTermsOffer';

import { SettingCard } from './SettingCard';
import { RateFields } from './SettingFields';
import { SettingLoader } from './SettingLoader';

export function RatesSection() {
  const { offerTermsChange, termsDialog } = useTermsOffer();
  const termsOffer = useAsyncAction(offerTermsChange);
  return (
    <>
      <SettingLoader>
        {(setting) => (
          <SettingCard
            title="Standard rates"
            description="If you change them, you choose whether past visits change too."
            rows={{
              'Hourly rate': formatPence(setting.defaultRatePence),
              'Late pick-up fee': formatPence(setting.lateFeePence),
              'Payment terms': formatCount(setting.paymentTermsDays, 'day'),
            }}
            schema={ratesSchema}
            defaultValues={{
              defaultRatePence: formatPenceAsDecimal(setting.defaultRatePence),
              lateFeePence: formatPenceAsDecimal(setting.lateFeePence),
              paymentTermsDays: String(setting.paymentTermsDays),
            }}
            fields={<RateFields />}
            onSaved={(savedSetting) => termsOffer.run(getSettingTermsChange(setting, savedSetting))}
          />
        )}
      </SettingLoader>
      <Card variant="list" title="How a visit is charged">
        <DividedList>
          <ListRow
            title="Rounded up to 15 minutes"
            subtitle="08:00 to 13:05 is charged as 5.25 hours"
            leading={<IconTile icon="time" tone="teal" />}
          />
          <ListRow
            title="10 minutes’ grace at pick-up"
            subtitle="Booked until 13:00, the late fee starts at 13:11"
            leading={<IconTile icon="alarm" tone="yellow" />}
          />
        </DividedList>
      </Card>
      {termsDialog}
    </>
  );
}
