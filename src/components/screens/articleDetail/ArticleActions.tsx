import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useStrings } from '../../../hooks/useLanguage';
import { useSharing } from '../../../hooks/useLibrary';
import type { KnownArticle } from '../../../utils/articles/knownArticle';
import { articleLinks } from '../../../utils/text/articleLinks';
import { StarButton, useStar } from '../../article/StarButton';
import { ExportSheet } from '../../library/ExportSheet';
import { IconButton } from '../../ui/Button';
import { useToast } from '../../ui/ToastProvider';

export function ArticleActions({ article }: { article: KnownArticle }): ReactElement {
  const [t, toast, star] = [useStrings('article'), useToast(), useStar(article)];
  const { shareLink } = useSharing();
  const cite = useStrings('library')('cite');
  const [citing, setCiting] = useState(false);
  const [original] = articleLinks(article);

  async function share(url: string): Promise<void> {
    const outcome = await shareLink({ title: article.title, url });
    if (outcome === 'copied' || outcome === 'failed') {
      toast.show({ message: t(`shared.${outcome}`) });
    }
  }

  return (
    <>
      <IconButton icon="document-text-outline" label={cite} onPress={() => setCiting(true)} />
      {citing && <ExportSheet title={cite} articles={[article]} onClose={() => setCiting(false)} />}
      {original && (
        <IconButton
          icon={Platform.OS === 'android' ? 'share-social-outline' : 'share-outline'}
          label={t('share')}
          onPress={() => void share(original.url)}
        />
      )}
      <StarButton {...star} />
    </>
  );
}
