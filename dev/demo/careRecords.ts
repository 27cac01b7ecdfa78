import { randomUUID } from 'node:crypto';
import { addDays } from '@/domain/time/localDate';
import { MILLISECONDS_PER_MINUTE, toTimestamp, truncateToMinute } from '@/domain/time/londonTime';
import {
  buildAccident,
  buildContact,
  buildDose,
  buildPermission,
  buildProfile,
  buildSignature,
} from '../factories/careRecords';
import type { Demo } from './Demo';

function getRecentTime({ now }: Demo, minuteCount: number) {
  return truncateToMinute(new Date(now.getTime() - minuteCount * MILLISECONDS_PER_MINUTE));
}

async function seedChildRecords({ childminder: { api }, children: { amara, theo, isla, noah } }: Demo): Promise<void> {
  await api.createAll('childProfile', [
    buildProfile(amara, {
      address: '27 Elm Grove\nBristol\nBS7 9AL',
      parentalResponsibility: 'Ngozi and Emeka Okafor',
      dietaryNeeds: 'No nuts of any kind. No pork.',
    }),
    buildProfile(theo, { address: '5 Kiln Lane\nBristol\nBS6 7HD', parentalResponsibility: 'Sam and Ruth Bell' }),
    buildProfile(isla, { parentalResponsibility: 'Simran Kaur', dietaryNeeds: 'Vegetarian, dairy-free' }),
  ]);
  await api.createAll('contact', [
    buildContact(amara, { name: 'Adaeze Okafor', relationship: 'Aunt', phone: '07700 900110' }),
    buildContact(theo),
    buildContact(isla, { name: 'Harjit Kaur', relationship: 'Grandma', phone: '07700 900311' }),
    buildContact(noah, { name: 'Owen Price', relationship: 'Uncle', phone: '07700 900412', canCollect: false }),
  ]);
}

async function seedAccidents(demo: Demo): Promise<void> {
  const { childminder, children, today } = demo;
  const date = addDays(today, -7);
  const bump = buildAccident(children.amara, {
    occurredAt: toTimestamp(date, '10:45'),
    location: 'Playroom',
    description:
      'Amara stood up under the table while fetching a block. She cried briefly, then went back to building.',
    injury: 'Small bump',
    bodyAreas: ['forehead'],
    firstAid: 'Cold compress, comforted',
  });
  const graze = buildAccident(children.amara, {
    occurredAt: getRecentTime(demo, 12),
    description: 'Amara tripped on the edge of the path while running to the sandpit.',
    bodyAreas: ['leftKnee', 'leftHand'],
  });
  await childminder.api.createAll('accident', [bump, graze]);
  const signer = { signerName: 'Emeka Okafor', signedAt: toTimestamp(date, '17:25') };
  await childminder.api.create('signature', buildSignature('accident', bump, signer));
  await childminder.api.create('correction', {
    id: randomUUID(),
    childId: bump.childId,
    date,
    subjectEntity: 'accident',
    subjectId: bump.id,
    text: 'The cold compress was on for ten minutes. I checked her every half hour until pick-up.',
    createdAt: toTimestamp(date, '18:10'),
  });
}

async function seedMedicines(demo: Demo): Promise<void> {
  const { childminder, children, parents, today } = demo;
  const startDate = addDays(today, -2);
  const savedAt = toTimestamp(startDate, '08:00');
  const ongoing = { startDate, endDate: null, savedAt };
  const antibiotic = buildPermission(children.amara, {
    ...ongoing,
    endDate: addDays(today, 3),
    instructions: 'Keep it in the fridge. Shake well.',
  });
  const cream = buildPermission(children.amara, {
    ...ongoing,
    medicineName: 'Emollient cream',
    reason: 'Eczema',
    dose: '1 pump',
    minIntervalHours: 0,
    isRequestedInApp: true,
    savedAt: toTimestamp(addDays(today, -3), '18:00'),
  });
  const inhaler = buildPermission(children.noah, {
    ...ongoing,
    medicineName: 'Salbutamol inhaler',
    reason: 'Wheezing',
    dose: '2 puffs',
    instructions: 'Through the spacer. Ring Hannah afterwards.',
  });
  await childminder.api.createAll('medicinePermission', [antibiotic, cream, inhaler]);
  await parents.ngozi.api.create('signature', buildSignature('medicinePermission', antibiotic));
  await childminder.api.create(
    'signature',
    buildSignature('medicinePermission', inhaler, { signerName: 'Hannah Price' }),
  );
  await childminder.api.create('medicineDose', buildDose(antibiotic, getRecentTime(demo, 25)));
}

export async function seedCareRecords(demo: Demo): Promise<void> {
  await seedChildRecords(demo);
  await seedAccidents(demo);
  await seedMedicines(demo);
}
