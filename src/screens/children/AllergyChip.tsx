import { Chip } from '@/components/Chip';
import { formatAllergies, hasAllergies } from '@/domain/child/allergies';

/** Renders nothing for a child without allergies. */
export function AllergyChip({ allergies, prefix = '' }: { allergies: string; prefix?: string }) {
  return hasAllergies(allergies) ? (
    <Chip label={prefix + formatAllergies(allergies)} tone="red" icon="warning" lineCount={2} />
  ) : null;
}
