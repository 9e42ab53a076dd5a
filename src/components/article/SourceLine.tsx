import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { CardData } from '../../utils/articles/toCardData';
import { TARGET } from '../../utils/theme/metrics';
import { Text } from '../ui/Text';

interface Props {
  data: Pick<CardData, 'journal' | 'date'>;
  mark: string | undefined;
  markStandsOut: boolean;
}

const DOT = '\u00a0· ';

/** A card's first line, which leaves room for the star and never breaks within the date. */
export function SourceLine({ data: { journal, date }, mark, markStandsOut }: Props): ReactElement {
  return (
    <Text variant="meta" color="muted" style={styles.line}>
      <Text strong color="accent">
        {journal}
      </Text>
      {`${journal ? DOT : ''}${date.replaceAll(' ', '\u00a0')}${mark ? DOT : ''}`}
      {!!mark && (
        <Text strong={markStandsOut} color={markStandsOut ? 'ink' : 'muted'}>
          {mark}
        </Text>
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ line: { paddingRight: TARGET - 12 } });
