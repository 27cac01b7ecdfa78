export const CREATE_ATTENDANCE_INDEXES = `
  CREATE INDEX open_attendance_by_date ON records (date) WHERE entity = 'attendance' AND data ->> 'checkOut' IS NULL;
`;
