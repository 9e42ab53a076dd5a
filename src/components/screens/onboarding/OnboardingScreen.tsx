import type { ReactElement } from 'react';
import { useHardwareBack } from '../../../hooks/useDevice';
import { useOnboarding } from '../../../hooks/useOnboarding';
import { ChoicesStep } from './ChoicesStep';
import { LanguageStep } from './LanguageStep';
import { NotificationsStep } from './NotificationsStep';

export function OnboardingScreen(): ReactElement {
  const { step, selection, draft, finish } = useOnboarding();
  const back = (): void => draft({ step: step === 'notifications' ? 'choices' : 'language' });
  useHardwareBack(step === 'language' ? undefined : back);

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
          selection={selection}
          onChange={(next) => draft({ selection: next })}
          onBack={back}
          onContinue={() => draft({ step: 'notifications' })}
        />
      );
    case 'notifications':
      return <NotificationsStep selection={selection} onBack={back} onFinish={finish} />;
  }
}
