import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useArticle } from '../../../hooks/useArticle';
import { useStrings } from '../../../hooks/useLanguage';
import type { StackProps } from '../../../types/navigation';
import { isWhole } from '../../../utils/articles/knownArticle';
import { OfflineBanner } from '../../article/OfflineBanner';
import { IconButton } from '../../ui/Button';
import { EmptyState, Spinner } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { useToast } from '../../ui/ToastProvider';
import { ArticleActions } from './ArticleActions';
import { ArticleFooter } from './ArticleFooter';
import { ArticleHead } from './ArticleHead';
import { ArticleText } from './ArticleText';
import { CardOnly } from './CardOnly';
import { FollowSection } from './FollowFromArticle';
import { Identifiers } from './Identifiers';
import { WhyThisArticle } from './WhyThisArticle';

export function ArticleDetailScreen(): ReactElement {
  const [t, common] = [useStrings('article'), useStrings('common')];
  const failures = useStrings('failures');
  const [navigation, toast] = [useNavigation(), useToast()];
  const { params } = useRoute<StackProps<'Article'>['route']>();
  const { article, failure, retry, onScreen, markUnread } = useArticle(params.id);
  const back = (): void =>
    navigation.canGoBack() ? navigation.goBack() : navigation.navigate('Tabs');

  function keepUnread(): void {
    markUnread();
    toast.show({ message: t('markedUnread') });
    back();
  }

  if (!article) {
    const action = failure === 'notFound' ? undefined : { label: common('retry'), onPress: retry };
    return (
      <Screen onBack={back} scroll>
        {failure ? (
          <EmptyState title={t('notLoaded')} message={failures(failure)} action={action} />
        ) : (
          <Spinner />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      scroll
      onBack={back}
      actions={
        <>
          <IconButton icon="mail-unread-outline" label={t('markUnread')} onPress={keepUnread} />
          <ArticleActions article={article} />
        </>
      }
      header={<OfflineBanner />}
      footer={<ArticleFooter article={article} />}
    >
      <ArticleHead article={article} />
      {isWhole(article) ? (
        <>
          <ArticleText article={article} />
          {onScreen && <WhyThisArticle article={article} />}
          {onScreen && <FollowSection article={article} />}
        </>
      ) : (
        <CardOnly teaser={article.teaser} failure={failure} onRetry={retry} />
      )}
      <Identifiers article={article} />
    </Screen>
  );
}
