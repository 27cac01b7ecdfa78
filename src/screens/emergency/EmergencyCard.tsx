import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { DividedList } from '@/components/DividedList';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/layout/Stack';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import type { ChildRecord } from '@/database/queries/childRecords';
import type { CareDetail } from '@/domain/care/describeCareRecord';
import { formatAddress, listEmergencyContacts } from '@/domain/care/contacts';
import { formatAge } from '@/domain/child/age';
import { hasAllergies } from '@/domain/child/allergies';
import { getChildName } from '@/domain/child/childName';
import { formatWithRelationship } from '@/domain/child/family';
import { formatDate } from '@/domain/time/formatDate';
import { toLocalTime } from '@/domain/time/londonTime';
import { DetailList } from '@/screens/care/DetailList';
import { callContact } from '@/screens/children/callContact';
import { ChildAvatar } from '@/screens/children/ChildAvatar';
import { colors, spacing } from '@/styles/tokens';
import type { Child, LocalDate, MedicineDose } from '@/types/api';

export interface EmergencyEntry extends ChildRecord {
  child: Child;
  todayDoses: MedicineDose[];
}

function CallRow({ name, title, phone }: { name: string; title: string; phone: string }) {
  return (
    <ListRow
      title={title}
      subtitle={phone}
      aria-label={`Call ${title}, ${phone}`}
      trailing={<IconTile icon="call" tone="teal" size={44} />}
      onPress={() => callContact({ name, phone })}
    />
  );
}

function listDetails({ profile, todayDoses }: EmergencyEntry): CareDetail[] {
  const doseLines = todayDoses.map(
    ({ givenAt, medicineName, dose }) => `${toLocalTime(givenAt)} ${medicineName}, ${dose}`,
  );
  return [
    { label: 'Medicine today', value: doseLines.join('\n') },
    { label: 'Home', value: formatAddress(profile?.address ?? '') },
  ].filter(({ value }) => value !== '');
}

export function EmergencyCard({ entry, today }: { entry: EmergencyEntry; today: LocalDate }) {
  const { child, guardians, contacts, profile } = entry;
  const people = listEmergencyContacts(guardians, contacts);
  const details = listDetails(entry);
  const gpName = profile?.gpName ? `${profile.gpName} (GP)` : 'GP';

  return (
    <Card style={styles.card}>
      <Row gap="md">
        <ChildAvatar child={child} size={52} />
        <View style={styles.name}>
          <Text variant="subheading" role="heading">
            {getChildName(child)}
          </Text>
          <Text variant="bodySmall" color={colors.textMuted}>
            {formatAge(child.dob, today)} · born {formatDate(child.dob, 'year')}
          </Text>
        </View>
      </Row>
      {hasAllergies(child.allergies) ? (
        <Notice variant="error" icon="warning" message={`Allergy: ${child.allergies}`} />
      ) : (
        <Notice variant="info" icon="checkmark-circle" message="No allergies recorded" />
      )}
      {child.medicalNotes !== '' && (
        <DetailList isCompact details={[{ label: 'Medical notes', value: child.medicalNotes }]} />
      )}
      <DividedList>
        {people.length === 0 && (
          <ListRow title="No phone numbers" subtitle={`Add them on ${child.firstName}’s Profile tab.`} />
        )}
        {people.map(({ id, name, relationship, phone }) => (
          <CallRow key={id} name={name} title={formatWithRelationship(name, relationship)} phone={phone} />
        ))}
        {profile && profile.gpPhone !== '' && <CallRow name={gpName} title={gpName} phone={profile.gpPhone} />}
      </DividedList>
      {details.length > 0 && <DetailList isCompact details={details} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: spacing.lg },
  name: { flex: 1 },
});
