import type { JourneyForm } from '@/domain/bookkeeping/bookkeepingSchemas';
import { DEFAULT_CHOICES, type TaxYearChoices } from '@/domain/bookkeeping/books';
import { pickEditedFields } from '@/domain/pickEditedFields';
import type { TaxYear } from '@/domain/tax/taxYear';
import type { Expense, Journey, LocalDate, OtherIncome, RecordCatalog, RegularJourney } from '@/types/api';
import { attachPhotos } from '../photoUploads';
import { getTaxYearOptionsId } from '../queries/books';
import type { NewRecord, RecordWriter } from '../RecordWriter';

export type BookkeepingEntity = 'expense' | 'otherIncome' | 'journey' | 'regularJourney';

/** Creates a record or, given the one that a form loaded, updates the fields that differ from it. */
function saveRecord<Entity extends BookkeepingEntity>(
  writer: RecordWriter,
  entity: Entity,
  fields: NewRecord<RecordCatalog[Entity]>,
  loaded?: RecordCatalog[Entity] | null,
): Promise<RecordCatalog[Entity]> {
  return loaded
    ? writer.update(entity, loaded.id, pickEditedFields(fields as RecordCatalog[Entity], loaded))
    : writer.create(entity, fields);
}

export async function saveExpense(
  writer: RecordWriter,
  fields: NewRecord<Expense>,
  loaded?: Expense | null,
): Promise<void> {
  const { id, photoId } = await saveRecord(writer, 'expense', fields, loaded);
  await attachPhotos(writer, 'expense', id, photoId ? [photoId] : []);
}

export async function saveOtherIncome(
  writer: RecordWriter,
  fields: NewRecord<OtherIncome>,
  loaded?: OtherIncome,
): Promise<void> {
  await saveRecord(writer, 'otherIncome', fields, loaded);
}

export async function saveRegularJourney(
  writer: RecordWriter,
  fields: NewRecord<RegularJourney>,
  loaded?: RegularJourney | null,
): Promise<void> {
  await saveRecord(writer, 'regularJourney', fields, loaded);
}

/** With isRegular it also saves a regular journey, replacing the distance of one that has the same name. */
export async function saveJourney(writer: RecordWriter, form: JourneyForm, loaded?: Journey): Promise<void> {
  const { isRegular, ...fields } = form;
  await saveRecord(writer, 'journey', fields, loaded);
  if (isRegular) {
    const { name, milesHundredths } = fields;
    const where = `data ->> 'name' = ? COLLATE NOCASE`;
    const existing = await writer.findFirst('regularJourney', { where, parameters: [name] });
    await saveRegularJourney(writer, { name, milesHundredths }, existing);
  }
}

export function logRegularJourney(
  writer: RecordWriter,
  { name, milesHundredths }: RegularJourney,
  date: LocalDate,
): Promise<Journey> {
  return writer.create('journey', { date, name, milesHundredths });
}

export async function updateTaxYearChoices(
  writer: RecordWriter,
  taxYear: TaxYear,
  changes: Partial<TaxYearChoices>,
): Promise<void> {
  const id = getTaxYearOptionsId(taxYear);
  if (await writer.find('taxYearOptions', id)) {
    await writer.update('taxYearOptions', id, changes);
    return;
  }
  // A create replaces what another device stored for taxYear, so one that holds only defaults is never sent.
  const choices = { ...DEFAULT_CHOICES, ...changes };
  if (JSON.stringify(choices) !== JSON.stringify(DEFAULT_CHOICES)) {
    await writer.create('taxYearOptions', { id, taxYear, ...choices });
  }
}
