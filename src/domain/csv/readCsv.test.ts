import { encodeLines } from '../../../dev/factories/statements';
import { assertCsvSize, readCsv } from './readCsv';

const HEADINGS = { name: ['name'], town: ['town'] };
const readCells = (text: string) => readCsv(Buffer.from(text), HEADINGS).rows.map(({ cells }) => cells);

test.each([
  ['a byte-order mark', '\uFEFFName,Town\nZoë,Leeds'],
  ['CRLF', 'Name,Town\r\nZoë,Leeds\r\n'],
  ['mixed line endings', 'Name,Town\rZoë,Leeds\r\n\n'],
  ['semicolons', 'Name;Town\nZoë;Leeds'],
  ['tabs', 'Name\tTown\nZoë\tLeeds'],
  ['title rows with another delimiter', 'My list, 2027, spring, draft\n\nName;Town\nZoë;Leeds'],
  ['blank rows', '\nName,Town\n,\n\nZoë,Leeds\n , \n'],
  ['headings in any case', ' NAME ,town:\nZoë,Leeds'],
  ['padded and quoted cells', 'Name,Town,\n"Zoë",  Leeds ,'],
  ['text markers', 'Name,Town\n\'Zoë,="Leeds"'],
  ['decomposed accents', 'Name,Town\nZoe\u0308,Leeds'],
  ['a repeated header', 'Name,Town\nZoë,Leeds\nName,Town'],
])('reads a file with %s like a clean one', (_, text) => {
  expect(readCells(text)).toEqual([['Zoë', 'Leeds']]);
});

test('numbers rows as a spreadsheet does', () => {
  const { rows } = readCsv(Buffer.from('Title\n\nName,Town\n"Two\nlines",York\n\nZoë,Leeds'), HEADINGS);

  expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([4, 6]);
});

test('names the row of an unclosed quotation mark', () => {
  expect(() => readCells('Name,Town\nAl,York\n"Zoë,Leeds\nJo,Hull')).toThrow(/^Row 3: a quotation mark/);
});

test.each([
  ['UTF-16', Buffer.from('\uFEFFName,Town\nZoë,Leeds', 'utf16le')],
  ['a workbook', Buffer.from('PK\x03\x04\x14\0\x06\0')],
])('says how to save %s as CSV', (_, bytes) => {
  expect(() => readCsv(bytes, HEADINGS)).toThrow(/^Row 1: .*“CSV UTF-8”/);
});

test('rejects an empty file', () => {
  expect(() => readCells(' \n')).toThrow('This file is empty.');
});

test('rejects headings without rows', () => {
  expect(() => readCells('Name,Town\n')).toThrow('no rows under them');
});

test('names the first row past 20,000', () => {
  const bytes = encodeLines(['Name,Town', ...Array<string>(20_001).fill('Al,York')]);

  expect(() => readCsv(bytes, HEADINGS)).toThrow(/^Row 20002: .*20,000 rows/);
});

test('rejects a file over 5 MB', () => {
  expect(() => assertCsvSize(5 * 1024 * 1024 + 1)).toThrow('5 MB');
});

test('reads exactly 20,000 rows', () => {
  const bytes = encodeLines(['Name,Town', ...Array<string>(20_000).fill('Al,York')]);

  expect(readCsv(bytes, HEADINGS).rows).toHaveLength(20_000);
});

test('accepts a file of exactly 5 MB', () => {
  expect(() => assertCsvSize(5 * 1024 * 1024)).not.toThrow();
});
