import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button, Column, Heading, SplitRow, Text } from '@/design-system';
import { useEnzymeWrites } from '@/hooks/useEnzymes';
import { backupText } from '@/locales/en/backup';
import { commonText } from '@/locales/en/common';
import { enzymeText } from '@/locales/en/enzymes';

import { EnzymeChooser } from './EnzymeChooser';
import { useEnzymeForm } from './useEnzymeForm';

/** The first run. Once an enzyme is active, the root layout replaces this screen with Home. */
export function SetupScreen(): ReactNode {
  const enzymeWrites = useEnzymeWrites();
  const customForm = useEnzymeForm();

  return (
    <EnzymeChooser
      customForm={customForm}
      hasHeader={false}
      onSave={(enzyme) => enzymeWrites.add(enzyme, { isActive: true })}
    >
      <Column gap="xs">
        <SplitRow>
          <Text variant="subheading" color="action">
            {commonText.appName}
          </Text>
          <Button
            variant="text"
            label={backupText.restoreTitle}
            onPress={() => router.navigate('/restore')}
          />
        </SplitRow>
        <Heading variant="title">{enzymeText.setupTitle}</Heading>
        <Text color="secondaryText">{enzymeText.setupIntroduction}</Text>
      </Column>
    </EnzymeChooser>
  );
}
