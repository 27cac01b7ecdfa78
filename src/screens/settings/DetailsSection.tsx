import { NATION_NAMES } from '@/domain/setting/nations';
import { contactSchema, settingDetailsSchema } from '@/domain/setting/settingSchemas';
import { formatCount } from '@/domain/text/formatText';

import { SettingCard } from './SettingCard';
import { ContactFields, SettingDetailFields } from './SettingFields';
import { SettingLoader } from './SettingLoader';

export function DetailsSection() {
  return (
    <SettingLoader>
      {({ name, ownerName, regNumber, nation, capacity, address, phone }) => (
        <>
          <SettingCard
            title="Setting details"
            description="Parents see these names in their app."
            rows={{
              'Setting name': name,
              'Your name': ownerName,
              'Registered in': NATION_NAMES[nation],
              'Registration number': regNumber,
              Capacity: formatCount(capacity, 'child', 'children'),
            }}
            schema={settingDetailsSchema}
            defaultValues={{ name, ownerName, regNumber, nation, capacity: String(capacity) }}
            fields={<SettingDetailFields />}
          />
          <SettingCard
            title="Address and phone"
            description="Shown on your invoices and receipts."
            rows={{ Address: address, Phone: phone }}
            schema={contactSchema}
            defaultValues={{ address, phone }}
            fields={<ContactFields />}
          />
        </>
      )}
    </SettingLoader>
  );
}
