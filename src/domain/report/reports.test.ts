import type { Attendance } from '@/types/api';
import { buildObservation } from '../../../dev/factories/observations';
import { buildAttendance, buildChild, buildSetting } from '../../../dev/factories/records';
import { TODAY } from '../../../dev/testTime';
import { buildJournalReport } from './journalReport';
import { buildRegisterReport } from './registerReport';
import { reportFormSchema } from './reportScope';

const child = buildChild({ photoConsent: true });
const scope = {
  setting: buildSetting(),
  children: [child],
  child,
  range: { start: '2026-07-01', end: TODAY },
  today: TODAY,
};

function listMonthSections(...visits: Attendance[]) {
  return buildRegisterReport(scope, visits).sections.slice(2);
}

test('the register lists exact London times', () => {
  const visit = buildAttendance(child, { date: '2026-07-01', start: '08:00', end: '13:05' }, { collectedBy: 'Ngozi' });

  expect(listMonthSections(visit)[0]?.table?.rows).toEqual([
    ['Wed 1 Jul 2026', 'Amara Okafor', '08:00', '13:05', '5h 5m', 'Ngozi'],
  ]);
});

test('the register has a section for each month', () => {
  const visits = ['2026-12-31', '2027-01-04'].map((date) =>
    buildAttendance(child, { date, start: '08:00', end: '13:00' }),
  );

  expect(listMonthSections(...visits).map(({ heading }) => heading)).toEqual(['December 2026', 'January 2027']);
});

test.each([
  ['2027-01-11', 'Missing'],
  [TODAY, 'Still in'],
])('the register shows an open visit of %s as "%s"', (date, expectedText) => {
  const [section] = listMonthSections(buildAttendance(child, { date, start: '08:00' }));

  expect(section?.table?.rows[0]).toContain(expectedText);
});

test('the journal leaves out drafts', () => {
  const report = buildJournalReport(scope, [buildObservation(child, { status: 'draft' })], new Set());

  expect(report.sections).toEqual([{ note: 'No observations were shared in this period.' }]);
});

test('the journal lists only uploaded photos', () => {
  const observation = buildObservation(child, { status: 'shared', photoIds: ['uploaded', 'queued'] });

  expect(buildJournalReport(scope, [observation], new Set(['uploaded'])).sections[1]?.photoIds).toEqual(['uploaded']);
});

test('the journal has no photos without consent', () => {
  const observation = buildObservation(child, { status: 'shared', photoIds: ['uploaded'] });
  const scopeWithoutConsent = { ...scope, child: { ...child, photoConsent: false } };

  expect(buildJournalReport(scopeWithoutConsent, [observation], new Set(['uploaded'])).sections[1]?.photoIds).toEqual(
    [],
  );
});

test('refuses a period that ends before it starts', () => {
  const { error } = reportFormSchema.safeParse({ childId: child.id, start: TODAY, end: '2027-01-11' });

  expect(error?.issues).toMatchObject([{ path: ['end'] }]);
});
