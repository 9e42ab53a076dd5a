import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StatusBar } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { makeStyles } from '../../hooks/makeStyles';
import { useAppStatus } from '../../hooks/useAppStatus';
import { useStrings } from '../../hooks/useStrings';
import { useTheme } from '../../hooks/useTheme';
import { Banner } from '../ui/Banner';

/** Keeps every screen clear of the status bar and the keyboard, under the app-wide notices. */
export function AppFrame({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const t = useStrings('common');
  const { sample, storageFailed } = useAppStatus();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <StatusBar barStyle={useTheme().dark ? 'light-content' : 'dark-content'} />
      <SafeAreaView role="main" edges={['top', 'left', 'right']} style={styles.page}>
        {sample && <Banner slim message={t('sample')} />}
        {storageFailed && <Banner tone="danger" message={t('storageFailed')} />}
        {children}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
}));
