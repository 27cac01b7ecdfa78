import { pickEditedFields } from './pickEditedFields';

test('a different key order is not an edit', () => {
  const fields = { bookings: [{ weekday: 1, start: '08:00', end: '13:00' }] };
  const loaded = { bookings: [{ end: '13:00', start: '08:00', weekday: 1 }] };

  expect(pickEditedFields(fields, loaded)).toEqual({});
});
