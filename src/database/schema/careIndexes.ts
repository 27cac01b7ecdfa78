/** The date of a permission's withdrawal, else its last day. */
export const PERMISSION_LAST_DATE = `coalesce(substr(data ->> 'withdrawnAt', 1, 10), data ->> 'endDate', '9999-12-31')`;

export const UNREPORTED_ACCIDENT = `data ->> 'isSerious' AND data ->> 'regulatorNotifiedOn' IS NULL`;

export const CREATE_CARE_INDEXES = `
  CREATE INDEX signatures_by_subject ON records (data ->> 'subjectId') WHERE entity = 'signature';
  CREATE INDEX corrections_by_subject ON records (data ->> 'subjectId') WHERE entity = 'correction';
  CREATE INDEX permissions_by_last_date ON records (${PERMISSION_LAST_DATE}) WHERE entity = 'medicinePermission';
  CREATE INDEX unreported_accidents ON records (date) WHERE entity = 'accident' AND ${UNREPORTED_ACCIDENT};
`;
