import type { ReactElement } from 'react';
import { useCatalog } from '../../hooks/useCatalog';
import { useLanguage } from '../../hooks/useLanguage';
import { usePreferenceNotice } from '../../hooks/usePreferences';
import { useStrings } from '../../hooks/useStrings';
import { describeOverruled, describeProblem } from '../../utils/filters/describeProblem';
import { Banner } from '../ui/Banner';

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
