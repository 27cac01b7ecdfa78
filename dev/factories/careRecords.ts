import { randomUUID } from 'node:crypto';
import { deriveId } from '@/domain/deriveId';
import { toLocalDate } from '@/domain/time/londonTime';
import type {
  Accident,
  Child,
  ChildProfile,
  Contact,
  MedicineDose,
  MedicinePermission,
  SignableEntity,
  Signature,
  Timestamp,
} from '@/types/api';

const SAMPLE_DRAWING =
  'M92 168L120 74L134 60L140 78L128 150L124 172L150 120L168 108L172 130L168 160L184 158L204 122L216 120L214 152' +
  'L228 160L252 126L262 124L260 154L276 158L300 132M340 170L356 66L392 62L400 84L362 116L404 122L412 150L372 172' +
  'L352 164M420 150L444 134L440 122L428 138L438 162L462 150L484 84L476 82L470 156L488 158L524 132M110 196L300 186L500 182';

export function buildAccident(child: Child, overrides: Partial<Accident> = {}): Accident {
  const occurredAt = overrides.occurredAt ?? '2027-01-12T08:40:00.000Z';
  return {
    id: randomUUID(),
    childId: child.id,
    date: toLocalDate(occurredAt),
    occurredAt,
    kind: 'accident',
    location: 'Back garden',
    description: 'Tripped on the edge of the path while running to the sandpit.',
    injury: 'Graze',
    bodyAreas: ['leftKnee'],
    firstAid: 'Cleaned with water, plaster',
    savedAt: occurredAt,
    isSerious: false,
    regulatorNotifiedOn: null,
    ...overrides,
  };
}

export function buildPermission(child: Child, overrides: Partial<MedicinePermission> = {}): MedicinePermission {
  return {
    id: randomUUID(),
    childId: child.id,
    medicineName: 'Amoxicillin',
    reason: 'Ear infection',
    dose: '5 ml',
    minIntervalHours: 4,
    startDate: '2027-01-11',
    endDate: '2027-01-15',
    instructions: '',
    isRequestedInApp: false,
    savedAt: '2027-01-11T08:00:00.000Z',
    withdrawnAt: null,
    ...overrides,
  };
}

export function buildDose(permission: MedicinePermission, givenAt: Timestamp): MedicineDose {
  const { id: permissionId, childId, medicineName, dose } = permission;
  const times = { date: toLocalDate(givenAt), givenAt, savedAt: givenAt };
  return { id: randomUUID(), childId, permissionId, medicineName, dose, note: '', isEarly: false, ...times };
}

/** Returns a drawn signature. The server drops the drawing if a parent uploads it. */
export function buildSignature(
  subjectEntity: SignableEntity,
  subject: Accident | MedicinePermission | MedicineDose,
  { signerName = 'Sam Bell', signedAt = subject.savedAt } = {},
): Signature {
  return {
    id: randomUUID(),
    childId: subject.childId,
    date: toLocalDate(signedAt),
    subjectEntity,
    subjectId: subject.id,
    subjectSavedAt: subject.savedAt,
    signerName,
    drawing: SAMPLE_DRAWING,
    signedAt,
  };
}

export function buildProfile(child: Child, overrides: Partial<ChildProfile> = {}): ChildProfile {
  return {
    id: deriveId('childProfile', child.id),
    childId: child.id,
    address: '',
    parentalResponsibility: '',
    dietaryNeeds: '',
    gpName: 'Horfield Road Surgery',
    gpPhone: '0117 496 0321',
    ...overrides,
  };
}

export function buildContact(child: Child, overrides: Partial<Contact> = {}): Contact {
  return {
    id: randomUUID(),
    childId: child.id,
    name: 'Jean Bell',
    relationship: 'Gran',
    phone: '07700 900771',
    isEmergencyContact: true,
    canCollect: true,
    createdAt: '2027-01-04T09:00:00.000Z',
    ...overrides,
  };
}
