import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../../hooks/useLanguage';
import { useNotifications } from '../../../hooks/useNotifications';
import { usePreferences } from '../../../hooks/usePreferences';
import { Banner } from '../../ui/Banner';
import { SwitchRow } from '../../ui/Rows';

/** The switch belongs to the account and the permission to this device, so they can disagree. */
export function NotificationsRow(): ReactElement {
  const [t, onboarding] = [useStrings('settings'), useStrings('onboarding')];
  const { notifyEnabled, save } = usePreferences();
  const { permission, requestPermission, openSystemSettings } = useNotifications();
  const canArrive = permission !== 'unsupported' && permission !== 'noBackgroundTasks';
  const ask = (): void => void requestPermission();

  const notice = {
    granted: null,
    denied: (
      <Banner
        inset
        message={onboarding('blocked')}
        action={{ label: onboarding('openSettings'), onPress: openSystemSettings }}
      />
    ),
    undetermined: notifyEnabled && (
      <Banner inset message={t('notAllowedYet')} action={{ label: t('allow'), onPress: ask }} />
    ),
    unsupported: <Banner inset tone="info" message={onboarding('cannotArrive.unsupported')} />,
    noBackgroundTasks: <Banner inset message={onboarding('cannotArrive.noBackgroundTasks')} />,
  }[permission];

  return (
    <View>
      <SwitchRow
        label={canArrive ? onboarding('titles.notifications') : t('notificationsElsewhere')}
        description={onboarding('notificationsIntro')}
        value={notifyEnabled}
        onChange={(enabled) => {
          save({ notifyEnabled: enabled });
          if (enabled) ask();
        }}
      />
      {notice && <View style={styles.notice}>{notice}</View>}
    </View>
  );
}

const styles = StyleSheet.create({ notice: { paddingBottom: 8 } });
