import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { FailureNotice } from '@/components/common/FailureNotice';
import {
  Badge,
  Button,
  Caption,
  Card,
  Column,
  IconButton,
  Row,
  Screen,
  Section,
  Text,
} from '@/design-system';
import { formatEnzymeLabel } from '@/domain/doseFormatting';
import type { Enzyme } from '@/domain/enzyme';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useEnzymes, useEnzymeWrites } from '@/hooks/useEnzymes';
import { enzymeText } from '@/locales/en/enzymes';

function EnzymeCard({ enzyme }: { enzyme: Enzyme }): ReactNode {
  const enzymeWrites = useEnzymeWrites();
  const changeStatus = useAsyncAction(
    enzyme.archived ? enzymeWrites.unarchive : enzymeWrites.activate,
  );
  const actionLabel = enzyme.archived ? enzymeText.unarchive : enzymeText.setActive;
  const enzymeLabel = formatEnzymeLabel(enzyme);

  return (
    <Card isHighlighted={enzyme.isActive} testID="enzyme-card">
      <Row align="flex-start">
        <Column fills>
          <Text variant="subheading">{enzyme.name}</Text>
          <Caption>{enzymeText.formatLipase(enzyme.lipaseUnitsPerPill)}</Caption>
        </Column>
        <IconButton
          icon="edit"
          label={enzymeText.formatEdit(enzymeLabel)}
          onPress={() => router.navigate(`/enzymes/${enzyme.id}`)}
        />
      </Row>
      <Row>
        {enzyme.isActive ? (
          <Badge icon="selected" status="accent" label={enzymeText.active} />
        ) : (
          <Button
            ignoresSecondTap
            variant="secondary"
            label={actionLabel}
            aria-label={`${actionLabel}: ${enzymeLabel}`}
            onPress={() => changeStatus.run(enzyme.id)}
          />
        )}
      </Row>
      <FailureNotice failure={changeStatus.failure} />
    </Card>
  );
}

export function EnzymeListScreen(): ReactNode {
  const { data: enzymes = [] } = useEnzymes();
  const availableEnzymes = enzymes.filter((enzyme) => !enzyme.archived);
  const archivedEnzymes = enzymes.filter((enzyme) => enzyme.archived);

  return (
    <Screen
      footer={
        <Button
          icon="add"
          label={enzymeText.addTitle}
          onPress={() => router.navigate('/enzymes/new')}
        />
      }
    >
      <Text color="secondaryText">{enzymeText.listIntroduction}</Text>
      <Column gap="sm">
        {availableEnzymes.map((enzyme) => (
          <EnzymeCard key={enzyme.id} enzyme={enzyme} />
        ))}
      </Column>
      {archivedEnzymes.length > 0 && (
        <Section title={enzymeText.archived}>
          {archivedEnzymes.map((enzyme) => (
            <EnzymeCard key={enzyme.id} enzyme={enzyme} />
          ))}
        </Section>
      )}
    </Screen>
  );
}
