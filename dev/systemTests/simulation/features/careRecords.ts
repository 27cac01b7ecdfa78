import assert from 'node:assert/strict';
import { deleteAccident, editAccident, recordAccident } from '@/database/commands/accidents';
import { addCorrection, signRecords } from '@/database/commands/careRecords';
import { addContact, saveProfile } from '@/database/commands/childRecords';
import { addPermission, recordDose, withdrawPermission } from '@/database/commands/medicines';
import type { AccidentDetails } from '@/domain/accident/accidentForm';
import { BLANK_PROFILE } from '@/domain/care/childRecordForms';
import type { Id, ParentRecordCatalog, SignableEntity } from '@/types/api';
import type { ActionContext, Feature } from '../Feature';

const DRAWING = 'M10 10L20 40L30 10L40 40';

/** Both roles share these commands, which are typed for the childminder's catalog. */
function asChildminderContext(context: ActionContext<ParentRecordCatalog>): ActionContext {
  return context as unknown as ActionContext;
}

function buildAccidentDetails({ random, today, now }: ActionContext, childId: Id): AccidentDetails {
  return {
    childId,
    date: today,
    occurredAt: now.toISOString(),
    kind: 'accident',
    location: 'Garden',
    description: random.createText(),
    injury: 'Graze',
    bodyAreas: ['leftKnee'],
    firstAid: '',
    isSerious: random.pick([true, false]),
  };
}

async function signRandomRecord({ writer, pick, random, displayName, now }: ActionContext): Promise<void> {
  const entity = random.pick<SignableEntity>(['accident', 'medicinePermission', 'medicineDose']);
  await signRecords(
    writer,
    [{ entity, record: await pick(entity) }],
    { signerName: displayName, drawing: DRAWING },
    now,
  );
}

async function withdrawRandomPermission({ writer, pick, now }: ActionContext): Promise<void> {
  await withdrawPermission(writer, (await pick('medicinePermission')).id, now);
}

export const FEATURE: Feature = {
  childminderActions: {
    async recordAccident(context) {
      await recordAccident(
        context.writer,
        buildAccidentDetails(context, (await context.pick('child')).id),
        context.now,
      );
    },

    async editAccident(context) {
      const accident = await context.pick('accident');
      await editAccident(context.writer, accident, buildAccidentDetails(context, accident.childId), context.now);
    },

    deleteAccident: async ({ writer, pick }) => deleteAccident(writer, (await pick('accident')).id),

    async correctAccident({ writer, pick, random, now }) {
      await addCorrection(writer, { entity: 'accident', record: await pick('accident') }, random.createText(), now);
    },

    async addPermission({ writer, pick, random, today, now }) {
      const medicine = { medicineName: 'Amoxicillin', dose: '5 ml', reason: '', minIntervalHours: 4, instructions: '' };
      const details = { ...medicine, startDate: today, endDate: null, isRequestedInApp: false };
      const record = await addPermission(writer, (await pick('child')).id, details, now);
      if (random.pick([true, false])) {
        await signRecords(
          writer,
          [{ entity: 'medicinePermission', record }],
          { signerName: 'Sam', drawing: DRAWING },
          now,
        );
      }
    },

    async recordDose({ writer, pick, now }) {
      const details = { givenAt: now.toISOString(), note: '', isEarlyConfirmed: true };
      await recordDose(writer, (await pick('medicinePermission')).id, details, now);
    },

    async saveProfile({ writer, pick, random }) {
      await saveProfile(writer, (await pick('child')).id, {
        ...BLANK_PROFILE,
        dietaryNeeds: random.pick(['Halal', 'Vegan']),
      });
    },

    async addContact({ writer, pick, now }) {
      const details = {
        name: 'Jean',
        relationship: 'Gran',
        phone: '07700 900771',
        isEmergencyContact: true,
        canCollect: true,
      };
      await addContact(writer, (await pick('child')).id, details, now);
    },

    signOnTablet: signRandomRecord,
    stopMedicine: withdrawRandomPermission,
  },

  parentActions: {
    confirmCareRecord: (context) => signRandomRecord(asChildminderContext(context)),
    withdrawPermission: (context) => withdrawRandomPermission(asChildminderContext(context)),
  },

  isHidden: { childProfile: () => true, contact: () => true },

  checkInvariants(server) {
    for (const { id, subjectEntity, subjectId, subjectSavedAt } of server.list('signature')) {
      assert.equal(
        server.find(subjectEntity, subjectId)?.savedAt,
        subjectSavedAt,
        `subject of signature ${id} changed`,
      );
    }
    for (const { id, permissionId, givenAt, flag } of server.list('medicineDose')) {
      const withdrawnAt = server.find('medicinePermission', permissionId)?.withdrawnAt ?? null;
      assert.equal(flag === 'permissionWithdrawn', withdrawnAt !== null && givenAt > withdrawnAt, `flag of dose ${id}`);
    }
  },
};
