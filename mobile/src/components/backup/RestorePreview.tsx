import { memo, type ReactNode } from 'react';

import { Caption, Card, Column, Section, Text } from '@/design-system';
import type { Backup } from '@/domain/backup/backupFormat';
import type { Meal } from '@/domain/meal';
import { useFormatDateTime } from '@/hooks/useFormatDateTime';
import { backupText } from '@/locales/en/backup';
import { formatDateWithYear } from '@/utils/dateFormatting';

function describeMealDates(meals: readonly Meal[]): string {
  const first = meals.reduce((min, meal) => Math.min(min, meal.eatenAt), Infinity);
  const last = meals.reduce((max, meal) => Math.max(max, meal.eatenAt), -Infinity);
  return backupText.formatMealDates(formatDateWithYear(first), formatDateWithYear(last));
}

interface RestorePreviewProps {
  backup: Backup;
  /** Describes the data on the phone, or is null if there is none. */
  currentContents: string | null;
}

/** Memoized, because the screen renders for each progress report of a restore. */
export const RestorePreview = memo(function RestorePreview({
  backup,
  currentContents,
}: RestorePreviewProps): ReactNode {
  const formatDateTime = useFormatDateTime();
  return (
    <>
      <Section title={backupText.backupContents}>
        <Card isHighlighted>
          <Column gap="xs">
            <Text variant="subheading">
              {backupText.formatContents(backup.meals.length, backup.enzymes.length)}
            </Text>
            {backup.meals.length > 0 && <Caption>{describeMealDates(backup.meals)}</Caption>}
            <Caption>{backupText.formatCreated(formatDateTime(backup.createdAt))}</Caption>
          </Column>
        </Card>
      </Section>
      <Section title={backupText.currentContents}>
        <Card>
          <Column gap="xs">
            <Text variant="subheading">{currentContents ?? backupText.nothingToReplace}</Text>
            {currentContents !== null && <Caption>{backupText.replaceWarning}</Caption>}
          </Column>
        </Card>
      </Section>
    </>
  );
});
