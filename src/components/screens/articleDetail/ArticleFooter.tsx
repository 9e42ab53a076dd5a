import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../../hooks/useLanguage';
import { useLibraryAddress } from '../../../hooks/useLibrary';
import type { Article } from '../../../types/api/articles';
import { articleLinks, libraryLink } from '../../../utils/text/articleLinks';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { useOpenLink } from './useOpenLink';

export function ArticleFooter({ article }: { article: Article }): ReactElement {
  const [t, library] = [useStrings('article'), useStrings('library')];
  const open = useOpenLink();
  const [address] = useLibraryAddress();
  const links = articleLinks(article);
  const [original] = links;
  const free = links.find(({ kind }) => kind === 'PMCID')?.url;
  const viaLibrary = address ? libraryLink(address, article) : null;
  return (
    <>
      <Text variant="meta" color="muted" maxFontSizeMultiplier={1.5}>
        {t('disclaimer')}
      </Text>
      {original && (
        <Button icon="open-outline" label={t('openOriginal')} onPress={() => open(original.url)} />
      )}
      {(!!free || !!viaLibrary) && (
        <View style={styles.otherWays}>
          {!!free && (
            <View style={styles.way}>
              <Button variant="text" label={library('freeFullText')} onPress={() => open(free)} />
            </View>
          )}
          {!!viaLibrary && (
            <View style={styles.way}>
              <Button
                variant="text"
                label={library('viaLibrary')}
                onPress={() => open(viaLibrary)}
              />
            </View>
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  otherWays: { flexDirection: 'row', marginTop: -4, marginBottom: -8 },
  way: { flex: 1, justifyContent: 'center' },
});
