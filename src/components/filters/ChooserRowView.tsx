import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChooserRow } from '../../utils/filters/buildChooserRows';
import { GUTTER } from '../../utils/theme/metrics';
import { Divider } from '../ui/Divider';
import { ChoiceChip } from './ChoiceChip';
import { ExplainedChip } from './ExplainedChip';
import { GroupActions } from './GroupActions';
import { GroupHeading } from './GroupHeading';
import { GroupRow } from './GroupRow';
import { HiddenNote } from './HiddenNote';
import { INDENT, rowLayout } from './rowLayout';
import { SectionRow } from './SectionRow';
import { StartingPoints } from './StartingPoints';

interface Props {
  row: ChooserRow;
  onFold: (key: string) => void;
}

export function ChooserRowView({ row, onFold }: Props): ReactElement {
  switch (row.type) {
    case 'startingPoints':
      return <StartingPoints />;
    case 'group':
      return (
        <>
          {!row.first && <Divider />}
          <GroupRow kind={row.kind} open={row.open} onFold={onFold} />
        </>
      );
    case 'groupEnd':
      return <View style={styles.end} />;
    case 'heading':
      return <GroupHeading kind={row.kind} />;
    case 'groupActions':
      return <GroupActions kind={row.kind} explained={row.explained} onFold={onFold} />;
    case 'hiddenNote':
      return <HiddenNote kind={row.kind} />;
    case 'section':
      return <SectionRow choice={row.choice} open={row.open} foldKey={row.key} onFold={onFold} />;
    case 'explained':
      return <ExplainedChip choice={row.choice} />;
    case 'chips':
      return (
        <View style={[rowLayout.chips, row.choices[0]?.parent && styles.nested]}>
          {row.choices.map((choice) => (
            <ChoiceChip key={choice.id} choice={choice} />
          ))}
        </View>
      );
  }
}

const styles = StyleSheet.create({ nested: { paddingLeft: GUTTER + INDENT }, end: { height: 16 } });
