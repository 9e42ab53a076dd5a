import type { ReactElement } from 'react';
import { Screen } from '../../ui/Screen';

export function PreferencesScreen(): ReactElement {
  return <Screen title="Preferences" />;
}
