import type { Nation, ProgressCheckStatus } from '@/types/api';
import { buildProgressCheck } from '../../../dev/factories/diary';
import { buildObservation } from '../../../dev/factories/observations';
import { buildChild, buildSetting } from '../../../dev/factories/records';
import { openSyncedDatabase } from '../../../dev/testing/syncedRecords';
import { DEFAULT_NOW, TODAY } from '../../../dev/testTime';
import { listProgressCheckItems } from './progressCheckItems';

interface Scenario {
  nation?: Nation;
  hasObservation?: boolean;
  status?: ProgressCheckStatus;
}

async function listSubtitles({ nation = 'england', hasObservation = true, status }: Scenario): Promise<string[]> {
  const child = buildChild({ dob: '2024-09-03' });
  const database = await openSyncedDatabase({
    setting: [buildSetting({ nation })],
    child: [child],
    observation: hasObservation ? [buildObservation(child)] : [],
    progressCheck: status ? [buildProgressCheck(child, TODAY, { status })] : [],
  });
  const context = { today: TODAY, now: DEFAULT_NOW, userId: 'user' };
  const items = await database.read((reader) => listProgressCheckItems(reader, context));
  return items.map(({ subtitle }) => subtitle);
}

test('reminds about a two-year-old in England', async () => {
  expect(await listSubtitles({})).toEqual(['Write it by 2 Sep 2027']);
});

test('does not remind outside England', async () => {
  expect(await listSubtitles({ nation: 'wales' })).toEqual([]);
});

test('does not remind a childminder without observations', async () => {
  expect(await listSubtitles({ hasObservation: false })).toEqual([]);
});

test.each(['shared', 'doneElsewhere'] as const)('does not remind about a check with status %s', async (status) => {
  expect(await listSubtitles({ status })).toEqual([]);
});
