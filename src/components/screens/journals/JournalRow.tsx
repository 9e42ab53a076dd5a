import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../../hooks/makeStyles';
import { useLanguage } from '../../../hooks/useLanguage';
import { useStrings } from '../../../hooks/useStrings';
import type { Filters } from '../../../types/api/catalog';
import { describeRate } from '../../../utils/filters/describeEffect';
import { GUTTER } from '../../../utils/theme/metrics';
import { Text } from '../../ui/Text';

interface Props {
  journal: Filters['journals'][number];
  /** The reader has narrowed their journals, and this is one of them. */
  chosen: boolean;
}

export function JournalRow({ journal, chosen }: Props): ReactElement {
  const styles = useStyles();
  const t = useStrings('journals');
  const filters = useStrings('filters');
  const { title, abbreviation, shortNames, issn, reason, tier, scope, active } = journal;
  const names = [...new Set([title, abbreviation, ...shortNames])].slice(1);
  const facts = [
    tier === 1 && t('leading'),
    journal.articlesPerWeek > 0 && describeRate(journal.articlesPerWeek, filters),
    scope === 'neurology-only' && t('neurologyOnly'),
  ].filter(Boolean);
  // Curators write the reason in English only.
  const showsReason = useLanguage() === 'en' && reason !== '';
  return (
    <View accessible style={styles.row}>
      <Text style={styles.title}>{title}</Text>
      <Text variant="meta" color="muted">
        {[...names, `ISSN ${issn}`].join(' · ')}
      </Text>
      {showsReason && (
        <Text variant="secondary" color="muted">
          {reason}
        </Text>
      )}
      {active && facts.length > 0 && (
        <Text variant="meta" strong color="accent">
          {facts.join(' · ')}
        </Text>
      )}
      {(!active || chosen) && (
        <Text variant="meta" strong color={active ? 'ink' : 'notice'}>
          {t(active ? 'chosen' : 'inactive')}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    gap: 2,
    marginHorizontal: GUTTER,
    marginBottom: 16,
    paddingLeft: 14,
    borderLeftWidth: 2,
    borderLeftColor: colors.hairline,
  },
  title: { lineHeight: 22 },
}));
