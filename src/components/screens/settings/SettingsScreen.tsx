import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../../hooks/useAccount';
import { useFilterSummary, useSavedFilter } from '../../../hooks/useInterests';
import { useLanguage, useStrings } from '../../../hooks/useLanguage';
import { usePreferences } from '../../../hooks/usePreferences';
import { LANGUAGE_OPTIONS } from '../../../utils/languages/packs';
import { PreferenceNotice } from '../../filters/PreferenceNotice';
import { AtomRow } from '../../library/AtomRow';
import { LibraryRow } from '../../library/LibraryRow';
import { LinkRow, RowLabel, rowStyles } from '../../ui/Rows';
import { Screen } from '../../ui/Screen';
import { Segmented } from '../../ui/Segmented';
import { DeleteAccountRow, SignOutRow } from './LeavingRows';
import { NotificationsRow } from './NotificationsRow';
import { Section } from './Section';

function LanguageRow(): ReactElement {
  const t = useStrings('settings');
  const { save } = usePreferences();
  return (
    <View style={styles.language}>
      <View style={rowStyles.row}>
        <RowLabel label={t('language')} detail={t('languageDetail')} />
      </View>
      <Segmented
        label={t('language')}
        options={LANGUAGE_OPTIONS}
        value={useLanguage()}
        onChange={(locale) => save({ locale })}
      />
    </View>
  );
}

export function SettingsScreen(): ReactElement {
  const [t, common] = [useStrings('settings'), useStrings('common')];
  const navigation = useNavigation();
  const { owner } = useAccount();
  const summary = useFilterSummary(useSavedFilter());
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
      <Section title={useStrings('library')('section')}>
        <LibraryRow />
        <AtomRow />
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
        <LinkRow label={t('changePassword')} onPress={() => navigation.navigate('Password')} />
        <SignOutRow />
        <DeleteAccountRow />
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({ language: { paddingBottom: 16 } });
