import type { ReactElement } from 'react';
import type { Feed } from '../../../hooks/useFeed';
import { useFeedActions } from '../../../hooks/useFeedActions';
import { useOffline } from '../../../hooks/useConnection';
import { useStrings } from '../../../hooks/useStrings';
import { Banner } from '../../ui/Banner';

/** Says that the cards on show may be out of date, and why. */
export function ConnectionNotice({ request }: { request: Feed['request'] }): ReactElement | null {
  const [t, common, failures] = [useStrings('feed'), useStrings('common'), useStrings('failures')];
  const { refresh } = useFeedActions();
  if (useOffline()) return <Banner icon="cloud-offline-outline" message={t('offline')} />;
  if (request.state !== 'failed' || request.reason === 'more') return null;
  const message = request.failure === 'server' ? t('offline') : failures(request.failure);
  return <Banner message={message} action={{ label: common('retry'), onPress: refresh }} />;
}
