import { SCHEMA_LIMITS } from '@/types/schemaLimits';
import { buildContact } from '../../../dev/factories/careRecords';
import { buildChild, buildGuardian } from '../../../dev/factories/records';
import { contactSchema } from './childRecordForms';
import { listEmergencyContacts } from './contacts';
import { addPoint, hasStroke } from './drawing';

const child = buildChild();

test('addPoint rounds a point and keeps it inside the view box', () => {
  expect(addPoint('M10 10', 'L', -4.2, 120.6)).toBe('M10 10L0 121');
});

test('addPoint leaves a full drawing unchanged', () => {
  const drawing = 'L1 1'.repeat(SCHEMA_LIMITS.Signature.drawing.maxLength / 4);

  expect(addPoint(drawing, 'L', 2, 2)).toBe(drawing);
});

test('taps are not a signature', () => {
  expect(hasStroke('M10 10M20 20M30 30M40 40M50 50')).toBe(false);
});

test('emergency contacts are the guardians with a phone, then the contacts marked for emergencies', () => {
  const guardians = [buildGuardian({ name: 'Sam', phone: '07700 900203' }), buildGuardian({ phone: '' })];
  const contacts = [buildContact(child, { isEmergencyContact: false }), buildContact(child, { name: 'Jo' })];

  expect(listEmergencyContacts(guardians, contacts).map(({ name }) => name)).toEqual(['Sam', 'Jo']);
});

test('an emergency contact needs a phone number', () => {
  const result = contactSchema.safeParse(buildContact(child, { phone: ' ' }));

  expect(result.error?.issues).toMatchObject([{ path: ['phone'] }]);
});
