import { sortBookings } from '@/domain/child/bookings';
import type { ChildFormOutput, FamilyMemberValues, StoredChild } from '@/domain/child/childForm';
import type { FamilyMember } from '@/domain/child/family';
import { pickEditedFields } from '@/domain/pickEditedFields';
import { UserFacingError } from '@/domain/UserFacingError';
import type { Child, Guardian, Id, LocalDate } from '@/types/api';
import { listOpenAttendance } from '../queries/attendance';
import { getChild, hasRetainedRecords, listFamilyMembers, listGuardians } from '../queries/children';
import type { RecordWriter } from '../RecordWriter';

/** A guardian whose name and email are typed again, as for a sibling, is the stored one. */
async function saveGuardian(writer: RecordWriter, values: FamilyMemberValues, loaded?: Guardian): Promise<Guardian> {
  const { guardianId, name, email, phone, relationship } = values;
  const fields = { name, email, phone, relationship };
  if (guardianId !== null) {
    return writer.update('guardian', guardianId, pickEditedFields(fields, loaded));
  }
  const match = (await listGuardians(writer)).find(
    (guardian) => guardian.email === email && guardian.name.toLowerCase() === name.toLowerCase(),
  );
  return match
    ? writer.update('guardian', match.id, {
        phone: phone || match.phone,
        relationship: relationship || match.relationship,
      })
    : writer.create('guardian', fields);
}

/** Also deletes the guardian, unless a sibling shares them. */
async function removeFamilyMember(writer: RecordWriter, { guardian, link }: FamilyMember): Promise<void> {
  await writer.delete('guardianLink', link.id);
  const linkCount = await writer.count('guardianLink', {
    where: `data ->> 'guardianId' = ?`,
    parameters: [guardian.id],
  });
  if (linkCount === 0) {
    await writer.delete('guardian', guardian.id);
  }
}

async function saveFamily(
  writer: RecordWriter,
  childId: Id,
  family: FamilyMemberValues[],
  loadedFamily: FamilyMember[],
) {
  const keptGuardianIds = new Set<Id>();
  for (const values of family) {
    const loaded = loadedFamily.find(({ guardian }) => guardian.id === values.guardianId);
    const { id: guardianId } = await saveGuardian(writer, values, loaded?.guardian);
    keptGuardianIds.add(guardianId);

    const linkFields = { receivesInvoices: values.receivesInvoices, paymentReference: values.paymentReference };
    const current = (await listFamilyMembers(writer, childId)).find(({ guardian }) => guardian.id === guardianId);
    if (current) {
      await writer.update('guardianLink', current.link.id, pickEditedFields(linkFields, loaded?.link));
    } else {
      await writer.create('guardianLink', { childId, guardianId, ...linkFields });
    }
  }
  for (const member of loadedFamily.filter(({ guardian }) => !keptGuardianIds.has(guardian.id))) {
    await removeFamilyMember(writer, member);
  }
}

/** Creates a child with their family or, given the records that the form loaded, updates them. */
export async function saveChild(
  writer: RecordWriter,
  { family, ...values }: ChildFormOutput,
  loaded: StoredChild | null,
): Promise<Child> {
  const fields = { ...values, bookings: sortBookings(values.bookings) };
  const child = loaded
    ? await writer.update(
        'child',
        loaded.child.id,
        pickEditedFields(fields, { ...loaded.child, bookings: sortBookings(loaded.child.bookings) }),
      )
    : await writer.create('child', { ...fields, archived: false });
  await saveFamily(writer, child.id, family, loaded?.family ?? []);
  return child;
}

export async function archiveChild(writer: RecordWriter, childId: Id, today: LocalDate): Promise<void> {
  const child = await getChild(writer, childId);
  const openRecords = await listOpenAttendance(writer, today);
  if (openRecords.some((record) => record.childId === childId)) {
    throw new UserFacingError(`${child.firstName} is checked in. Check them out before archiving.`);
  }
  await writer.update('child', childId, { archived: true });
}

export async function restoreChild(writer: RecordWriter, childId: Id): Promise<void> {
  await writer.update('child', childId, { archived: false });
}

export async function deleteChild(writer: RecordWriter, childId: Id): Promise<void> {
  const child = await getChild(writer, childId);
  if (await hasRetainedRecords(writer, childId)) {
    throw new UserFacingError(`${child.firstName} has records that must be kept. Archive them instead.`);
  }
  for (const member of await listFamilyMembers(writer, childId)) {
    await removeFamilyMember(writer, member);
  }
  await writer.delete('child', childId);
}
