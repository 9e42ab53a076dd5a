import type { ReactElement } from 'react';
import { useCatalog } from '../../hooks/useCatalog';
import { useLanguage, useStrings } from '../../hooks/useLanguage';
import { useChoicesLoading, usePreferenceNotice } from '../../hooks/usePreferences';
import { describeOverruled, describeProblem } from '../../utils/filters/describeProblem';
import { Banner } from '../ui/Banner';
import { Dialog } from '../ui/Dialog';
import { EmptyState, Spinner } from '../ui/EmptyState';

/** Tells of an edit that did not stand, until the reader has dismissed it. */
export function PreferenceNotice(): ReactElement | null {
  const t = useStrings('preferences');
  const [catalog, language] = [useCatalog(), useLanguage()];
  const { notice, dismiss } = usePreferenceNotice();
  if (!notice) return null;
  const message =
    notice.kind === 'overruled'
      ? describeOverruled(notice.edit, catalog, language)
      : describeProblem(notice.problem, language);
  return <Banner message={message} action={{ label: t('dismiss'), onPress: dismiss }} />;
}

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

interface DiscardProps {
  onDiscard: () => void;
  onKeep: () => void;
}

export function DiscardDialog({ onDiscard, onKeep }: DiscardProps): ReactElement {
  const t = useStrings('filters');
  return (
    <Dialog
      title={t('discardTitle')}
      message={t('discardMessage')}
      confirmLabel={t('discard')}
      cancelLabel={t('keepEditing')}
      destructive
      onConfirm={onDiscard}
      onCancel={onKeep}
    />
  );
}
