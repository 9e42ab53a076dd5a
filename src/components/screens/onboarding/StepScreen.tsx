import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../../hooks/useDevice';
import { useStrings } from '../../../hooks/useLanguage';
import { makeStyles } from '../../../hooks/useTheme';
import {
  ONBOARDING_STEPS,
  type OnboardingStep,
} from '../../../utils/store/onboarding/onboardingSlice';
import { Screen } from '../../ui/Screen';

interface Props extends Omit<ComponentProps<typeof Screen>, 'actions'> {
  step: OnboardingStep;
}

/** A screen with its step's title, and three marks that show how far the reader is. */
export function StepScreen({ step, title: given, ...screen }: Props): ReactElement {
  const styles = useStyles();
  const t = useStrings('onboarding');
  const position = ONBOARDING_STEPS.indexOf(step);
  const title = given ?? t(`titles.${step}`);
  const progress = t('step', { step: position + 1, steps: ONBOARDING_STEPS.length });
  useAnnouncement(`${title}, ${progress}`);
  return (
    <Screen
      title={title}
      actions={
        <View accessible role="img" aria-label={progress} style={styles.marks}>
          {ONBOARDING_STEPS.map((each, index) => (
            <View key={each} style={[styles.mark, index <= position && styles.reached]} />
          ))}
        </View>
      }
      {...screen}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  marks: { flexDirection: 'row', gap: 4, padding: 12 },
  mark: { width: 14, height: 4, borderRadius: 2, backgroundColor: colors.hairline },
  reached: { backgroundColor: colors.accent },
}));
