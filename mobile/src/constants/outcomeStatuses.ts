import type { Status } from '@/design-system/tokens/colors';
import type { Outcome } from '@/domain/meal';

/** The color set of each outcome, on screen and in the report. */
export const OUTCOME_STATUSES: Record<Outcome, Status> = {
  worked: 'positive',
  unsure: 'caution',
  didnt_work: 'negative',
  unrated: 'neutral',
};
