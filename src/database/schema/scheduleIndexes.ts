/** A range is indexed by its end, so a query for recent or future dates skips the history. */
export const CREATE_SCHEDULE_INDEXES = `
  CREATE INDEX term_by_end ON records (data ->> 'end') WHERE entity = 'term';
  CREATE INDEX closure_by_end ON records (data ->> 'end') WHERE entity = 'closure';
  CREATE INDEX absence_by_end ON records (data ->> 'end') WHERE entity = 'absence'
`;
