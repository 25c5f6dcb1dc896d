import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { BackupSection } from '@/components/backup/BackupSection';
import { FailureNotice } from '@/components/common/FailureNotice';
import { ListCard, ListRow, Screen, Section } from '@/design-system';
import { formatEnzymeLabel } from '@/domain/doseFormatting';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useActiveEnzyme } from '@/hooks/useEnzymes';
import { useUserDataWrites } from '@/hooks/useUserData';
import { aboutText } from '@/locales/en/about';
import { enzymeText } from '@/locales/en/enzymes';
import { settingsText } from '@/locales/en/settings';
import { useServices } from '@/providers/ServicesContext';

export function SettingsScreen(): ReactNode {
  const { requestConfirmation } = useServices();
  const activeEnzyme = useActiveEnzyme();
  const userDataWrites = useUserDataWrites();

  const deleteAll = useAsyncAction(async () => {
    for (const dialog of settingsText.deleteAllDialogs) {
      if (!(await requestConfirmation({ ...dialog, isDestructive: true }))) return;
    }
    await userDataWrites.deleteAll();
  });

  return (
    <Screen>
      <Section title={settingsText.treatment}>
        <ListCard>
          <ListRow
            icon="enzyme"
            title={enzymeText.listTitle}
            description={
              activeEnzyme && settingsText.formatActiveEnzyme(formatEnzymeLabel(activeEnzyme))
            }
            onPress={() => router.navigate('/enzymes')}
            testID="settings-enzymes"
          />
        </ListCard>
      </Section>
      <BackupSection />
      <ListCard>
        <ListRow
          icon="info"
          title={aboutText.title}
          description={aboutText.summary}
          onPress={() => router.navigate('/about')}
          testID="settings-about"
        />
      </ListCard>
      <FailureNotice failure={deleteAll.failure} message={settingsText.deleteAllFailed} />
      <ListCard>
        <ListRow
          isDestructive
          icon="delete"
          title={settingsText.deleteAll}
          accessory={null}
          disabled={deleteAll.isRunning}
          onPress={deleteAll.run}
          testID="settings-delete-all"
        />
      </ListCard>
    </Screen>
  );
}
