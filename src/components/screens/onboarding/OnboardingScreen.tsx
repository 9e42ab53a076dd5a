import type { ReactElement } from 'react';
import { useHardwareBack } from '../../../hooks/useDevice';
import { useOnboarding } from '../../../hooks/useOnboarding';
import { ChoicesStep } from './ChoicesStep';
import { LanguageStep } from './LanguageStep';
import { NotificationsStep } from './NotificationsStep';

export function OnboardingScreen(): ReactElement {
  const { step, filter, draft, finish } = useOnboarding();
  const back = (): void => draft({ step: step === 'notifications' ? 'choices' : 'language' });
  useHardwareBack(step === 'notifications' ? back : undefined);

  switch (step) {
    case 'language':
      return (
        <LanguageStep
          onChange={(locale) => draft({ locale })}
          onContinue={() => draft({ step: 'choices' })}
        />
      );
    case 'choices':
      return (
        <ChoicesStep
          filter={filter}
          onChange={(next) => draft({ filter: next })}
          onBack={back}
          onContinue={() => draft({ step: 'notifications' })}
        />
      );
    case 'notifications':
      return <NotificationsStep filter={filter} onBack={back} onFinish={finish} />;
  }
}
