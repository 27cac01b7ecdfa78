import { Chip } from '@/components/Chip';
import type { ObservationStatus } from '@/types/api';

export function ObservationStatusChip({ status }: { status: ObservationStatus }) {
  return status === 'shared' ? (
    <Chip label="Shared" tone="teal" icon="people" />
  ) : (
    <Chip label="Draft" tone="grey" icon="create" />
  );
}
