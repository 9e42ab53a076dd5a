import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAccount } from '../../../hooks/useAccount';
import { useStrings } from '../../../hooks/useLanguage';
import { makeStyles } from '../../../hooks/useTheme';
import { Banner } from '../../ui/Banner';
import { Dialog } from '../../ui/Dialog';
import { Divider } from '../../ui/Rows';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { SignInForm } from './SignInForm';

/** Says why the last session ended, and offers to remove what the device still holds of it. */
function SessionNotice(): ReactElement | null {
  const t = useStrings('welcome');
  const { owner, deleted, forget } = useAccount();
  const [asking, setAsking] = useState(false);
  if (deleted) return <Banner inset tone="info" message={t('deleted')} />;
  if (!owner) return null;
  return (
    <>
      <Banner
        inset
        message={t('expired', { email: owner.email })}
        action={{ label: t('forget'), onPress: () => setAsking(true) }}
      />
      {asking && (
        <Dialog
          destructive
          title={t('forgetTitle')}
          message={t('forgetMessage')}
          confirmLabel={t('forgetConfirm')}
          onConfirm={() => void forget()}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}

export function WelcomeScreen(): ReactElement {
  const styles = useStyles();
  const [t, common] = [useStrings('welcome'), useStrings('common')];
  return (
    <Screen scroll>
      <View style={styles.page}>
        <View style={styles.masthead}>
          <Text variant="overline" color="accent">
            {t('audience')}
          </Text>
          <Text variant="screenTitle" heading={1} maxFontSizeMultiplier={1.5}>
            {common('appName')}
          </Text>
          <Text color="muted">{t('promise')}</Text>
        </View>
        <SessionNotice />
        <SignInForm />
        <View style={styles.foot}>
          <Divider />
          <Text variant="secondary" color="muted">
            {common('disclaimer')}
          </Text>
        </View>
      </View>
    </Screen>
  );
}

const useStyles = makeStyles((colors) => ({
  page: { flexGrow: 1, alignSelf: 'center', width: '100%', maxWidth: 440, gap: 24 },
  masthead: {
    gap: 8,
    marginTop: 32,
    paddingTop: 16,
    paddingBottom: 24,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
    borderTopWidth: 4,
    borderTopColor: colors.accent,
  },
  foot: { flexGrow: 1, justifyContent: 'flex-end', gap: 16 },
}));
