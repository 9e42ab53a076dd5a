import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChooserRow } from '../../utils/filters/buildChooserRows';
import { GUTTER } from '../../utils/theme/metrics';
import { ChoiceChip } from './ChoiceChip';
import { ExplainedChip } from './ExplainedChip';
import { GroupActions } from './GroupActions';
import { GroupHeading } from './GroupHeading';
import { HiddenNote } from './HiddenNote';
import { INDENT, rowLayout } from './rowLayout';
import { SectionRow } from './SectionRow';

interface Props {
  row: ChooserRow;
  onFold: (key: string) => void;
}

export function ChooserRowView({ row, onFold }: Props): ReactElement {
  switch (row.type) {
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

const styles = StyleSheet.create({ nested: { paddingLeft: GUTTER + INDENT } });
