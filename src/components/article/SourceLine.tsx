import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import type { CardData } from '../../utils/articles/toCardData';
import { Text } from '../ui/Text';

interface Props {
  data: Pick<CardData, 'journal' | 'date'>;
  variant?: 'meta' | 'secondary';
  style?: StyleProp<TextStyle>;
  /** Follows the date. */
  children?: ReactNode;
}

/** The journal and the publication date, which is kept on one line. */
export function SourceLine({ data, variant = 'meta', style, children }: Props): ReactElement {
  return (
    <Text variant={variant} color="muted" style={style}>
      <Text strong color="accent">
        {data.journal}
      </Text>
      {`${data.journal ? '\u00a0· ' : ''}${data.date.replaceAll(' ', '\u00a0')}`}
      {children}
    </Text>
  );
}
