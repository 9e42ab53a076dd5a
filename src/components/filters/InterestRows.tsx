import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLanguage, useStrings } from '../../hooks/useLanguage';
import { LONGEST_NAME, type Interest } from '../../types/api/selection';
import { briefRate, describeTotal } from '../../utils/filters/describeEffect';
import {
  describeMutes,
  describeSelection,
  interestName,
} from '../../utils/filters/describeSelection';
import { hasOthers, interestInFocus, interestLike } from '../../utils/filters/editDraft';
import { isBlank } from '../../utils/filters/editInterests';
import { GUTTER, TARGET } from '../../utils/theme/theme';
import { IconButton } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Divider, LinkRow } from '../ui/Rows';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { Touchable } from '../ui/Touchable';
import { useChooser } from './ChooserContext';
import { TextAction } from './GroupRows';
import { rowLayout } from './RowList';

const POINTS_AT_FIRST = 4;

/** A starting point is lit for as long as one of the interests equals it. */
export function StartingPoints(): ReactElement {
  const [t, language] = [useStrings('filters'), useLanguage()];
  const { catalog, draft, layout, perform } = useChooser();
  const points = catalog.startingPoints;
  const lit = points.filter((point) => interestLike(draft.filter, point));
  const [allShown, setAllShown] = useState(lit.some((it) => points.indexOf(it) >= POINTS_AT_FIRST));
  const more = points.length - POINTS_AT_FIRST;
  const replace = layout.of === 'selection';
  return (
    <View style={styles.block}>
      <View style={styles.head}>
        <Text variant="overline" color="muted" heading={2}>
          {t('startingPoints')}
        </Text>
        {more > 0 && (
          <TextAction
            label={allShown ? t('fewerPoints') : t('morePoints', { count: more })}
            aria-expanded={allShown}
            onPress={() => setAllShown(!allShown)}
          />
        )}
      </View>
      <View style={rowLayout.chips}>
        {(allShown ? points : points.slice(0, POINTS_AT_FIRST)).map((point) => (
          <Chip
            key={point.id}
            stretched
            label={point.labels[language]}
            selected={lit.includes(point)}
            onPress={() => perform({ type: 'startingPoint', point, replace })}
          />
        ))}
      </View>
    </View>
  );
}

function Rename({ interest }: { interest: Interest }): ReactElement {
  const [t, language] = [useStrings('interests'), useLanguage()];
  const { catalog, perform } = useChooser();
  // The draft holds the name trimmed, which would swallow a space as it is typed.
  const [name, setName] = useState(interest.name ?? '');
  return (
    <View style={styles.name}>
      <TextField
        label={t('name')}
        placeholder={
          isBlank(interest)
            ? t('nameHint')
            : interestName({ ...interest, name: null }, catalog, language)
        }
        value={name}
        maxLength={LONGEST_NAME}
        enterKeyHint="done"
        onChangeText={(text) => {
          setName(text);
          perform({ type: 'rename', name: text });
        }}
      />
    </View>
  );
}

/** A reader's only interest needs no name, but may have kept one. */
export function NameField(): ReactElement | null {
  const { draft } = useChooser();
  const interest = interestInFocus(draft);
  const [cameNamed] = useState(!!interest?.name);
  if (!interest || !(cameNamed || hasOthers(draft))) return null;
  return <Rename key={interest.id} interest={interest} />;
}

/** Offered once the open interest holds something. */
export function AddInterest(): ReactElement | null {
  const t = useStrings('interests');
  const { draft, perform } = useChooser();
  const open = interestInFocus(draft);
  if (open && isBlank(open)) return null;
  return (
    <>
      <Divider />
      <View style={styles.links}>
        <LinkRow
          icon="add"
          label={t('add')}
          value={t('addHint')}
          onPress={() => perform({ type: 'addInterest' })}
        />
      </View>
    </>
  );
}

/** The ways on from an interest, or from the list of them. */
export function InterestLinks(): ReactElement {
  const [t, language] = [useStrings('interests'), useLanguage()];
  const { catalog, draft, perform } = useChooser();
  const { interests, muted } = draft.filter;
  const open = interestInFocus(draft);
  const several = !!open && hasOthers(draft);
  return (
    <>
      <AddInterest />
      <Divider />
      <View style={styles.links}>
        {several && (
          <LinkRow
            label={t('showAll')}
            value={t('count', { count: interests.length })}
            onPress={() => perform({ type: 'open', focus: { view: 'interests' } })}
          />
        )}
        <LinkRow
          label={t('mutes')}
          value={describeMutes(muted, catalog, language) ?? t('none')}
          onPress={() => perform({ type: 'open', focus: { view: 'mutes' } })}
        />
        {several && interests.includes(open) && (
          <LinkRow
            icon="trash-outline"
            tone="danger"
            label={t('delete')}
            onPress={() => perform({ type: 'delete', interest: open })}
          />
        )}
      </View>
    </>
  );
}

export function AboutMutes(): ReactElement {
  const [t, language] = [useStrings('interests'), useLanguage()];
  const { counts, perform } = useChooser();
  return (
    <View style={styles.links}>
      <Text variant="secondary" color="muted" style={styles.about}>
        {t('aboutMutes')}
      </Text>
      <LinkRow
        label={t('hidden')}
        value={counts ? describeTotal(counts.muted.total, counts.days, language) : ' '}
        onPress={() => perform({ type: 'open', focus: { view: 'hidden' } })}
      />
    </View>
  );
}

function InterestRow({ interest }: { interest: Interest }): ReactElement {
  const [t, language] = [useStrings('interests'), useLanguage()];
  const { catalog, counts, perform } = useChooser();
  const name = interestName(interest, catalog, language);
  const holding = describeSelection(interest, catalog, language);
  const rate = counts?.interests[interest.id];
  const blank = isBlank(interest);
  // A name made of what the interest holds already says it.
  const named = !name.split(' · ').every((part) => holding.includes(part));
  return (
    <View style={styles.interest}>
      <Touchable
        onPress={() => perform({ type: 'open', focus: { view: 'interest', id: interest.id } })}
        style={styles.words}
      >
        <Text variant="cardTitle">{name}</Text>
        {(blank || named) && (
          <Text variant="secondary" color={blank ? 'notice' : 'muted'}>
            {blank ? t('everythingNote') : holding}
          </Text>
        )}
        <Text variant="meta" strong color="accent">
          {counts && rate ? briefRate(rate, counts.days, language) : ' '}
        </Text>
      </Touchable>
      <IconButton
        icon="trash-outline"
        color="muted"
        label={t('deleteName', { name })}
        onPress={() => perform({ type: 'delete', interest })}
      />
    </View>
  );
}

/** Every interest with its weekly rate. The footer gives the total. */
export function InterestList(): ReactElement {
  const t = useStrings('interests');
  const { interests } = useChooser().draft.filter;
  return (
    <ScrollView style={styles.fill} contentContainerStyle={rowLayout.list}>
      <Text variant="secondary" color="muted" style={[rowLayout.padded, styles.block]}>
        {t('intro')}
      </Text>
      {interests.map((interest) => (
        <View key={interest.id}>
          <Divider />
          <InterestRow interest={interest} />
        </View>
      ))}
      <InterestLinks />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  block: { paddingBottom: 16 },
  head: {
    minHeight: TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: GUTTER,
    paddingRight: GUTTER - 4,
  },
  name: { paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: 16 },
  links: { paddingHorizontal: GUTTER, paddingVertical: 4 },
  about: { paddingTop: 8 },
  interest: { flexDirection: 'row', alignItems: 'center', paddingRight: 6 },
  words: { flex: 1, gap: 2, paddingLeft: GUTTER, paddingRight: 8, paddingVertical: 12 },
});
