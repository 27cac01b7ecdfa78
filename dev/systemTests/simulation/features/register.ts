import assert from 'node:assert/strict';
import { addMinutes } from 'date-fns/addMinutes';
import { addVisit, checkOutChild, editVisit, removeVisit, undoCheckOut } from '@/database/commands/attendance';
import { addDays } from '@/domain/time/localDate';
import { toTimestamp } from '@/domain/time/londonTime';
import type { ActionContext, Feature } from '../Feature';

/** Few dates, so that the two devices often record overlapping visits. */
function pickVisit({ random, today }: ActionContext, maxDaysAgo: number) {
  const date = addDays(today, -random.getInteger(0, maxDaysAgo));
  const checkIn = addMinutes(toTimestamp(date, '07:00'), random.getInteger(0, 360));
  return { checkIn, checkOut: addMinutes(checkIn, random.getInteger(10, 240)) };
}

export const FEATURE: Feature = {
  childminderActions: {
    async checkIn(context) {
      const { writer, pick, now, displayName } = context;
      const { checkIn } = pickVisit(context, 0);
      await addVisit(writer, (await pick('child')).id, { checkIn }, { now, overriddenBy: displayName });
    },

    async checkOut({ writer, pick, random, now }) {
      const record = await pick('attendance', { where: `data ->> 'checkOut' IS NULL` });
      const checkOut = addMinutes(record.checkIn, random.getInteger(10, 240));
      await checkOutChild(writer, record.id, { checkOut, collectedBy: random.createText() }, now);
    },

    async addPastVisit(context) {
      const { writer, pick, now } = context;
      await addVisit(writer, (await pick('child')).id, pickVisit(context, 5), { now });
    },

    async editVisit(context) {
      const { writer, pick, now } = context;
      await editVisit(writer, await pick('attendance'), pickVisit(context, 5), { now });
    },

    undoCheckOut: async ({ writer, pick, now }) => undoCheckOut(writer, (await pick('attendance')).id, now),

    removeVisit: async ({ writer, pick }) => removeVisit(writer, (await pick('attendance')).id),
  },

  checkInvariants(server) {
    const openRecords = server.list('attendance').filter((record) => record.checkOut === null);
    const keys = openRecords.map(({ childId, date }) => `${childId} ${date}`);
    assert.equal(new Set(keys).size, keys.length, 'a child has two open records on one date');
  },
};
