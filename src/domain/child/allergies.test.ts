import { hasAllergies } from './allergies';

test.each(['', ' ', 'None', 'n/a', 'No known allergies.'])('reads "%s" as no allergies', (text) => {
  expect(hasAllergies(text)).toBe(false);
});

test.each(['Peanuts', 'No nuts', 'None\nexcept egg'])('reads "%s" as an allergy', (text) => {
  expect(hasAllergies(text)).toBe(true);
});
