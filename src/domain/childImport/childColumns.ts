import Papa from 'papaparse';
import { normalizeHeading, type ColumnMap, type HeadingAliases } from '@/domain/csv/headings';
import { getCell, type CsvTable } from '@/domain/csv/readCsv';
import type { LocalDate } from '@/types/api';

const EXAMPLE_COUNT = 3;
const EXAMPLE_AGE_YEARS = 2;
const GUARDIAN_WORDS = ['parent', 'parentcarer', 'parentorcarer', 'parentguardian', 'carer', 'guardian', 'contact'];
const FIRST_GUARDIAN = [...GUARDIAN_WORDS.flatMap((word) => [word, `${word}1`]), 'mum', 'mother'];
const SECOND_GUARDIAN = [...GUARDIAN_WORDS.flatMap((word) => [`${word}2`, `second${word}`]), 'dad', 'father'];
const NAME = ['name', 'fullname', ''];
const EMAIL = ['email', 'emailaddress'];
const PHONE = ['phone', 'mobile', 'phonenumber', 'mobilenumber', 'telephone', 'tel', 'number'];
const RELATIONSHIP = ['relationship', 'relationshiptochild'];
const CHILD = ['child', ''];

function combineAffixes(prefixes: string[], suffixes: string[]): string[] {
  return prefixes.flatMap((prefix) => suffixes.map((suffix) => prefix + suffix)).filter(Boolean);
}

/** Each label is also a known heading. Among columns with one heading, such as "Email", the first guardian's is first. */
const FIELDS = {
  firstName: { label: 'First name', aliases: combineAffixes(CHILD, ['firstname', 'forename', 'givenname', 'first']) },
  lastName: { label: 'Last name', aliases: combineAffixes(CHILD, ['lastname', 'surname', 'familyname', 'last']) },
  fullName: { label: 'Child’s full name', aliases: [...combineAffixes(CHILD, NAME), 'nameofchild'] },
  dob: {
    label: 'Date of birth',
    aliases: combineAffixes(CHILD, ['dateofbirth', 'dob', 'birthdate', 'birthday', 'born']),
  },
  days: { label: 'Days', aliases: ['bookeddays', 'daysbooked', 'daysattending', 'regulardays', 'sessions'] },
  start: { label: 'Start time', aliases: ['start', 'from', 'dropoff', 'dropofftime', 'arrives', 'timein'] },
  end: {
    label: 'End time',
    aliases: ['end', 'to', 'until', 'finish', 'finishtime', 'pickup', 'pickuptime', 'timeout'],
  },
  times: { label: 'Start and end times', aliases: ['times', 'hours', 'bookedtimes', 'bookedhours'] },
  guardianName: { label: 'Parent name', aliases: combineAffixes(FIRST_GUARDIAN, NAME) },
  guardianEmail: { label: 'Parent email', aliases: combineAffixes([...FIRST_GUARDIAN, ''], EMAIL) },
  guardianPhone: { label: 'Parent phone', aliases: [...combineAffixes(FIRST_GUARDIAN, PHONE), ...PHONE.slice(0, -1)] },
  guardianRelationship: {
    label: 'Parent relationship',
    aliases: combineAffixes([...FIRST_GUARDIAN, ''], RELATIONSHIP),
  },
  secondGuardianName: { label: 'Second parent name', aliases: combineAffixes(SECOND_GUARDIAN, NAME) },
  secondGuardianEmail: {
    label: 'Second parent email',
    aliases: [...combineAffixes(SECOND_GUARDIAN, EMAIL), 'email2', 'email'],
  },
  secondGuardianPhone: {
    label: 'Second parent phone',
    aliases: [...combineAffixes(SECOND_GUARDIAN, PHONE), 'phone2', 'phone'],
  },
  secondGuardianRelationship: {
    label: 'Second parent relationship',
    aliases: combineAffixes([...SECOND_GUARDIAN, ''], RELATIONSHIP),
  },
  allergies: { label: 'Allergies', aliases: ['allergy', 'allergens', 'knownallergies', 'allergiesintolerances'] },
  medicalNotes: { label: 'Medical notes', aliases: ['medical', 'medicalconditions', 'medicalinformation', 'health'] },
  photoConsent: { label: 'Photo consent', aliases: ['photos', 'photopermission', 'photosallowed'] },
  rate: { label: 'Hourly rate', aliases: ['rate', 'rateperhour', 'hourlyfee'] },
  paymentReference: {
    label: 'Tax-Free Childcare reference',
    aliases: ['tfc', 'tfcreference', 'tfcref', 'taxfreechildcare'],
  },
  monday: { label: 'Monday', aliases: ['mon'] },
  tuesday: { label: 'Tuesday', aliases: ['tue', 'tues'] },
  wednesday: { label: 'Wednesday', aliases: ['wed', 'weds'] },
  thursday: { label: 'Thursday', aliases: ['thu', 'thur', 'thurs'] },
  friday: { label: 'Friday', aliases: ['fri'] },
  saturday: { label: 'Saturday', aliases: ['sat'] },
  sunday: { label: 'Sunday', aliases: ['sun'] },
};

export type ChildField = keyof typeof FIELDS;
export type ChildColumns = ColumnMap<ChildField>;

export const CHILD_FIELDS = Object.keys(FIELDS) as ChildField[];

export function getFieldLabel(field: ChildField): string {
  return FIELDS[field].label;
}

export const CHILD_HEADINGS = Object.fromEntries(
  CHILD_FIELDS.map((field) => [field, [normalizeHeading(FIELDS[field].label), ...FIELDS[field].aliases]]),
) as unknown as HeadingAliases<ChildField>;

export interface FileColumn {
  index: number;
  heading: string;
  examples: string[];
}

/** Returns the columns that have a heading or a value. */
export function listFileColumns({ headings, rows }: CsvTable): FileColumn[] {
  const columnCount = Math.max(headings.length, ...rows.map(({ cells }) => cells.length));
  return Array.from({ length: columnCount }, (_, index) => ({
    index,
    heading: headings[index] || `Column ${index + 1}`,
    examples: rows
      .map((row) => getCell(row, index))
      .filter(Boolean)
      .slice(0, EXAMPLE_COUNT),
  })).filter(({ index, examples }) => headings[index] || examples.length > 0);
}

export function findColumnField(columns: ChildColumns, columnIndex: number): ChildField | null {
  return CHILD_FIELDS.find((field) => columns[field] === columnIndex) ?? null;
}

/** Gives the column to field, which leaves the column that it had. With a null field, the column is not imported. */
export function assignColumn(columns: ChildColumns, columnIndex: number, field: ChildField | null): ChildColumns {
  const otherColumns = Object.fromEntries(Object.entries(columns).filter(([, index]) => index !== columnIndex));
  return field ? { ...otherColumns, [field]: columnIndex } : otherColumns;
}

/** Returns the fields that every child needs and that no column holds. */
export function listMissingFields(columns: ChildColumns): ChildField[] {
  const nameFields: ChildField[] = columns.fullName === undefined ? ['firstName', 'lastName'] : [];
  const requiredFields: ChildField[] = [...nameFields, 'dob', 'guardianName', 'guardianEmail'];
  return requiredFields.filter((field) => columns[field] === undefined);
}

/** Returns headings and one example row. The byte-order mark makes Excel open and save the file as UTF-8. */
export function buildTemplate(today: LocalDate): string {
  const example: Partial<Record<ChildField, string>> = {
    firstName: 'Example',
    lastName: 'Child',
    dob: `25/03/${Number(today.slice(0, 4)) - EXAMPLE_AGE_YEARS}`,
    days: 'Mon, Tue, Thu',
    start: '08:00',
    end: '17:30',
    guardianName: 'Example Parent',
    guardianEmail: 'parent@example.com',
    guardianPhone: '07700 900123',
    guardianRelationship: 'Mum',
    secondGuardianName: '',
    secondGuardianEmail: '',
    secondGuardianPhone: '',
    secondGuardianRelationship: '',
    allergies: 'Peanuts',
    medicalNotes: '',
    photoConsent: 'Yes',
    rate: '',
    paymentReference: '',
  };
  const headings = (Object.keys(example) as ChildField[]).map(getFieldLabel);
  return `\uFEFF${Papa.unparse([headings, Object.values(example)])}\r\n`;
}
