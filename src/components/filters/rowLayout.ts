import { StyleSheet } from 'react-native';
import { GUTTER } from '../../utils/theme/metrics';

/** How far a field of journals, and its chips, stand in from their category. */
export const INDENT = 16;

export const rowLayout = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, paddingHorizontal: GUTTER },
  heading: { paddingHorizontal: GUTTER, paddingTop: 16, paddingBottom: 4 },
  list: { paddingBottom: 24 },
});
