import { buildBookings } from '../../../dev/factories/records';
import { copyWeekdayTimes, formatBookedDays, setBookedWeekdays } from './bookings';

test.each([
  [[1, 2, 3, 4], 'Mon–Thu'],
  [[2, 3], 'Tue, Wed'],
  [[4, 1, 2], 'Mon, Tue, Thu'],
  [[], 'No regular days'],
])('formats the weekdays %j as "%s"', (weekdays, expected) => {
  expect(formatBookedDays(buildBookings('08:00', '13:00', weekdays))).toBe(expected);
});

test('gives a newly booked weekday the times of the first booked one', () => {
  const bookings = setBookedWeekdays(buildBookings('09:00', '15:00', [3]), [3, 1]);

  expect(bookings).toEqual(buildBookings('09:00', '15:00', [1, 3]));
});

test('copies every session of a weekday to the other booked weekdays only', () => {
  const monday = [...buildBookings('07:30', '08:45', [1]), ...buildBookings('15:15', '18:00', [1])];

  const bookings = copyWeekdayTimes([...monday, ...buildBookings('09:00', '12:00', [4])], 1);

  expect(bookings).toEqual([...monday, ...monday.map((booking) => ({ ...booking, weekday: 4 }))]);
});
