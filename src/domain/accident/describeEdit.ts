import { getCareTitle, getKindLabel, listCareDetails, type CareDetail } from '@/domain/care/describeCareRecord';
import type { Accident } from '@/types/api';

function listSignedDetails(record: Accident): CareDetail[] {
  const careRecord = { entity: 'accident' as const, record, signatures: [], corrections: [] };
  return [
    { label: 'Kind', value: getKindLabel(careRecord) },
    { label: 'Injury', value: getCareTitle(careRecord) },
    ...listCareDetails(careRecord),
  ];
}

/** Returns one line for each detail that differs between signed and edited, as the text of a correction. */
export function describeEdit(signed: Accident, edited: Accident): string {
  const signedDetails = listSignedDetails(signed);
  const editedDetails = listSignedDetails(edited);
  const changedLines = editedDetails
    .filter(({ label, value }) => !signedDetails.some((detail) => detail.label === label && detail.value === value))
    .map(({ label, value }) => `${label}: ${value}`);
  const removedLines = signedDetails
    .filter(({ label }) => !editedDetails.some((detail) => detail.label === label))
    .map(({ label }) => `${label}: entered by mistake`);
  return [...changedLines, ...removedLines].join('\n');
}
