import type { ReactElement } from 'react';
import { usePreferenceNotice } from '../../hooks/usePreferenceNotice';
import { useStrings } from '../../hooks/useStrings';
import { Banner } from '../ui/Banner';

/** Tells of an edit that did not stand, until the reader has dismissed it. */
export function PreferenceNotice(): ReactElement | null {
  const t = useStrings('preferences');
  const { notice, dismiss } = usePreferenceNotice();
  if (!notice) return null;
  const message =
    notice.kind === 'unknownIds'
      ? t('unknownIds', { names: notice.ids.join(', ') })
      : t(notice.kind);
  return <Banner message={message} action={{ label: t('dismiss'), onPress: dismiss }} />;
}
