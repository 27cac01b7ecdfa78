/** Holds the times themselves, so that summing a year's worked hours parses no record. */
export const CREATE_VISIT_TIMES_INDEX = `
  CREATE INDEX visit_times ON records (date, data ->> 'checkIn', data ->> 'checkOut') WHERE entity = 'attendance'
`;
