import { BLANK_PROFILE, type ContactDetails, type ProfileDetails } from '@/domain/care/childRecordForms';
import { deriveId } from '@/domain/deriveId';
import type { Id } from '@/types/api';
import type { RecordWriter } from '../RecordWriter';

export async function saveProfile(writer: RecordWriter, childId: Id, changes: Partial<ProfileDetails>): Promise<void> {
  const profile = await writer.findFirst('childProfile', { childId });
  await (profile
    ? writer.update('childProfile', profile.id, changes)
    : writer.create('childProfile', { ...BLANK_PROFILE, ...changes, id: deriveId('childProfile', childId), childId }));
}

export async function addContact(writer: RecordWriter, childId: Id, details: ContactDetails, now: Date): Promise<void> {
  await writer.create('contact', { ...details, childId, createdAt: now.toISOString() });
}
