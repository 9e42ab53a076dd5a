import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../hooks/makeStyles';
import { GUTTER } from '../../utils/theme/metrics';

/** The fixed foot of a screen or sheet. */
export function Footer({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().footer}>{children}</View>;
}

const useStyles = makeStyles((colors) => ({
  footer: {
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
}));
