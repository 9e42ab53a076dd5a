import { useArticleLinks } from '../../../hooks/useArticleLinks';
import { useStrings } from '../../../hooks/useStrings';
import type { ArticleLink } from '../../../utils/articles/articleLinks';
import { useToast } from '../../ui/ToastProvider';

export function useOpenLink(): (link: ArticleLink) => void {
  const [t, toast] = [useStrings('article'), useToast()];
  const { openInBrowser } = useArticleLinks();
  return ({ url }) => void openInBrowser(url).catch(() => toast.show({ message: t('openFailed') }));
}
