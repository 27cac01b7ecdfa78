import { formatPence, formatPenceAsDecimal } from '@/domain/money/pence';
import { ratesSchema } from '@/domain/setting/settingSchemas';
import { formatCount } from '@/domain/text/formatText';

import { SettingCard } from './SettingCard';
import { RateFields } from './SettingFields';
import { SettingLoader } from './SettingLoader';

export function RatesSection() {
  return (
    <SettingLoader>
      {({ defaultRatePence, lateFeePence, paymentTermsDays }) => (
        <SettingCard
          title="Standard rates"
          description="Each visit keeps the rate it was checked in at."
          rows={{
            'Hourly rate': formatPence(defaultRatePence),
            'Late pick-up fee': formatPence(lateFeePence),
            'Payment terms': formatCount(paymentTermsDays, 'day'),
          }}
          schema={ratesSchema}
          defaultValues={{
            defaultRatePence: formatPenceAsDecimal(defaultRatePence),
            lateFeePence: formatPenceAsDecimal(lateFeePence),
            paymentTermsDays: String(paymentTermsDays),
          }}
          fields={<RateFields />}
        />
      )}
    </SettingLoader>
  );
}
