import type { Report, ReportField, ReportSection, ReportSignature, Signature } from '@/types/api';
import type { CareRecord } from '../care/careRecord';
import { formatDateTime, getCareTitle, getKindLabel, listCareDetails } from '../care/describeCareRecord';
import { getChildName } from '../child/childName';
import { REGULATOR_NAMES } from '../setting/nations';
import { formatDate } from '../time/formatDate';
import { formatScope, listProviderFields, type ReportScope } from './reportScope';

const DOSE_FLAG_TEXTS = {
  permissionWithdrawn: 'The permission had been withdrawn when this dose was given.',
  permissionMissing: 'No signed permission covered this dose.',
};

/** Returns what an inspector needs beyond the details that the parent signed. The server omits blank values. */
function listInspectionFields({ entity, record }: CareRecord, { setting }: ReportScope): ReportField[] {
  switch (entity) {
    case 'accident': {
      const regulator = REGULATOR_NAMES[setting.nation];
      const notification = record.regulatorNotifiedOn
        ? `Reported to ${regulator} on ${formatDate(record.regulatorNotifiedOn, 'year')}`
        : `Not yet reported to ${regulator}`;
      return [{ label: 'Serious', value: record.isSerious ? notification : '' }];
    }
    case 'medicineDose':
      return [
        { label: 'Given early', value: record.isEarly ? 'Sooner than the permitted interval.' : '' },
        { label: 'Permission', value: record.flag ? DOSE_FLAG_TEXTS[record.flag] : '' },
      ];
    case 'medicinePermission':
      return [{ label: 'Withdrawn', value: record.withdrawnAt ? formatDateTime(record.withdrawnAt) : '' }];
  }
}

function toReportSignature({ drawing, signerName, signedAt }: Signature): ReportSignature {
  const action = drawing === '' ? 'Confirmed in the app' : 'Signed';
  return { drawing, caption: `${action} by ${signerName} on ${formatDateTime(signedAt)}` };
}

/** Corrections follow the signatures, because the signer did not see them. */
function toSections(careRecord: CareRecord, scope: ReportScope): ReportSection[] {
  const { record, signatures, corrections } = careRecord;
  const child = scope.children.find(({ id }) => id === record.childId);
  const signedSection = {
    heading: `${child ? getChildName(child) : ''}: ${getCareTitle(careRecord)}`,
    fields: [
      { label: 'Record', value: getKindLabel(careRecord) },
      ...listCareDetails(careRecord),
      ...listInspectionFields(careRecord, scope),
    ],
    signatures:
      signatures.length > 0
        ? signatures.map(toReportSignature)
        : [{ drawing: '', caption: 'Not yet signed by a parent or carer' }],
  };
  const correctionFields = corrections.map(({ createdAt, text }) => ({
    label: `Correction, ${formatDateTime(createdAt)}`,
    value: text,
  }));
  return [signedSection, { fields: correctionFields }];
}

function buildLog(title: string, emptyText: string, scope: ReportScope, records: readonly CareRecord[]): Report {
  const sections = records.length > 0 ? records.flatMap((record) => toSections(record, scope)) : [{ note: emptyText }];
  return { title, subtitle: formatScope(scope), sections: [{ fields: listProviderFields(scope) }, ...sections] };
}

export function buildAccidentLog(scope: ReportScope, accidents: readonly CareRecord[]): Report {
  return buildLog('Accident log', 'No accidents or existing injuries were recorded in this period.', scope, accidents);
}

/** records holds permissions and doses, in the order to print them. */
export function buildMedicineLog(scope: ReportScope, records: readonly CareRecord[]): Report {
  return buildLog('Medicine log', 'No medicine was given in this period.', scope, records);
}
