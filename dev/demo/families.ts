import { addDays, addMonths, FRIDAY, getWeekday } from '@/domain/time/localDate';
import type { Child, Guardian, LocalDate } from '@/types/api';
import type { ApiClient } from '../api/ApiClient';
import { buildBookings, buildChild, buildGuardian, buildGuardianLink } from '../factories/records';

/** An avatar's colour derives from the id, so the ids are fixed to give each child a different one in every run. */
function buildChildren(today: LocalDate) {
  const getDob = (ageMonths: number, extraDays: number) => addDays(addMonths(today, -ageMonths), -extraDays);
  // Three families work shifts, so that Today is not empty when the demo is created at a weekend.
  const weekendDays = getWeekday(today) > FRIDAY ? [6, 7] : [];

  return {
    amara: buildChild({
      id: '2c061fce-a5be-41da-948b-914d9273e37f',
      firstName: 'Amara',
      lastName: 'Okafor',
      dob: getDob(28, 9),
      allergies: 'Peanuts',
      medicalNotes: 'Auto-injector in the front pocket of her bag. Mild eczema behind the knees; cream after nap.',
      photoConsent: true,
      bookings: buildBookings('08:00', '17:30', [1, 2, 3, 4, ...weekendDays]),
    }),
    theo: buildChild({
      id: '650dc4df-9b3b-4f79-8e40-cdd28ba20697',
      firstName: 'Theo',
      lastName: 'Bell',
      dob: getDob(37, 17),
      photoConsent: true,
      bookings: buildBookings('08:00', '13:00', [1, 2, 4, ...weekendDays]),
    }),
    isla: buildChild({
      id: 'f2360d6a-c5c7-436c-82f9-9c7d91938648',
      firstName: 'Isla',
      lastName: 'Kaur',
      dob: getDob(11, 4),
      allergies: 'Cow’s milk',
      medicalNotes: 'Prescription formula only, sent from home. Keep upright for 20 minutes after a bottle.',
      photoConsent: true,
      ratePenceOverride: 650,
      bookings: buildBookings('08:30', '16:00', [2, 3, ...weekendDays]),
    }),
    noah: buildChild({
      id: '8a00061c-fc45-470a-8409-a96416b8bd46',
      firstName: 'Noah',
      lastName: 'Price',
      dob: getDob(56, 12),
      medicalNotes: 'Asthma. Blue inhaler and spacer in his rucksack.',
      bookings: buildBookings('09:00', '15:00', [2, 5]),
    }),
    freya: buildChild({
      id: '8a8bf3de-4037-4d4e-80b7-d91ac934f290',
      firstName: 'Freya',
      lastName: 'Morgan',
      dob: getDob(74, 21),
      photoConsent: true,
      bookings: buildBookings('07:30', '08:40'),
    }),
    zara: buildChild({
      id: 'd2a5f829-463d-4dee-ab94-337b094e62c5',
      firstName: 'Zara',
      lastName: 'Hussain',
      dob: getDob(21, 6),
      photoConsent: true,
      bookings: buildBookings('08:30', '17:00', [1, 5]),
    }),
  };
}

export type ChildKey = keyof ReturnType<typeof buildChildren>;

// The phone numbers are in the range that Ofcom reserves for fiction.
const GUARDIANS = {
  ngozi: { childKey: 'amara', name: 'Ngozi Okafor', relationship: 'Mum', phone: '07700 900101' },
  emeka: { childKey: 'amara', name: 'Emeka Okafor', relationship: 'Dad', phone: '07700 900102' },
  sam: { childKey: 'theo', name: 'Sam Bell', relationship: 'Dad', phone: '07700 900203' },
  ruth: { childKey: 'theo', name: 'Ruth Bell', relationship: 'Mum', phone: '07700 900204' },
  simran: { childKey: 'isla', name: 'Simran Kaur', relationship: 'Mum', phone: '07700 900305' },
  hannah: { childKey: 'noah', name: 'Hannah Price', relationship: 'Mum', phone: '07700 900406' },
  gareth: { childKey: 'freya', name: 'Gareth Morgan', relationship: 'Dad', phone: '07700 900507' },
  aisha: { childKey: 'zara', name: 'Aisha Hussain', relationship: 'Mum', phone: '07700 900608' },
} as const;

export type GuardianKey = keyof typeof GUARDIANS;

interface Families {
  children: Record<ChildKey, Child>;
  guardians: Record<GuardianKey, Guardian>;
}

export function listGuardianNames(childKey: ChildKey): string[] {
  return Object.values(GUARDIANS)
    .filter((guardian) => guardian.childKey === childKey)
    .map((guardian) => guardian.name);
}

export async function seedFamilies(api: ApiClient, today: LocalDate, emailDomain: string): Promise<Families> {
  const children = buildChildren(today);
  const members = Object.entries(GUARDIANS).map(([key, { childKey, ...details }]) => {
    const guardian = buildGuardian({ ...details, email: `${key}@${emailDomain}` });
    return { key, guardian, link: buildGuardianLink(children[childKey], guardian) };
  });

  await api.createAll('child', Object.values(children));
  await api.createAll(
    'guardian',
    members.map(({ guardian }) => guardian),
  );
  await api.createAll(
    'guardianLink',
    members.map(({ link }) => link),
  );

  const guardians = Object.fromEntries(members.map(({ key, guardian }) => [key, guardian]));
  return { children, guardians: guardians as Families['guardians'] };
}
