import type { ReactNode } from 'react';

import { Caption, Column, MAX_BAR_FONT_SCALE, Row, Text } from '@/design-system';

interface FigureProps {
  value: string;
  label: string;
  marker?: ReactNode;
  testID?: string;
}

/** A number above its label. */
export function Figure({ value, label, marker, testID }: FigureProps): ReactNode {
  return (
    <Column accessible aria-label={`${value} ${label}`}>
      <Row gap="xs">
        {marker}
        <Text variant="smallNumeral" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} testID={testID}>
          {value}
        </Text>
      </Row>
      <Caption maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>{label}</Caption>
    </Column>
  );
}
