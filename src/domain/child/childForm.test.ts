import { buildBookings, buildChild, buildGuardian, buildGuardianLink } from '../../../dev/factories/records';
import {
  buildChildFormValues,
  createChildFormSchema,
  type ChildFormValues,
  type FamilyMemberValues,
} from './childForm';

const TODAY = '2027-01-12';
const child = buildChild();
const guardian = buildGuardian();
const validValues = buildChildFormValues({ child, family: [{ guardian, link: buildGuardianLink(child, guardian) }] });

function parseForm(overrides: Partial<ChildFormValues>, storedDob?: string) {
  return createChildFormSchema(TODAY, storedDob).safeParse({ ...validValues, ...overrides });
}

function listInvalidPaths(overrides: Partial<ChildFormValues>): string[] {
  return parseForm(overrides).error?.issues.map(({ path }) => path.join('.')) ?? [];
}

function buildFamily(overrides: Partial<FamilyMemberValues>): Partial<ChildFormValues> {
  return { family: validValues.family.map((member) => ({ ...member, ...overrides })) };
}

test.each<[string, Partial<ChildFormValues>, string]>([
  ['a blank name', { firstName: '  ' }, 'firstName'],
  ['a name of 61 characters', { lastName: 'a'.repeat(61) }, 'lastName'],
  ['a birth today', { dob: TODAY }, 'dob'],
  ['a birth 12 years and a day ago', { dob: '2015-01-11' }, 'dob'],
  ['text that is not a date', { dob: 'soon' }, 'dob'],
  ['a rate over £100', { ratePenceOverride: '100.01' }, 'ratePenceOverride'],
  ['a booking that ends at its start', { bookings: buildBookings('08:00', '8', [1]) }, 'bookings.0.end'],
  ['a booking without times', { bookings: buildBookings('08:00', '', [1]) }, 'bookings.0.end'],
  [
    'overlapping bookings',
    { bookings: [...buildBookings('08:00', '13:00', [1]), ...buildBookings('12:59', '15:00', [1])] },
    'bookings.1.start',
  ],
  ['no guardian', { family: [] }, 'family'],
  ['an invalid email', buildFamily({ email: 'sam@' }), 'family.0.email'],
  ['an invalid payment reference', buildFamily({ paymentReference: '12345' }), 'family.0.paymentReference'],
])('rejects %s', (_description, overrides, expectedPath) => {
  expect(listInvalidPaths(overrides)).toEqual([expectedPath]);
});

test.each<[string, Partial<ChildFormValues>]>([
  ['a name of 60 characters between spaces', { firstName: ` ${'a'.repeat(60)} ` }],
  ['a birth exactly 12 years ago', { dob: '2015-01-12' }],
  [
    'adjoining bookings',
    { bookings: [...buildBookings('08:00', '13:00', [1]), ...buildBookings('13:00', '15:00', [1])] },
  ],
])('accepts %s', (_description, overrides) => {
  expect(listInvalidPaths(overrides)).toEqual([]);
});

test('accepts the unchanged date of birth of a child who has turned 12', () => {
  expect(parseForm({ dob: '2014-06-01' }, '2014-06-01').success).toBe(true);
});

test.each([
  ['', null],
  ['0', 0],
  ['£8.2', 820],
])('reads the rate "%s" as %s', (ratePenceOverride, expected) => {
  expect(parseForm({ ratePenceOverride }).data?.ratePenceOverride).toBe(expected);
});

test('trims and lower-cases an email', () => {
  expect(parseForm(buildFamily({ email: ' A@B.com ' })).data?.family[0]?.email).toBe('a@b.com');
});

test.each([
  ['ajon 12345 tfc', 'AJON12345TFC'],
  ['AJON12345', 'AJON12345TFC'],
  ['zo’b12345TFC', "ZO'B12345TFC"],
  ['ALI 12345TFC', 'ALI 12345TFC'],
])('reads the payment reference "%s" as "%s"', (paymentReference, expected) => {
  expect(parseForm(buildFamily({ paymentReference })).data?.family[0]?.paymentReference).toBe(expected);
});
