import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../hooks/useLanguage';
import { useStrings } from '../../hooks/useStrings';
import type { Catalog } from '../../types/api/catalog';
import type { Gesture } from '../../utils/filters/applyGesture';
import { describeChoice } from '../../utils/filters/describeChoice';
import { steadyCount } from '../../utils/filters/describeEffect';
import { leavesOf, type Choice } from '../../utils/filters/offerChoices';
import { tickState, type TickState } from '../../utils/filters/ticks';
import { GUTTER } from '../../utils/theme/metrics';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useChooser } from './ChooserContext';
import { INDENT } from './rowLayout';
import { TICK_BOX_SIZE, TickBox } from './TickBox';

interface Props {
  choice: Choice;
  /** Null for a row that does not fold, all of which is the checkbox. */
  open: boolean | null;
  foldKey: string;
  onFold: (key: string) => void;
}

interface FaceProps extends Props {
  catalog: Catalog;
  state: TickState;
  ticked: number;
  showCounts: boolean;
  count: number | undefined;
  perform: (gesture: Gesture) => void;
}

const Face = memo(function Face({ choice, open, state, ticked, count, ...props }: FaceProps) {
  const t = useStrings('filters');
  const language = useLanguage();
  const { label, spoken } = describeChoice(choice, props.catalog, language, count);
  const size = choice.children.length > 0 ? leavesOf(choice).length : 0;
  const holds = t(choice.kind === 'journal' ? 'journals' : 'subspecialties', { count: size });
  const detail = ticked > 0 ? t('someOf', { ticked, count: size }) : holds;
  const checkbox = {
    role: 'checkbox',
    'aria-checked': state,
    'aria-label': spoken,
    onPress: () => props.perform({ type: 'toggle', choice }),
  } as const;
  const color = ticked > 0 ? 'accent' : 'muted';
  // The label has the whole width, which long Dutch words need at large text sizes.
  const words = (
    <>
      <Text style={styles.label}>{label}</Text>
      <View style={styles.details}>
        {size > 0 && (
          <Text variant="meta" color={color} numberOfLines={1} style={styles.detail}>
            {detail}
          </Text>
        )}
        {open !== null && (
          <Icon name={open ? 'chevron-up' : 'chevron-down'} size={16} color={color} />
        )}
        {props.showCounts && (
          <Text variant="meta" color="muted" style={styles.count}>
            {steadyCount(count, 5, language)}
          </Text>
        )}
      </View>
    </>
  );
  const row = [styles.row, choice.parent && styles.indented];
  if (open === null) {
    return (
      <Touchable {...checkbox} style={row}>
        <View style={styles.box}>
          <TickBox state={state} />
        </View>
        <View style={styles.rest}>{words}</View>
      </Touchable>
    );
  }
  return (
    <View style={row}>
      <Touchable {...checkbox} style={styles.box}>
        <TickBox state={state} />
      </Touchable>
      <Touchable
        aria-label={`${label}, ${detail}`}
        aria-expanded={open}
        onPress={() => props.onFold(props.foldKey)}
        style={styles.rest}
      >
        {words}
      </Touchable>
    </View>
  );
});

/** A topic, or a category or field of journals: a three-state box, and a fold for what it holds. */
export function SectionRow(props: Props): ReactElement {
  const { offer, ticks, counts, showCounts, perform } = useChooser();
  const { choice } = props;
  const isTicked = (leaf: Choice): boolean => tickState(leaf, ticks[choice.kind]) === true;
  return (
    <Face
      {...props}
      catalog={offer.catalog}
      state={tickState(choice, ticks[choice.kind])}
      ticked={leavesOf(choice).filter(isTicked).length}
      showCounts={showCounts}
      count={counts?.options[choice.kind][choice.id]}
      perform={perform}
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, flexDirection: 'row' },
  indented: { paddingLeft: INDENT },
  box: {
    width: GUTTER + TICK_BOX_SIZE + 14,
    justifyContent: 'center',
    paddingLeft: GUTTER,
    paddingTop: 6,
  },
  rest: {
    flex: 1,
    justifyContent: 'center',
    paddingRight: GUTTER,
    paddingTop: 12,
    paddingBottom: 6,
  },
  label: { lineHeight: 22 },
  details: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  detail: { flexShrink: 1 },
  count: { flexShrink: 0, marginLeft: 'auto', paddingRight: 11, fontVariant: ['tabular-nums'] },
});
