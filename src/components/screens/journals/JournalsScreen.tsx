import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useCatalog } from '../../../hooks/useCatalog';
import { useStrings } from '../../../hooks/useStrings';
import { AwaitingChoices } from '../../filters/AwaitingChoices';
import { Screen } from '../../ui/Screen';
import { JournalDirectory } from './JournalDirectory';

export function JournalsScreen(): ReactElement {
  const t = useStrings('journals');
  const navigation = useNavigation();
  const catalog = useCatalog();
  return (
    <Screen title={t('title')} onBack={() => navigation.goBack()}>
      {catalog ? <JournalDirectory catalog={catalog} /> : <AwaitingChoices />}
    </Screen>
  );
}
