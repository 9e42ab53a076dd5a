import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../hooks/makeStyles';

export function Divider(): ReactElement {
  return <View style={useStyles().line} />;
}

const useStyles = makeStyles((colors) => ({
  line: { height: 1, backgroundColor: colors.hairline },
}));
