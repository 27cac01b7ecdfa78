import { WEEKDAYS } from '@/domain/child/bookings';
import { buildChildFormValues, buildFamilyMemberValues, type ChildFormValues } from '@/domain/child/childForm';
import { isBlankCell, parseCsvDate, parseCsvPence, quoteCell } from '@/domain/csv/cellValues';
import { getCell, type CsvRow } from '@/domain/csv/readCsv';
import { formatPenceAsDecimal } from '@/domain/money/pence';
import type { Booking, TimeRange } from '@/types/api';
import { CHILD_FIELDS, getFieldLabel, type ChildColumns, type ChildField } from './childColumns';
import { parseTimeRanges, parseWeekdays } from './parseSchedule';

const WEEKDAY_FIELDS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'] as const;
const GUARDIAN_PREFIXES = ['guardian', 'secondGuardian'] as const;
const YES_PATTERN = /^(?:y|yes|true|1|✓|✔)$/i;
const NO_PATTERN = /^(?:n|no|false|0)$/i;
const TIMES_HINT = 'Enter times such as 08:00-17:30.';

type GuardianPrefix = (typeof GUARDIAN_PREFIXES)[number];

/** Converts one row to the values of the child form, and collects what cannot be converted. */
export class ChildRowReader {
  readonly problems: string[] = [];

  constructor(
    private readonly row: CsvRow,
    private readonly columns: ChildColumns,
  ) {}

  readValues(): ChildFormValues {
    CHILD_FIELDS.filter((field) => field !== 'rate' && this.getText(field).includes('\uFFFD')).forEach((field) =>
      this.addProblem(field, 'A letter didn’t come through. Save the file as “CSV UTF-8”.'),
    );
    const ratePence = parseCsvPence(this.getText('rate'));
    return {
      ...buildChildFormValues(null),
      ...this.readName(),
      dob: parseCsvDate(this.getText('dob')) ?? this.getText('dob'),
      bookings: this.readBookings(),
      family: this.readFamily(),
      allergies: this.readNote('allergies'),
      medicalNotes: this.readNote('medicalNotes'),
      photoConsent: this.readPhotoConsent(),
      ratePenceOverride: ratePence === null ? this.getText('rate') : formatPenceAsDecimal(ratePence),
    };
  }

  /** Adds an issue of the child form's schema, under the field that supplied the value at path. */
  addFormIssue({ path, message }: { path: PropertyKey[]; message: string }): void {
    const [name, memberIndex, memberName] = path;
    const prefix = this.listGuardianPrefixes()[Number(memberIndex)];
    const fieldsByName: Record<string, string> = {
      ratePenceOverride: 'rate',
      family: memberName === 'paymentReference' ? memberName : `${prefix}${String(memberName)}`,
    };
    const fieldName = (fieldsByName[String(name)] ?? String(name)).toLowerCase();
    const field = CHILD_FIELDS.find((candidate) => candidate.toLowerCase() === fieldName);
    if (field) {
      this.addProblem(field, message);
    } else {
      this.problems.push(name === 'bookings' ? `Times: ${message}` : message);
    }
  }

  addProblem(field: ChildField, message: string): void {
    const text = this.getText(field);
    this.problems.push(`${getFieldLabel(field)}${text ? ` ${quoteCell(text)}` : ''}: ${message}`);
  }

  private getText(field: ChildField): string {
    const text = getCell(this.row, this.columns[field]);
    // "Nil" and "Na" are also names.
    return isBlankCell(text) && !field.endsWith('Name') ? '' : text.replace(/^(?:[-–—]+|n\/a)$/i, '');
  }

  /** A full name is "Amara Okafor" or "Okafor, Amara". Beside a last name column, it is the first name. */
  private readName(): { firstName: string; lastName: string } {
    const fullName = this.getText('fullName');
    const firstName = this.getText('firstName');
    const lastName = this.getText('lastName');
    if (firstName || lastName) {
      return { firstName: firstName || fullName, lastName };
    }
    const [, first = fullName, last = ''] = /^(.+) (\S+)$/.exec(fullName) ?? [];
    const [beforeComma = '', afterComma] = fullName.split(/\s*,\s*/);
    return afterComma ? { firstName: afterComma, lastName: beforeComma } : { firstName: first, lastName: last };
  }

  private readNote(field: ChildField): string {
    const text = this.getText(field);
    return NO_PATTERN.test(text) ? '' : text;
  }

  private readPhotoConsent(): boolean {
    const text = this.getText('photoConsent');
    if (text !== '' && !YES_PATTERN.test(text) && !NO_PATTERN.test(text)) {
      this.addProblem('photoConsent', 'Enter yes or no.');
    }
    return YES_PATTERN.test(text);
  }

  /** Restores the leading 0 that a spreadsheet drops from a number. */
  private readPhone(field: ChildField): string {
    const text = this.getText(field);
    if (/\de\+\d/i.test(text)) {
      this.addProblem(field, 'The spreadsheet has shortened this number. Type it again with a space in it.');
    }
    return text.replace(/^[1-9]\d{9}$/, '0$&');
  }

  private readFamily(): ChildFormValues['family'] {
    return this.listGuardianPrefixes().map((prefix, index) => ({
      ...buildFamilyMemberValues(),
      name: this.getText(`${prefix}Name`),
      email: this.getText(`${prefix}Email`),
      phone: this.readPhone(`${prefix}Phone`),
      relationship: this.getText(`${prefix}Relationship`),
      paymentReference: index === 0 ? this.getText('paymentReference') : '',
    }));
  }

  /** Returns the guardians that the row has. With "Mum" and "Dad" columns, that may be only the second. */
  private listGuardianPrefixes(): GuardianPrefix[] {
    const prefixes = GUARDIAN_PREFIXES.filter(
      (prefix) => this.getText(`${prefix}Name`) || this.getText(`${prefix}Email`) || this.getText(`${prefix}Phone`),
    );
    return prefixes.length > 0 ? prefixes : ['guardian'];
  }

  private readUsualTimes(): TimeRange[] {
    const hasOneColumn = this.getText('start') === '' && this.columns.times !== undefined;
    const text = hasOneColumn ? this.getText('times') : `${this.getText('start')}-${this.getText('end')}`;
    const ranges = parseTimeRanges(text);
    if (ranges === null) {
      this.problems.push(
        text.length > 1 ? `Times ${quoteCell(text)}: ${TIMES_HINT}` : 'Add a start and end time for the booked days.',
      );
    }
    return ranges ?? [];
  }

  /** A weekday's own column, with times or a tick, overrides the Days column. */
  private readBookings(): Booking[] {
    const listedWeekdays = parseWeekdays(this.getText('days'));
    if (listedWeekdays === null) {
      this.addProblem('days', 'Enter days such as Mon, Tue or Mon-Thu.');
    }
    return WEEKDAYS.flatMap((weekday) => {
      const field = WEEKDAY_FIELDS[weekday - 1] ?? 'monday';
      const text = this.getText(field);
      const hasUsualTimes =
        text === '' ? listedWeekdays?.includes(weekday) : YES_PATTERN.test(text) || /^x$/i.test(text);
      if (!hasUsualTimes && (text === '' || NO_PATTERN.test(text))) {
        return [];
      }
      const ranges = hasUsualTimes ? this.readUsualTimes() : parseTimeRanges(text);
      if (ranges === null) {
        this.addProblem(field, TIMES_HINT);
      }
      return (ranges ?? []).map((range) => ({ weekday, ...range }));
    });
  }
}
