import {
  endAbsence,
  saveAbsence,
  saveClosure,
  saveExtraBooking,
  saveOwnChild,
  saveTerm,
} from '@/database/commands/planner';
import type { RecordWriter } from '@/database/RecordWriter';
import { addDays, type DateRange } from '@/domain/time/localDate';
import type { Id } from '@/types/api';
import { buildOwnChild } from '../../../factories/ownChildren';
import type { ActionContext, Feature } from '../Feature';

type Context = Pick<ActionContext, 'random' | 'today'>;

function createRange({ random, today }: Context): DateRange {
  const start = addDays(today, random.getInteger(0, 40));
  return { start, end: addDays(start, random.getInteger(0, 4)) };
}

function createAbsenceFields(context: Context, childId: Id) {
  const kind = context.random.pick(['childSick', 'familyHoliday'] as const);
  return { childId, kind, note: context.random.createText(), ...createRange(context) };
}

export const FEATURE: Feature = {
  childminderActions: {
    addTerm: (context) => saveTerm(context.writer, { name: context.random.createText(), ...createRange(context) }),

    addClosure: (context) =>
      saveClosure(context.writer, { reason: context.random.createText(), ...createRange(context) }),

    async editClosure(context) {
      const closure = await context.pick('closure');
      await saveClosure(context.writer, { ...closure, ...createRange(context) }, closure);
    },

    removeClosure: async ({ writer, pick }) => writer.delete('closure', (await pick('closure')).id),

    addAbsence: async (context) =>
      saveAbsence(context.writer, createAbsenceFields(context, (await context.pick('child')).id)),

    removeAbsence: async ({ writer, pick }) => writer.delete('absence', (await pick('absence')).id),

    async addExtraBooking(context) {
      const childId = (await context.pick('child')).id;
      await saveExtraBooking(context.writer, {
        childId,
        date: createRange(context).start,
        start: '13:00',
        end: '18:00',
      });
    },

    addOwnChild: ({ writer, random }) => saveOwnChild(writer, buildOwnChild({ id: random.createId() })),
  },

  parentActions: {
    async reportAbsence(context) {
      const writer = context.writer as unknown as RecordWriter;
      await saveAbsence(writer, createAbsenceFields(context, (await context.pick('child')).id));
    },

    async cancelAbsence({ writer, pick, today, userId }) {
      const absence = await pick('absence', { where: `data ->> 'reportedByUserId' = ?`, parameters: [userId] });
      await endAbsence(writer as unknown as RecordWriter, absence, today);
    },
  },

  isHidden: { ownChild: () => true },
};
