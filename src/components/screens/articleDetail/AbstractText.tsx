import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ArticleDetail } from '../../../types/api/articles';
import { TextBlock } from './TextBlock';

/** The abstract as published, under its own headings. */
export function AbstractText({ article }: { article: ArticleDetail }): ReactElement {
  const sections = article.abstractSections.filter(({ text }) => text !== '');
  return (
    <View style={styles.sections}>
      {sections.map(({ label, text }, place) => (
        <TextBlock key={place} heading={label} text={text} lang="en" />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ sections: { gap: 16 } });
