import { parseTypedDate } from './parseTypedDate';

test.each([
  '3 Sep 2024',
  '3rd September 2024',
  '3/9/24',
  '03.09.2024',
  '3,9,2024',
  '03092024',
  '030924',
  'Tuesday, 3 September 2024',
  'Sep 3, 2024',
  '2024/9/3',
  ' 2024-09-03 ',
])('parses %p as 2024-09-03', (text) => {
  expect(parseTypedDate(text)).toBe('2024-09-03');
});

test.each(['', '3/9', '3/9/202', '29/2/2027', '9/13/2024', '3 Foo 2024', '0/9/2024'])('returns null for %p', (text) => {
  expect(parseTypedDate(text)).toBeNull();
});
