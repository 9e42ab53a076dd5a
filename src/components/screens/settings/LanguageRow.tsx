import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../../hooks/useLanguage';
import { usePreferences } from '../../../hooks/usePreferences';
import { useStrings } from '../../../hooks/useStrings';
import { LANGUAGE_OPTIONS } from '../../../utils/i18n/languageNames';
import { RowLabel, rowStyles } from '../../ui/RowLabel';
import { Segmented } from '../../ui/Segmented';

export function LanguageRow(): ReactElement {
  const t = useStrings('settings');
  const { save } = usePreferences();
  return (
    <View style={styles.row}>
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

const styles = StyleSheet.create({ row: { paddingBottom: 16 } });
