export const CREATE_OBSERVATION_INDEXES = `
  CREATE INDEX records_by_observation ON records (entity, data ->> 'observationId')
    WHERE data ->> 'observationId' IS NOT NULL;
`;
