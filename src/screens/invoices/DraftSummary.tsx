import { Card } from '@/components/Card';
import { DividedList } from '@/components/DividedList';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import type { DraftFields } from '@/domain/billing/buildDraft';
import { formatRecipientNames } from '@/domain/invoice/invoiceEvents';
import { formatPence } from '@/domain/money/pence';
import { formatCount } from '@/domain/text/formatText';
import { formatDate } from '@/domain/time/formatDate';
import { addDays } from '@/domain/time/localDate';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useNow';
import type { Guardian, Setting } from '@/types/api';
import { CategoryTotals } from './CategoryTotals';

function RecipientsRow({ recipients }: { recipients: Guardian[] }) {
  if (recipients.length === 0) {
    return (
      <ListRow
        title="Nobody to email"
        subtitle="You can share the PDF yourself"
        leading={<IconTile icon="mail" tone="yellow" />}
      />
    );
  }
  const hasJoinedRecipient = recipients.some((guardian) => guardian.inviteStatus === 'joined');
  return (
    <ListRow
      title={`Goes to ${formatRecipientNames(recipients.map(({ name }) => name))}`}
      subtitle={hasJoinedRecipient ? 'By email and in their app' : 'By email, with a PDF'}
      leading={<IconTile icon="mail" tone="purple" />}
    />
  );
}

interface DraftSummaryProps {
  fields: DraftFields | undefined;
  recipients: Guardian[] | undefined;
  setting: Setting;
}

export function DraftSummary({ fields, recipients, setting }: DraftSummaryProps) {
  const navigation = useAppNavigation();
  const { paymentTermsDays, bankSortCode, bankAccountNumber } = setting;
  const dueDate = addDays(useToday(), paymentTermsDays);

  return (
    <>
      <Card variant="lead" eyebrow="Total to pay">
        <Text variant="display">{formatPence(fields?.totalPence ?? 0)}</Text>
        <CategoryTotals lines={fields?.lines ?? []} />
      </Card>
      <Card variant="list">
        <DividedList>
          {recipients && <RecipientsRow recipients={recipients} />}
          <ListRow
            title={`Due ${formatDate(dueDate, 'weekdayLongMonth')}`}
            subtitle={
              paymentTermsDays > 0 ? `${formatCount(paymentTermsDays, 'day')} after you send it` : 'The day you send it'
            }
            leading={<IconTile icon="calendar" tone="teal" />}
          />
          {!(bankSortCode && bankAccountNumber) && (
            <ListRow
              title="No bank details on it"
              subtitle="Add them to be paid by transfer"
              leading={<IconTile icon="business" tone="yellow" />}
              onPress={() => navigation.navigate('SettingsSection', { section: 'payments' })}
            />
          )}
        </DividedList>
      </Card>
    </>
  );
}
