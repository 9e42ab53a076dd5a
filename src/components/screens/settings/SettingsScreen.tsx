import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAccount } from '../../../hooks/useAccount';
import { usePreferences } from '../../../hooks/usePreferences';
import { useSelectionSummary } from '../../../hooks/useSelectionSummary';
import { useStrings } from '../../../hooks/useStrings';
import { PreferenceNotice } from '../../filters/PreferenceNotice';
import { LinkRow } from '../../ui/LinkRow';
import { RowLabel, rowStyles } from '../../ui/RowLabel';
import { Screen } from '../../ui/Screen';
import { DeleteAccountRow } from './DeleteAccountRow';
import { LanguageRow } from './LanguageRow';
import { NotificationsRow } from './NotificationsRow';
import { Section } from './Section';
import { SignOutRow } from './SignOutRow';

export function SettingsScreen(): ReactElement {
  const [t, common] = [useStrings('settings'), useStrings('common')];
  const navigation = useNavigation();
  const { owner } = useAccount();
  const summary = useSelectionSummary(usePreferences().selection);
  return (
    <Screen title={common('tabs.Settings')} header={<PreferenceNotice />} scroll>
      <Section title={t('reading')}>
        <LinkRow
          label={t('editPreferences')}
          value={summary}
          onPress={() => navigation.navigate('Preferences')}
        />
        <LanguageRow />
        <NotificationsRow />
      </Section>
      <Section title={t('service')}>
        <LinkRow
          label={useStrings('journals')('title')}
          onPress={() => navigation.navigate('Journals')}
        />
        <LinkRow label={t('about')} onPress={() => navigation.navigate('About')} />
      </Section>
      <Section title={t('account')}>
        <View style={rowStyles.row}>
          <RowLabel
            label={owner?.email ?? ''}
            detail={owner ? t('signedInTo', { server: new URL(owner.server).host }) : ''}
          />
        </View>
        <SignOutRow />
        <DeleteAccountRow />
      </Section>
    </Screen>
  );
}
