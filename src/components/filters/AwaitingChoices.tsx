import type { ReactElement } from 'react';
import { useChoicesLoading } from '../../hooks/usePreferences';
import { useStrings } from '../../hooks/useStrings';
import { EmptyState } from '../ui/EmptyState';
import { Spinner } from '../ui/Spinner';

/** Stands in until this device has the catalog and the reader's preferences. */
export function AwaitingChoices(): ReactElement {
  const t = useStrings('filters');
  const common = useStrings('common');
  const failures = useStrings('failures');
  const { failure, retry } = useChoicesLoading();
  if (!failure) return <Spinner />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('notLoaded')}
      message={failures(failure)}
      action={{ label: common('retry'), onPress: retry }}
    />
  );
}
