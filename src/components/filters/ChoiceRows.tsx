import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useLanguage, useStrings } from '../../hooks/useLanguage';
import { makeStyles, useTheme } from '../../hooks/useTheme';
import { steadyCount } from '../../utils/filters/describeEffect';
import { describeChoice } from '../../utils/filters/describeSelection';
import { ticksIn, type Draft } from '../../utils/filters/editDraft';
import { tickState, type TickState } from '../../utils/filters/editSelection';
import { leavesOf, type Choice } from '../../utils/filters/offerChoices';
import { findOption } from '../../utils/filters/optionLabels';
import { GUTTER } from '../../utils/theme/theme';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useChooser, type ChooserState } from './ChooserContext';
import { INDENT } from './RowList';

const TICK_BOX_SIZE = 22;

/** Faces are memoised on these plain values, so that a tick redraws only what it changes. */
interface FaceProps extends Pick<ChooserState, 'catalog' | 'showCounts'> {
  choice: Choice;
  state: TickState;
  muting: boolean;
  count: number | undefined;
  onPress: () => void;
}

/** The box under the finger shows its new state at once, while the rest of the chooser catches up. */
function useFace(choice: Choice): FaceProps {
  const { catalog, offer, draft, ticks, counts, showCounts, layout, perform } = useChooser();
  const { group, id } = choice;
  const [tapped, setTapped] = useState<{ over: Draft; state: TickState } | null>(null);
  const onPress = useLatestCallback(() => {
    const next = perform({ type: 'toggle', choice });
    setTapped({ over: draft, state: tickState(choice, ticksIn(next, group, offer)) });
  });
  const state = tapped?.over === draft ? tapped.state : tickState(choice, ticks.get(group)!);
  const count = showCounts ? counts?.options[group]?.[id] : undefined;
  return { choice, catalog, state, muting: layout.of === 'mutes', showCounts, count, onPress };
}

const ChipFace = memo(function ChipFace({ choice, count, ...props }: FaceProps) {
  const language = useLanguage();
  const { label, spoken } = describeChoice(choice, props.catalog, language, count);
  return (
    <Chip
      stretched
      label={label}
      aria-label={spoken}
      selected={props.state === true}
      muting={props.muting}
      count={props.showCounts ? steadyCount(count, choice.parent ? 3 : 4, language) : undefined}
      onPress={props.onPress}
    />
  );
});

export function ChoiceChip({ choice }: { choice: Choice }): ReactElement {
  return <ChipFace {...useFace(choice)} />;
}

export function ExplainedChip({ choice }: { choice: Choice }): ReactElement {
  const [language, styles] = [useLanguage(), useStyles()];
  const option = findOption(useChooser().catalog, choice.group, choice.id);
  return (
    <View style={styles.explained}>
      <ChoiceChip choice={choice} />
      {option?.explanations && (
        <Text variant="secondary" color="muted">
          {option.explanations[language]}
        </Text>
      )}
    </View>
  );
}

/** Only the drawing: whatever holds it is the checkbox. */
function TickBox({ state, muting }: Pick<FaceProps, 'state' | 'muting'>): ReactElement {
  const [styles, { colors }] = [useStyles(), useTheme()];
  const [ink, ground] = muting
    ? [colors.notice, colors.noticeGround]
    : [colors.accent, colors.tint];
  const lit = state && { borderColor: ink, backgroundColor: state === true ? ink : ground };
  return (
    <View style={[styles.tickBox, lit]}>
      {state === true && (
        <Icon name={muting ? 'eye-off' : 'checkmark-sharp'} size={muting ? 16 : 18} color="page" />
      )}
      {state === 'mixed' && <View style={[styles.dash, { backgroundColor: ink }]} />}
    </View>
  );
}

interface SectionProps {
  choice: Choice;
  /** Null for a row that does not fold, all of which is the checkbox. */
  open: boolean | null;
  foldKey: string;
  onFold: (key: string) => void;
}

const SectionFace = memo(function SectionFace(
  props: SectionProps & FaceProps & { ticked: number },
) {
  const { choice, open, state, ticked, count } = props;
  const styles = useStyles();
  const t = useStrings('filters');
  const language = useLanguage();
  const { label, spoken } = describeChoice(choice, props.catalog, language, count);
  const size = choice.children.length > 0 ? leavesOf(choice).length : 0;
  const holds = t('holds', { context: choice.group as 'topic', count: size });
  const detail = ticked > 0 ? t('someOf', { ticked, count: size }) : holds;
  const checkbox = {
    role: 'checkbox',
    'aria-checked': state,
    'aria-label': spoken,
    onPress: props.onPress,
  } as const;
  const color = ticked === 0 ? 'muted' : props.muting ? 'notice' : 'accent';
  const box = <TickBox state={state} muting={props.muting} />;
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
        <View style={styles.box}>{box}</View>
        <View style={styles.rest}>{words}</View>
      </Touchable>
    );
  }
  return (
    <View style={row}>
      <Touchable {...checkbox} style={styles.box}>
        {box}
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
export function SectionRow(props: SectionProps): ReactElement {
  const ticks = useChooser().ticks.get(props.choice.group)!;
  const ticked = leavesOf(props.choice).filter((leaf) => tickState(leaf, ticks) === true).length;
  return <SectionFace {...props} {...useFace(props.choice)} ticked={ticked} />;
}

const useStyles = makeStyles((colors) => ({
  explained: { paddingHorizontal: GUTTER, paddingBottom: 8 },
  tickBox: {
    width: TICK_BOX_SIZE,
    height: TICK_BOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: 5,
    borderColor: colors.outline,
  },
  dash: { width: 10, height: 2 },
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
}));
