import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Source } from '@/constants/sources';
import { Caption, Column, Icon, ListCard, ListRow, Section, spacing, Text } from '@/design-system';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { commonText } from '@/locales/en/common';

import { FailureNotice } from './FailureNotice';

/** A titled paragraph in a `ListCard`. With a `url`, it is a link that opens in the browser. */
function InfoRow({ title, description, url }: Source): ReactNode {
  const openLink = useAsyncAction(openURL);

  if (url === undefined) {
    return (
      <Column accessible style={styles.row}>
        <Text variant="strong">{title}</Text>
        <Caption>{description}</Caption>
      </Column>
    );
  }
  return (
    <>
      <ListRow
        role="link"
        title={title}
        description={description}
        accessory={<Icon name="externalLink" size={20} />}
        onPress={() => openLink.run(url)}
      />
      <FailureNotice failure={openLink.failure} message={commonText.linkFailed} />
    </>
  );
}

export function InfoSection({
  title,
  items,
}: {
  title: string;
  items: readonly Source[];
}): ReactNode {
  return (
    <Section title={title}>
      <ListCard>
        {items.map((item, index) => (
          <InfoRow key={index} {...item} />
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
