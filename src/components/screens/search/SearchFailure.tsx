import type { ReactElement } from 'react';
import { useAnnouncement } from '../../../hooks/useDevice';
import { useStrings } from '../../../hooks/useLanguage';
import type { FailureKind } from '../../../types/client';
import { EmptyState } from '../../ui/EmptyState';

interface Props {
  failure: FailureKind;
  onRetry: () => void;
}

export function SearchFailure({ failure, onRetry }: Props): ReactElement {
  const [t, common, failures] = [
    useStrings('search'),
    useStrings('common'),
    useStrings('failures'),
  ];
  const offline = failure === 'offline';
  const title = offline ? t('offline') : failures(failure);
  useAnnouncement(title);
  return (
    <EmptyState
      icon={offline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={title}
      action={{ label: common('retry'), onPress: onRetry }}
    />
  );
}
