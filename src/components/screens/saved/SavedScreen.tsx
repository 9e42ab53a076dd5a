import type { ReactElement } from 'react';
import { Screen } from '../../ui/Screen';

export function SavedScreen(): ReactElement {
  return <Screen title="Saved" />;
}
