import { buildExpense, buildJourney, buildRegularJourney } from '../../../dev/factories/bookkeeping';
import { openSyncedDatabase } from '../../../dev/testing/syncedRecords';
import { TODAY } from '../../../dev/testTime';
import { saveExpense, saveJourney, saveRegularJourney, updateTaxYearChoices } from './bookkeeping';

test('saving a regular journey under an existing name replaces its distance', async () => {
  const database = await openSyncedDatabase({ regularJourney: [buildRegularJourney({ name: 'School run' })] });

  await database.write((writer) =>
    saveJourney(writer, { name: 'school run', milesHundredths: 450, date: TODAY, isRegular: true }),
  );

  expect(await database.read((reader) => reader.list('regularJourney'))).toMatchObject([{ milesHundredths: 450 }]);
});

test('editing a regular journey leaves logged mileage unchanged', async () => {
  const [regularJourney, journey] = [buildRegularJourney(), buildJourney()];
  const database = await openSyncedDatabase({ regularJourney: [regularJourney], journey: [journey] });

  await database.write((writer) =>
    saveRegularJourney(writer, { ...regularJourney, milesHundredths: 900 }, regularJourney),
  );

  expect(await database.read((reader) => reader.list('journey'))).toEqual([journey]);
});

test('editing an expense keeps a field that synced while the form was open', async () => {
  const loaded = buildExpense({ description: 'Paint', amountPence: 500 });
  const database = await openSyncedDatabase({ expense: [{ ...loaded, amountPence: 750 }] });

  await database.write((writer) => saveExpense(writer, { ...loaded, description: 'Poster paint' }, loaded));

  expect(await database.read((reader) => reader.list('expense'))).toMatchObject([
    { description: 'Poster paint', amountPence: 750 },
  ]);
});

test('a second choice for a tax year keeps the first', async () => {
  const database = await openSyncedDatabase({});
  await database.write((writer) => updateTaxYearChoices(writer, 2026, { weeklyHours: 30 }));

  await database.write((writer) => updateTaxYearChoices(writer, 2026, { preferredMethod: 'actualCosts' }));

  expect(await database.read((reader) => reader.list('taxYearOptions'))).toMatchObject([
    { weeklyHours: 30, preferredMethod: 'actualCosts' },
  ]);
});

test('a choice that equals the default stores no record', async () => {
  const database = await openSyncedDatabase({});

  await database.write((writer) => updateTaxYearChoices(writer, 2025, { outsideIncomePence: 0 }));

  expect(await database.read((reader) => reader.count('taxYearOptions'))).toBe(0);
});
