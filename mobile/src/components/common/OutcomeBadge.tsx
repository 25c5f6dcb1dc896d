import type { ReactNode } from 'react';

import { OUTCOME_STATUSES } from '@/constants/outcomeStatuses';
import { Badge, type IconName } from '@/design-system';
import type { Outcome } from '@/domain/meal';
import { outcomeText } from '@/locales/en/common';

export const OUTCOME_ICONS: Record<Outcome, IconName> = {
  worked: 'check',
  unsure: 'question',
  didnt_work: 'close',
  unrated: 'clock',
};

export function OutcomeBadge({ outcome }: { outcome: Outcome }): ReactNode {
  return (
    <Badge
      label={outcomeText[outcome]}
      icon={OUTCOME_ICONS[outcome]}
      status={OUTCOME_STATUSES[outcome]}
    />
  );
}
