import { mapColumns } from '@/domain/csv/headings';
import type { Child } from '@/types/api';
import { buildChild } from '../../../dev/factories/records';
import { encodeLines } from '../../../dev/factories/statements';
import { TODAY } from '../../../dev/testTime';
import { assignColumn, buildTemplate, CHILD_HEADINGS, listMissingFields } from './childColumns';
import { previewChildren, readChildTable } from './previewChildren';

const HEADER = 'Child’s name,D.O.B.,Parent/Carer,E-mail';
const ROW = 'Theo Bell,3/9/24,Sam Bell, Sam@Example.com';

function previewBytes(bytes: Uint8Array, storedChildren: Child[] = []) {
  const table = readChildTable(bytes);
  return previewChildren(table, mapColumns(table.headings, CHILD_HEADINGS), storedChildren, TODAY);
}

function previewExtraColumns(headings: string, cells: string) {
  return previewBytes(encodeLines([`${HEADER},${headings}`, `${ROW},${cells}`]))[0];
}

test('reads a child from headings as people write them', () => {
  expect(previewBytes(encodeLines([HEADER, ROW]))).toMatchObject([
    {
      child: {
        firstName: 'Theo',
        lastName: 'Bell',
        dob: '2024-09-03',
        family: [{ name: 'Sam Bell', email: 'sam@example.com' }],
      },
    },
  ]);
});

test('recognises every column of the template', () => {
  const { headings } = readChildTable(Buffer.from(buildTemplate(TODAY)));

  expect(Object.keys(mapColumns(headings, CHILD_HEADINGS))).toHaveLength(headings.length);
});

test('accepts the example row of the template', () => {
  expect(previewBytes(Buffer.from(buildTemplate(TODAY)))).toMatchObject([{ status: 'ready' }]);
});

test('reads a name with the surname first', () => {
  const rows = previewBytes(encodeLines([HEADER, ROW.replace('Theo Bell', '"de Silva, Ana Rosa"')]));

  expect(rows).toMatchObject([{ child: { firstName: 'Ana Rosa', lastName: 'de Silva' } }]);
});

test.each([
  ['Days,Start,End', 'Mon & Wed,8,1pm'],
  ['Days,Times', 'Mon & Wed,8-1'],
  ['Mon,Tue,Wed', '08:00-13:00,-,8am-1pm'],
  ['Mon,Tue,Wed,Times', 'x,no,Yes,8-1'],
])('reads bookings from the columns %p', (headings, cells) => {
  const bookings = [1, 3].map((weekday) => ({ weekday, start: '08:00', end: '13:00' }));

  expect(previewExtraColumns(headings, cells)).toMatchObject({ child: { bookings } });
});

test('restores the leading zero of a phone number', () => {
  expect(previewExtraColumns('Mobile', '7700900123')).toMatchObject({ child: { family: [{ phone: '07700900123' }] } });
});

test('gives a repeated heading to the second guardian', () => {
  expect(previewExtraColumns('Parent 2,Email', 'Ruth Bell,ruth@example.com')).toMatchObject({
    child: { family: [{ email: 'sam@example.com' }, { name: 'Ruth Bell', email: 'ruth@example.com' }] },
  });
});

test.each([
  ['Days', 'Mon', 'Add a start and end time for the booked days.'],
  ['Days,Times', 'Mon,14:00-09:00', 'Times: End after 14:00.'],
  ['Photo consent', 'maybe', 'Photo consent “maybe”: Enter yes or no.'],
  ['Hourly rate', 'six', 'Hourly rate “six”: Enter an amount, such as 6.50.'],
  ['Phone', '7.7009E+09', expect.stringContaining('shortened this number')],
  ['Allergies', 'Nuts,eggs', expect.stringContaining('more columns')],
])('reports a problem in %p', (headings, cells, expectedProblem) => {
  expect(previewExtraColumns(headings, cells)).toMatchObject({ status: 'invalid', problems: [expectedProblem] });
});

test('applies the rules of the child form', () => {
  expect(previewBytes(encodeLines([HEADER, 'Theo Bell,3/9/2010,Sam Bell,sam@']))).toMatchObject([
    {
      rowNumber: 2,
      problems: [expect.stringContaining('within the last 12 years'), expect.stringContaining('Parent email “sam@”')],
    },
  ]);
});

test('reports a letter that is not UTF-8 instead of storing a damaged name', () => {
  const bytes = Buffer.from('Name,DOB,Parent,Email\nZoë Bell,3/9/24,Sam Bell,sam@example.com', 'latin1');

  expect(previewBytes(bytes)).toMatchObject([{ problems: [expect.stringContaining('CSV UTF-8')] }]);
});

test('refuses an ambiguous date when another row has the month first', () => {
  const [row] = previewBytes(encodeLines([HEADER, ROW, 'Isla Bell,2/14/2023,Sam Bell,sam@example.com']));

  expect(row).toMatchObject({ problems: [expect.stringContaining('Row 3 has the month first')] });
});

test('accepts a row with only the second guardian', () => {
  const bytes = encodeLines(['Name,DOB,Mum,Mum email,Dad,Dad email', 'Theo Bell,3/9/24,,,Sam Bell,sam@example.com']);

  expect(previewBytes(bytes)).toMatchObject([{ child: { family: [{ name: 'Sam Bell' }] } }]);
});

test('flags a child who is already stored', () => {
  const stored = buildChild({ firstName: 'THÉO', lastName: 'Bell', dob: '2024-09-03' });

  expect(previewBytes(encodeLines([HEADER, ROW]), [stored])).toMatchObject([{ status: 'duplicate' }]);
});

test('flags a repeated row but not a twin', () => {
  const rows = previewBytes(encodeLines([HEADER, ROW, ROW.replace('Theo', 'Isla'), ROW]));

  expect(rows.map(({ status }) => status)).toEqual(['ready', 'ready', 'duplicate']);
});

test('assigning a column takes it from its previous field', () => {
  expect(assignColumn({ firstName: 0, dob: 1 }, 0, 'fullName')).toEqual({ fullName: 0, dob: 1 });
});

test('lists the required fields without a column', () => {
  expect(listMissingFields({ fullName: 0, guardianName: 1 })).toEqual(['dob', 'guardianEmail']);
});
