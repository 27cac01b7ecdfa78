import { ScrollView, StyleSheet } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { DividedList } from '@/components/DividedList';
import { IconButton } from '@/components/IconButton';
import { Grid } from '@/components/layout/Grid';
import { Column } from '@/components/layout/Stack';
import { ListRow } from '@/components/ListRow';
import { QueryFallback } from '@/components/QueryFallback';
import { Text } from '@/components/Text';
import { ValueRow } from '@/components/ValueRow';
import { loadCareTerms } from '@/database/queries/attendance';
import { loadSchedule } from '@/database/queries/schedule';
import { getChild, listFamilyMembers } from '@/database/queries/children';
import type { RecordReader } from '@/database/RecordReader';
import { hasAllergies } from '@/domain/child/allergies';
import { getWeekdayName, listBookedWeekdays, formatWeekdayBookings } from '@/domain/child/bookings';
import { formatWithRelationship, type FamilyMember } from '@/domain/child/family';
import { formatPence } from '@/domain/money/pence';
import { listWeeklyBookings } from '@/domain/schedule/scheduledDay';
import { useLayout } from '@/hooks/useLayout';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useToday } from '@/hooks/useNow';
import { ChildRecordCards } from '@/screens/care/ChildRecordCards';
import { InviteFamilyButton } from '@/screens/invitations/InviteFamilyButton';
import { colors, spacing } from '@/styles/tokens';
import type { Child, Id, LocalDate } from '@/types/api';

import { callContact } from './callContact';

async function getProfile(reader: RecordReader, childId: Id, today: LocalDate) {
  const child = await getChild(reader, childId);
  const { contracts } = await loadSchedule(reader, { start: today, end: today }, childId);
  return {
    family: await listFamilyMembers(reader, childId),
    ratePence: (await loadCareTerms(reader, child, today)).ratePence,
    bookings: listWeeklyBookings(contracts, child, today),
  };
}

function FamilyMemberRow({ guardian, link }: FamilyMember) {
  const { isPhone } = useLayout();
  const details = [
    guardian.phone,
    guardian.email,
    link.receivesInvoices ? 'Receives invoices' : '',
    link.paymentReference && `Tax-Free Childcare ${link.paymentReference}`,
  ];
  return (
    <ListRow
      title={formatWithRelationship(guardian.name, guardian.relationship)}
      subtitle={details.filter(Boolean).join(isPhone ? '\n' : ' · ')}
      leading={<Avatar id={guardian.id} name={guardian.name} size={44} />}
      action={
        guardian.phone !== '' && (
          <IconButton
            icon="call"
            variant="soft"
            label={`Call ${guardian.name}`}
            onPress={() => callContact(guardian)}
          />
        )
      }
    />
  );
}

export function ProfileTab({ child }: { child: Child }) {
  const { data, error, retry } = useLiveQuery(getProfile, child.id, useToday());
  if (!data) {
    return <QueryFallback error={error} onRetry={retry} />;
  }
  const weekdays = listBookedWeekdays(data.bookings);

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Card variant="list" title="Parents and carers" action={<InviteFamilyButton child={child} label="Invitations" />}>
        <DividedList>
          {data.family.map((member) => (
            <FamilyMemberRow key={member.link.id} {...member} />
          ))}
          {data.family.length === 0 && <ListRow title="Nobody yet" subtitle="Tap Edit to add a parent or carer." />}
        </DividedList>
      </Card>
      <Grid minColumnWidth={290} maxColumnCount={2}>
        <Card title="Usual week" style={styles.card}>
          {weekdays.length === 0 && <ValueRow label="Days" value="No regular days" />}
          {weekdays.map((weekday) => (
            <ValueRow
              key={weekday}
              label={getWeekdayName(weekday)}
              value={formatWeekdayBookings(data.bookings, weekday)}
            />
          ))}
          <ValueRow label="Hourly rate" value={data.ratePence === 0 ? 'Free' : formatPence(data.ratePence)} />
        </Card>
        <Card title="Health" style={styles.card}>
          <Column gap="xs">
            <Text variant="eyebrow">Allergies</Text>
            <Text variant="bodySmall" color={hasAllergies(child.allergies) ? colors.danger : colors.textMuted}>
              {child.allergies || 'None recorded'}
            </Text>
          </Column>
          <Column gap="xs">
            <Text variant="eyebrow">Medical notes · only you see these</Text>
            <Text variant="bodySmall" color={child.medicalNotes ? colors.text : colors.textMuted}>
              {child.medicalNotes || 'None recorded'}
            </Text>
          </Column>
        </Card>
      </Grid>
      <ChildRecordCards child={child} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingBottom: spacing.xl },
  card: { flexGrow: 1 },
});
