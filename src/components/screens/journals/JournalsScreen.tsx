import type { ReactElement } from 'react';
import { Screen } from '../../ui/Screen';

export function JournalsScreen(): ReactElement {
  return <Screen title="Journals" />;
}
