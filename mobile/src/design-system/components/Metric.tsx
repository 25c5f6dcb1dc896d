import type { ReactNode } from 'react';

import { Column, SplitRow } from './Layout';
import { Caption, Text } from './Text';

interface MetricProps {
  label: string;
  value: string;
  unit: string;
  testID?: string;
}

/** The main numeral of a screen. */
export function Metric({ label, value, unit, testID }: MetricProps): ReactNode {
  return (
    <Column
      accessible
      aria-label={`${label}: ${value} ${unit}`}
      style={{ flexGrow: 1, flexShrink: 1 }}
    >
      <Caption>{label}</Caption>
      <SplitRow align="baseline" justify="flex-start">
        <Text variant="numeral" testID={testID}>
          {value}
        </Text>
        <Text color="secondaryText">{unit}</Text>
      </SplitRow>
    </Column>
  );
}
