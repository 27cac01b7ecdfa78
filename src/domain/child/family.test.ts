import { getDialString } from './family';

test.each([
  ['07700 900123', '07700900123'],
  ['(020) 7946-0018', '02079460018'],
  ['+44 (0)7700 900123', '+447700900123'],
])('dials %s as %s', (phone, expected) => {
  expect(getDialString(phone)).toBe(expected);
});
