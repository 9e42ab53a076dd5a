import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../../hooks/makeStyles';
import { useStrings } from '../../../hooks/useStrings';
import { Divider } from '../../ui/Divider';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { SessionNotice } from './SessionNotice';
import { SignInForm } from './SignInForm';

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
