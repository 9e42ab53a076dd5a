import type { ReactElement } from 'react';
import { Screen } from '../../ui/Screen';

export function SearchScreen(): ReactElement {
  return <Screen title="Search" />;
}
