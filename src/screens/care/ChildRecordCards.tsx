import { useState } from 'react';

import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DividedList } from '@/components/DividedList';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { QueryFallback } from '@/components/QueryFallback';
import { Skeleton } from '@/components/Skeleton';
import { getChildRecord, type ChildRecord } from '@/database/queries/childRecords';
import { BLANK_PROFILE, type ProfileDetails } from '@/domain/care/childRecordForms';
import { listEmergencyContacts, RECOMMENDED_EMERGENCY_CONTACT_COUNT } from '@/domain/care/contacts';
import { formatWithRelationship } from '@/domain/child/family';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { callContact } from '@/screens/children/callContact';
import type { Child, Contact } from '@/types/api';

import { ContactDialog } from './ContactDialog';
import { DetailList } from './DetailList';
import { ProfileDialog } from './ProfileDialog';

function ContactRow({ contact, onPress }: { contact: Contact; onPress: () => void }) {
  const { id, name, relationship, phone, isEmergencyContact, canCollect } = contact;
  return (
    <ListRow
      title={formatWithRelationship(name, relationship)}
      subtitle={[phone, isEmergencyContact && 'Emergency contact', canCollect && 'Can collect']
        .filter(Boolean)
        .join(' · ')}
      leading={<Avatar id={id} name={name} size={44} />}
      action={
        phone !== '' && (
          <IconButton icon="call" variant="soft" label={`Call ${name}`} onPress={() => callContact(contact)} />
        )
      }
      onPress={onPress}
    />
  );
}

function ContactsCard({ child, record: { guardians, contacts } }: { child: Child; record: ChildRecord }) {
  const [editor, setEditor] = useState<{ contact: Contact | null }>();
  const contactCount = listEmergencyContacts(guardians, contacts).length;

  return (
    <Card
      variant="list"
      title="Other contacts and collectors"
      action={
        <Button
          label="Add"
          aria-label="Add a contact"
          icon="add"
          variant="soft"
          onPress={() => setEditor({ contact: null })}
        />
      }
    >
      <DividedList>
        {contacts.map((contact) => (
          <ContactRow key={contact.id} contact={contact} onPress={() => setEditor({ contact })} />
        ))}
        {contactCount < RECOMMENDED_EMERGENCY_CONTACT_COUNT && (
          <ListRow
            title={`${contactCount} of ${RECOMMENDED_EMERGENCY_CONTACT_COUNT} emergency numbers`}
            subtitle="It’s good practice to have three people to ring, counting parents."
            leading={<IconTile icon="call" tone="yellow" size={44} />}
            onPress={() => setEditor({ contact: null })}
          />
        )}
      </DividedList>
      {editor && <ContactDialog child={child} contact={editor.contact} onClose={() => setEditor(undefined)} />}
    </Card>
  );
}

function ProfileCard({ child, profile }: { child: Child; profile: ProfileDetails }) {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Card
      title="Home, diet and doctor"
      action={
        <Button
          label="Change"
          aria-label="Change home, diet and doctor"
          icon="create-outline"
          variant="soft"
          onPress={() => setIsEditing(true)}
        />
      }
    >
      <DetailList
        isCompact
        details={[
          { label: 'Home address', value: profile.address },
          { label: 'Parental responsibility', value: profile.parentalResponsibility },
          { label: 'Dietary needs', value: profile.dietaryNeeds },
          { label: 'GP', value: [profile.gpName, profile.gpPhone].filter(Boolean).join(' · ') },
        ]}
      />
      {isEditing && <ProfileDialog child={child} profile={profile} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}

/** The parts of a child's record that the child form leaves out, so that adding a child stays quick. */
export function ChildRecordCards({ child }: { child: Child }) {
  const { data: record, error, retry } = useLiveQuery(getChildRecord, child.id);
  if (!record) {
    return <QueryFallback error={error} onRetry={retry} skeleton={<Skeleton height={160} />} />;
  }
  return (
    <>
      <ContactsCard child={child} record={record} />
      <ProfileCard child={child} profile={record.profile ?? BLANK_PROFILE} />
    </>
  );
}
