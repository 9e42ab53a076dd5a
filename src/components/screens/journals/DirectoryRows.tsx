import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLanguage, useStrings } from '../../../hooks/useLanguage';
import { makeStyles } from '../../../hooks/useTheme';
import type { Filters } from '../../../types/api/catalog';
import { describeRate } from '../../../utils/filters/describeEffect';
import { GUTTER } from '../../../utils/theme/theme';
import type { Action } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

interface FieldProps extends Action {
  count: number;
  /** Null makes it a plain heading. */
  open: boolean | null;
}

export function FieldRow({ label, count, open, onPress }: FieldProps): ReactElement {
  const styles = useStyles();
  const t = useStrings('filters');
  if (open === null) {
    return (
      <Text variant="cardTitle" heading={3} style={styles.field}>
        {label}
      </Text>
    );
  }
  return (
    <Touchable
      aria-label={`${label}, ${t('holds', { context: 'journal', count })}`}
      aria-expanded={open}
      onPress={onPress}
      style={[styles.field, styles.folding]}
    >
      <Text variant="cardTitle" style={styles.label}>
        {label}
      </Text>
      <Text variant="secondary" color="muted">
        {count}
      </Text>
      <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} />
    </Touchable>
  );
}

interface Props {
  journal: Filters['journals'][number];
  /** `chosen`: one of the reader's interests names it, or its field. */
  relation?: 'chosen' | 'muted';
}

export function JournalRow({ journal, relation }: Props): ReactElement {
  const styles = useStyles();
  const t = useStrings('journals');
  const language = useLanguage();
  const { title, abbreviation, shortNames, issn, reason, tier, scope, active } = journal;
  const names = [...new Set([title, abbreviation, ...shortNames])].slice(1);
  const facts = [
    tier === 1 && t('leading'),
    journal.articlesPerWeek > 0 && describeRate(journal.articlesPerWeek, language),
    scope === 'neurology-only' && t('neurologyOnly'),
  ].filter(Boolean);
  const note = active ? relation : 'inactive';
  // Curators write the reason in English only.
  const showsReason = language === 'en' && reason !== '';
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
      {note && (
        <Text variant="meta" strong color={note === 'chosen' ? 'ink' : 'notice'}>
          {t(note)}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  field: {
    paddingHorizontal: GUTTER,
    paddingVertical: 14,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  folding: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  label: { flex: 1 },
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
