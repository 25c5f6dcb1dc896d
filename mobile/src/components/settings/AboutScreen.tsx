import Constants from 'expo-constants';
import type { ReactNode } from 'react';

import { InfoSection } from '@/components/common/InfoSection';
import { SOURCES } from '@/constants/sources';
import { Caption, Card, Column, Heading, Screen, Text } from '@/design-system';
import { aboutText } from '@/locales/en/about';
import { commonText } from '@/locales/en/common';
import { educationText } from '@/locales/en/education';

export function AboutScreen(): ReactNode {
  return (
    <Screen>
      <Column>
        <Heading variant="title" color="action">
          {commonText.appName}
        </Heading>
        <Caption>
          {aboutText.formatVersion(Constants.expoConfig?.version ?? commonText.noValue)}
        </Caption>
      </Column>
      <Card isHighlighted>
        <Text>{aboutText.disclaimer}</Text>
      </Card>
      <InfoSection title={aboutText.privacyTitle} items={aboutText.privacyItems} />
      <InfoSection title={aboutText.calculationTitle} items={aboutText.calculationItems} />
      <InfoSection title={educationText.sources} items={Object.values(SOURCES)} />
    </Screen>
  );
}
