import {
  addDiaryEntries,
  addSleepChecks,
  editDiaryEntry,
  endOpenNaps,
  removeDiaryEntries,
} from '@/database/commands/diary';
import { saveProgressCheck } from '@/database/commands/progressChecks';
import { toLocalTime } from '@/domain/time/londonTime';
import { buildDiaryEntry } from '../../../factories/diary';
import type { Feature } from '../Feature';

const OPEN_NAPS = { where: `data ->> 'kind' = 'nap' AND data ->> 'endedAt' IS NULL` };

export const FEATURE: Feature = {
  childminderActions: {
    async addDiaryEntry({ writer, pick, random, now, today }) {
      const kind = random.pick(['meal', 'bottle', 'nap', 'nappy'] as const);
      const overrides = { id: random.createId(), date: today };
      await addDiaryEntries(writer, [buildDiaryEntry(await pick('child'), kind, toLocalTime(now), overrides)]);
    },

    async editDiaryEntry({ writer, pick, random }) {
      const entry = await pick('diaryEntry');
      await editDiaryEntry(writer, entry, { ...entry, note: random.createText() });
    },

    removeDiaryEntry: async ({ writer, pick }) => removeDiaryEntries(writer, [(await pick('diaryEntry')).id]),

    checkSleep: async ({ writer, pick, now }) =>
      addSleepChecks(writer, [(await pick('diaryEntry', OPEN_NAPS)).id], now),

    endNap: async ({ writer, pick, now }) => endOpenNaps(writer, (await pick('diaryEntry', OPEN_NAPS)).childId, now),

    async saveProgressCheck({ writer, pick, random, today }) {
      const text = random.createText();
      const status = random.pick(['draft', 'shared', 'doneElsewhere'] as const);
      const changes = { communication: text, physical: text, personal: text, status };
      await saveProgressCheck(writer, (await pick('child')).id, changes, today);
    },

    addRenewal: ({ writer, today }) => writer.create('renewal', { name: 'Insurance', dueDate: today }),
  },

  isHidden: {
    progressCheck: (check) => check.status !== 'shared',
    renewal: () => true,
  },
};
