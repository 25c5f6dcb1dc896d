import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { InfoSection } from '@/components/common/InfoSection';
import { ARTICLES } from '@/constants/articles';
import { Caption, Column, ListCard, ListRow, Screen, Section } from '@/design-system';
import { useTopics } from '@/hooks/useTopics';
import { educationText } from '@/locales/en/education';

export function EducationScreen(): ReactNode {
  const topicLinks = useTopics().map(({ title, summary, url }) => ({
    title,
    description: summary,
    url,
  }));

  return (
    <Screen>
      <Section title={educationText.articles}>
        <ListCard>
          {ARTICLES.map(({ id, title, summary }) => (
            <ListRow
              key={id}
              icon="article"
              title={title}
              description={summary}
              onPress={() => router.navigate(`/education/${id}`)}
              testID="article-row"
            />
          ))}
        </ListCard>
      </Section>
      {topicLinks.length > 0 && (
        <Column gap="sm">
          <InfoSection title={educationText.library} items={topicLinks} />
          <Caption>{educationText.libraryCredit}</Caption>
        </Column>
      )}
    </Screen>
  );
}
