import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useFilterSummary } from '../../../hooks/useInterests';
import { useStrings } from '../../../hooks/useLanguage';
import { useNotifications } from '../../../hooks/useNotifications';
import { makeStyles } from '../../../hooks/useTheme';
import type { FeedFilter } from '../../../types/api/selection';
import { RADIUS } from '../../../utils/theme/theme';
import { FeedRate } from '../../filters/ChooserFooter';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useToast } from '../../ui/ToastProvider';
import { StepScreen } from './StepScreen';

interface Props {
  filter: FeedFilter;
  onBack: () => void;
  onFinish: (notifyEnabled: boolean) => void;
}

export function NotificationsStep({ filter, onBack, onFinish }: Props): ReactElement {
  const styles = useStyles();
  const t = useStrings('onboarding');
  const toast = useToast();
  const summary = useFilterSummary(filter);
  const { permission, requestPermission, openSystemSettings } = useNotifications();
  const [asking, setAsking] = useState(false);

  // The wish is saved whatever the system answers: another device may be allowed to show them.
  const enable = async (): Promise<void> => {
    setAsking(true);
    const answer = await requestPermission().catch(() => permission);
    onFinish(true);
    const action = { label: t('openSettings'), onPress: openSystemSettings };
    if (answer === 'denied') toast.show({ message: t('blocked'), action });
  };

  return (
    <StepScreen
      step="notifications"
      onBack={onBack}
      scroll
      footer={
        <>
          <Button label={t('enable')} busy={asking} onPress={() => void enable()} />
          <Button
            variant="text"
            label={t('notNow')}
            disabled={asking}
            onPress={() => onFinish(false)}
          />
        </>
      }
    >
      <Text>{t('notificationsIntro')}</Text>
      <View style={styles.sample}>
        <Icon name="notifications-outline" size={24} color="accent" />
        <View style={styles.words}>
          <Text variant="overline" color="accent">
            {t('example')}
          </Text>
          <Text variant="cardTitle">{t('sample')}</Text>
        </View>
      </View>
      <Text variant="secondary" color="muted">
        {(permission === 'unsupported' || permission === 'noBackgroundTasks') &&
          `${t(`cannotArrive.${permission}`)} `}
        {t('changeLater')}
      </Text>
      <View style={styles.feed}>
        <Text variant="overline" color="muted" heading={2}>
          {t('yourFeed')}
        </Text>
        <Text color="accent">{summary}</Text>
        <FeedRate filter={filter} />
      </View>
    </StepScreen>
  );
}

const useStyles = makeStyles((colors) => ({
  sample: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginVertical: 16,
    padding: 16,
    borderRadius: RADIUS,
    backgroundColor: colors.tint,
  },
  words: { flex: 1 },
  feed: {
    gap: 4,
    marginTop: 24,
    paddingTop: 24,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
}));
