import type { Correction, RecordCatalog, SignableEntity, Signature, Timestamp } from '@/types/api';

/** A record with the signatures of its current version and its corrections, both oldest first. */
export interface CareRecordOf<Entity extends SignableEntity> {
  entity: Entity;
  record: RecordCatalog[Entity];
  signatures: Signature[];
  corrections: Correction[];
}

export type AccidentRecord = CareRecordOf<'accident'>;
export type DoseRecord = CareRecordOf<'medicineDose'>;
export type PermissionRecord = CareRecordOf<'medicinePermission'>;
export type CareRecord = AccidentRecord | DoseRecord | PermissionRecord;

/** An accident or a dose: something that happened, which the family must be told about. */
export type CareEvent = (AccidentRecord | DoseRecord) & { occurredAt: Timestamp };

export function isSigned({ signatures }: Pick<CareRecord, 'signatures'>): boolean {
  return signatures.length > 0;
}
