import { archiveChild, deleteChild, restoreChild } from '@/database/commands/children';
import { buildChild } from '../../../factories/records';
import type { Feature } from '../Feature';

export const FEATURE: Feature = {
  childminderActions: {
    editSetting: async ({ writer, pick, random }) =>
      writer.update('setting', (await pick('setting')).id, { address: random.createText() }),

    addChild: ({ writer, random }) => writer.create('child', buildChild({ id: random.createId() })),

    async editChild({ writer, pick, random }) {
      const text = random.createText();
      const changes = random.pick([{ allergies: text }, { medicalNotes: text }, { photoConsent: random.getBoolean() }]);
      await writer.update('child', (await pick('child')).id, changes);
    },

    async toggleArchive({ writer, pick, today }) {
      const child = await pick('child');
      await (child.archived ? restoreChild(writer, child.id) : archiveChild(writer, child.id, today));
    },

    // Deleting a child with a guardian would also sign that parent out, which ends their part in the run.
    async deleteChildWithoutFamily({ writer, pick }) {
      const where = `id NOT IN (SELECT child_id FROM records WHERE entity = 'guardianLink' AND data IS NOT NULL)`;
      await deleteChild(writer, (await pick('child', { where })).id);
    },

    async changeLink({ writer, pick, random }) {
      const [childId, guardianId] = [(await pick('child')).id, (await pick('guardian')).id];
      const where = `data ->> 'guardianId' = ?`;
      const link = await writer.findFirst('guardianLink', { childId, where, parameters: [guardianId] });
      if (!link) {
        await writer.create('guardianLink', { childId, guardianId, receivesInvoices: true, paymentReference: '' });
      } else if (random.getBoolean()) {
        await writer.update('guardianLink', link.id, { receivesInvoices: !link.receivesInvoices });
      } else {
        await writer.delete('guardianLink', link.id);
      }
    },
  },

  isHidden: {
    guardian: (guardian, _server, guardianId) => guardian.id !== guardianId,
    auditEntry: () => true,
  },
};
