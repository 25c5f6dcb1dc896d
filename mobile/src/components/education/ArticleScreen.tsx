import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';
import Markdown, { type RenderRules } from 'react-native-markdown-display';

import { InfoSection } from '@/components/common/InfoSection';
import { NotFoundScreen } from '@/components/root/NotFoundScreen';
import { ARTICLES } from '@/constants/articles';
import { Caption, Column, fontFamily, Heading, Row, Screen, spacing, Text } from '@/design-system';
import { commonText } from '@/locales/en/common';
import { educationText } from '@/locales/en/education';

/** Renders Markdown with the design system. Inline nodes inherit from the enclosing `Text`. */
const markdownRules: RenderRules = {
  body: (node, children) => (
    <Column key={node.key} gap="md">
      {children}
    </Column>
  ),
  heading2: (node, children) => (
    <Heading key={node.key} variant="heading" style={styles.heading}>
      {children}
    </Heading>
  ),
  paragraph: (node, children) => (
    <Text key={node.key} variant="largeBody">
      {children}
    </Text>
  ),
  bullet_list: (node, children) => (
    <Column key={node.key} gap="xs">
      {children}
    </Column>
  ),
  list_item: (node, children) => (
    <Row key={node.key} gap="md" align="flex-start">
      <Text aria-hidden variant="largeBody" color="action">
        •
      </Text>
      <Text variant="largeBody" style={styles.listItemText}>
        {children}
      </Text>
    </Row>
  ),
  textgroup: (_node, children) => children,
  strong: (node, children) => (
    <NativeText key={node.key} style={styles.strong}>
      {children}
    </NativeText>
  ),
  text: (node) => node.content,
};

export function ArticleScreen(): ReactNode {
  const { articleId } = useLocalSearchParams<{ articleId: string }>();
  const article = ARTICLES.find(({ id }) => id === articleId);
  if (!article) return <NotFoundScreen />;

  return (
    <Screen>
      <Heading variant="title">{article.title}</Heading>
      <Markdown rules={markdownRules}>{article.body}</Markdown>
      <InfoSection title={educationText.sources} items={article.sources} />
      <Caption>{commonText.disclaimer}</Caption>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.md },
  listItemText: { flex: 1 },
  strong: { fontFamily: fontFamily.bold },
});
