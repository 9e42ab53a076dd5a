import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useArticleLinks } from '../../../hooks/useArticleLinks';
import { useStrings } from '../../../hooks/useStrings';
import { articleLinks } from '../../../utils/articles/articleLinks';
import type { KnownArticle } from '../../../utils/articles/knownArticle';
import { StarButton } from '../../article/StarButton';
import { useStar } from '../../article/useStar';
import { IconButton } from '../../ui/IconButton';
import { useToast } from '../../ui/ToastProvider';

export function ArticleActions({ article }: { article: KnownArticle }): ReactElement {
  const [t, toast, star] = [useStrings('article'), useToast(), useStar(article)];
  const { shareLink } = useArticleLinks();
  const [original] = articleLinks(article);

  async function share(url: string): Promise<void> {
    const outcome = await shareLink({ title: article.title, url });
    if (outcome === 'copied' || outcome === 'failed') {
      toast.show({ message: t(`shared.${outcome}`) });
    }
  }

  return (
    <>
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
