import type { ReactElement } from 'react';
import { Screen } from '../../ui/Screen';

export function WelcomeScreen(): ReactElement {
  return <Screen title="Welcome" />;
}
