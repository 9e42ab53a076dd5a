import { memo, useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { makeStyles } from '../../hooks/makeStyles';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useUnfolded } from '../../hooks/useUnfolded';
import { GROUP_KINDS, type GroupKind } from '../../types/api/selection';
import { buildGroupRows } from '../../utils/filters/buildChooserRows';
import type { Offer } from '../../utils/filters/offerChoices';
import { ChooserRowView } from './ChooserRowView';

import { GroupRow } from './GroupRow';
import { rowLayout } from './rowLayout';
import { StartingPoints } from './StartingPoints';

interface Props {
  offer: Offer;
  groups: readonly GroupKind[];
}

/**
 * A closed section mounts nothing, so the list is short enough to do without recycling, which
 * would scramble the order in which a keyboard or screen reader meets it on the web.
 */
export const BrowseList = memo(function BrowseList({ offer, groups }: Props): ReactElement {
  const styles = useStyles();
  const animated = !useReducedMotion();
  const [unfolded, fold] = useUnfolded();
  const list = useRef<ScrollView>(null);
  const opening = useRef<string | null>(null);

  const startingPoints = groups.length === GROUP_KINDS.length;

  const foldGroup = (kind: string): void => {
    opening.current = unfolded.has(kind) ? null : kind;
    fold(kind);
  };
  const reveal = (kind: GroupKind, y: number): void => {
    if (opening.current !== kind) return;
    opening.current = null;
    list.current?.scrollTo({ y: y + 1, animated });
  };

  return (
    <ScrollView
      ref={list}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={rowLayout.list}
    >
      {startingPoints && <StartingPoints />}
      {groups.map((kind, index) => (
        <View
          key={kind}
          onLayout={({ nativeEvent }) => reveal(kind, nativeEvent.layout.y)}
          style={[(startingPoints || index > 0) && styles.ruled, unfolded.has(kind) && styles.open]}
        >
          <GroupRow kind={kind} open={unfolded.has(kind)} onFold={foldGroup} />
          {unfolded.has(kind) &&
            buildGroupRows(offer, kind, unfolded).map((row) => (
              <ChooserRowView key={row.key} row={row} onFold={fold} />
            ))}
        </View>
      ))}
    </ScrollView>
  );
});

const useStyles = makeStyles((colors) => ({
  ruled: { borderTopWidth: 1, borderTopColor: colors.hairline },
  open: { paddingBottom: 16 },
}));
