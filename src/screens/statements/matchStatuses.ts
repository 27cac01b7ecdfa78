import type { ChipProps } from '@/components/Chip';
import type { MatchStatus } from '@/domain/statement/matchCredits';

/** In the order that the review lists them. */
export const MATCH_STATUSES: MatchStatus[] = ['certain', 'uncertain', 'unmatched', 'recorded'];

export const MATCH_STATUS_CHIPS: Record<MatchStatus, Required<ChipProps>> = {
  certain: { label: 'Matched', tone: 'teal', icon: 'link' },
  uncertain: { label: 'To check', tone: 'yellow', icon: 'help-circle' },
  unmatched: { label: 'No match', tone: 'grey', icon: 'remove-circle' },
  recorded: { label: 'Recorded', tone: 'lime', icon: 'checkmark-circle' },
};
