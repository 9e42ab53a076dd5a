import type { ReactElement } from 'react';
import { useStrings } from '../../../hooks/useStrings';
import type { Article } from '../../../types/api/articles';
import { articleLinks } from '../../../utils/articles/articleLinks';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { useOpenLink } from './useOpenLink';

export function ArticleFooter({ article }: { article: Article }): ReactElement {
  const t = useStrings('article');
  const open = useOpenLink();
  const [original] = articleLinks(article);
  return (
    <>
      <Text variant="meta" color="muted" maxFontSizeMultiplier={1.5}>
        {t('disclaimer')}
      </Text>
      {original && (
        <Button icon="open-outline" label={t('openOriginal')} onPress={() => open(original)} />
      )}
    </>
  );
}
