import type { ReactElement } from 'react';
import { Screen } from '../../ui/Screen';

export function OnboardingScreen(): ReactElement {
  return <Screen title="Onboarding" />;
}
