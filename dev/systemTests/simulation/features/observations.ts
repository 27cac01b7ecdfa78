import {
  acknowledgeObservation,
  addComment,
  deleteDrafts,
  saveObservations,
  unshareObservation,
  type Authorship,
} from '@/database/commands/observations';
import { createBlankForm } from '@/domain/observation/observationForm';
import type { RecordWriter } from '@/database/RecordWriter';
import type { Id } from '@/types/api';
import type { ActionContext, Feature } from '../Feature';
import type { ServerMirror } from '../ServerMirror';

function getAuthorship<Catalog>({ userId, displayName, now }: ActionContext<Catalog>): Authorship {
  return { authorUserId: userId, authorName: displayName, createdAt: now.toISOString() };
}

function saveNote({ writer, random, today, now }: ActionContext, childId: Id, observationId: Id): Promise<void> {
  const entries = [{ childId, observationId, photoIds: [] }];
  const form = { entries, date: today, note: random.createText(), areas: ['Mathematics'], nextStep: '' };
  const loaded = createBlankForm(today, []);
  return saveObservations(
    writer,
    form,
    loaded,
    now.toISOString(),
    random.pick(['draft', 'shared', 'shared', undefined]),
  );
}

function isFeedbackHidden({ observationId }: { observationId: Id }, server: ServerMirror): boolean {
  return server.find('observation', observationId)?.status !== 'shared';
}

export const FEATURE: Feature = {
  childminderActions: {
    addObservation: async (context) => saveNote(context, (await context.pick('child')).id, context.random.createId()),

    async editObservation(context) {
      const { childId, id } = await context.pick('observation');
      await saveNote(context, childId, id);
    },

    unshareObservation: async ({ writer, pick }) => unshareObservation(writer, (await pick('observation')).id),

    deleteObservation: async ({ writer, pick }) => deleteDrafts(writer, [(await pick('observation')).id]),
  },

  parentActions: {
    async comment(context) {
      const writer = context.writer as unknown as RecordWriter;
      await addComment(writer, await context.pick('observation'), getAuthorship(context), context.random.createText());
    },

    async acknowledge(context) {
      const writer = context.writer as unknown as RecordWriter;
      await acknowledgeObservation(writer, await context.pick('observation'), getAuthorship(context));
    },
  },

  isHidden: {
    observation: (observation) => observation.status !== 'shared',
    comment: isFeedbackHidden,
    acknowledgement: isFeedbackHidden,
  },
};
