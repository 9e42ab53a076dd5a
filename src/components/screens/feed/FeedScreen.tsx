import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, Platform, StyleSheet } from 'react-native';
import { useFeed } from '../../../hooks/useFeed';
import { useFeedActions } from '../../../hooks/useFeedActions';
import { useStrings } from '../../../hooks/useStrings';
import { useTheme } from '../../../hooks/useTheme';
import { ChooserSheet } from '../../filters/ChooserSheet';
import { PreferenceNotice } from '../../filters/PreferenceNotice';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { ConnectionNotice } from './ConnectionNotice';
import { EmptyFeed } from './EmptyFeed';
import { FeedArticles } from './FeedArticles';
import { FeedHeading } from './FeedHeading';
import { TemporaryBar } from './TemporaryBar';
import { WaitingPill } from './WaitingPill';

export function FeedScreen(): ReactElement {
  const [t, common] = [useStrings('feed'), useStrings('common')];
  const { colors } = useTheme();
  const navigation = useNavigation();
  const feed = useFeed(useIsFocused());
  const { refresh, filterForNow } = useFeedActions();
  const [choosing, setChoosing] = useState(false);
  const { request, query, temporary, shown, waiting } = feed;
  const choose = (): void => setChoosing(true);
  const editFilters = temporary ? choose : () => navigation.navigate('Preferences');

  // The web has no pull to refresh, whose spinner would show the wait.
  const onWeb = Platform.OS === 'web';
  const reason = request.state === 'loading' && shown ? request.reason : null;
  const busy = reason === 'query' || (reason === 'refresh' && onWeb);

  return (
    <Screen
      title={common('tabs.Feed')}
      actions={
        <>
          {busy && (
            <ActivityIndicator
              accessible
              role="progressbar"
              aria-label={common('loading')}
              color={colors.accent}
              style={styles.spinner}
            />
          )}
          {onWeb && <IconButton icon="refresh" label={t('refresh')} onPress={refresh} />}
          <IconButton
            icon={temporary ? 'options' : 'options-outline'}
            color={temporary ? 'accent' : 'ink'}
            label={t('filter')}
            disabled={!query}
            onPress={choose}
          />
        </>
      }
      header={
        <>
          <PreferenceNotice />
          {temporary && <TemporaryBar selection={temporary} onEdit={choose} />}
          {!!shown?.items.length && <ConnectionNotice request={request} />}
        </>
      }
    >
      <FeedArticles
        key={feed.edition}
        feed={feed}
        heading={<FeedHeading feed={feed} onChoose={choose} />}
        empty={<EmptyFeed feed={feed} onEditFilters={editFilters} />}
      />
      {shown && waiting && <WaitingPill count={waiting.newCount - shown.newCount} />}
      {choosing && query && (
        <ChooserSheet
          title={t('filterTitle')}
          value={query.selection}
          onApply={filterForNow}
          onClose={() => setChoosing(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ spinner: { marginHorizontal: 8 } });
