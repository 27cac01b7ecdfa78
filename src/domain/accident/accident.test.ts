import { buildAccident } from '../../../dev/factories/careRecords';
import { buildChild } from '../../../dev/factories/records';
import { createAccidentSchema, toAccidentValues } from './accidentForm';
import { findNearestArea } from './bodyAreas';
import { describeEdit } from './describeEdit';
import { applyPhrases, INJURY_PHRASES } from './phrases';
import { formatNotificationDuty } from './regulator';

const accident = buildAccident(buildChild());

test.each([
  ['england', '2027-01-26', 'Tell Ofsted by Tue 26 Jan'],
  ['england', '2027-01-27', 'Tell Ofsted now: it was due by Tue 26 Jan'],
  ['scotland', '2027-01-12', 'Tell the Care Inspectorate straight away'],
] as const)('states the duty in %s on %s for an accident on 12 January', (nation, today, expectedText) => {
  expect(formatNotificationDuty(nation, '2027-01-12', today)).toBe(expectedText);
});

test.each([
  ['front', 'rightHand'],
  ['back', 'leftHandBack'],
] as const)('the hand on the left of the %s view is %s', (view, expectedArea) => {
  expect(findNearestArea(view, { x: 2, y: 175 })).toBe(expectedArea);
});

test('the form refuses a time in the future', () => {
  const schema = createAccidentSchema(() => new Date('2027-01-12T09:00:00Z'));

  const result = schema.safeParse({ ...toAccidentValues(accident), time: '9.01' });

  expect(result.error?.issues).toMatchObject([{ path: ['time'] }]);
});

test('the form reads the time as London time', () => {
  const schema = createAccidentSchema(() => new Date('2027-07-02T09:00:00Z'));

  const details = schema.parse({ ...toAccidentValues(accident), date: '2027-07-01', time: '00:30' });

  expect(details.occurredAt).toBe('2027-06-30T23:30:00.000Z');
});

test('describeEdit lists changed and cleared details only', () => {
  const text = describeEdit(accident, { ...accident, bodyAreas: ['rightKnee', 'nose'], location: '' });

  expect(text).toBe('On the body: Right knee, nose\nWhere: entered by mistake');
});

test('applyPhrases keeps typed text while it replaces a phrase', () => {
  expect(applyPhrases('Bump, about 2 cm', INJURY_PHRASES, ['Graze'])).toBe('About 2 cm, graze');
});
