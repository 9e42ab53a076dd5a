import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../hooks/useLanguage';
import type { Choice } from '../../utils/filters/offerChoices';
import { findOption } from '../../utils/filters/optionLabels';
import { GUTTER } from '../../utils/theme/metrics';
import { Text } from '../ui/Text';
import { ChoiceChip } from './ChoiceChip';
import { useChooser } from './ChooserContext';

export function ExplainedChip({ choice }: { choice: Choice }): ReactElement {
  const language = useLanguage();
  const option = findOption(useChooser().offer.catalog, choice.kind, choice.id);
  return (
    <View style={styles.row}>
      <ChoiceChip choice={choice} />
      {option?.explanations && (
        <Text variant="secondary" color="muted">
          {option.explanations[language]}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: GUTTER, paddingBottom: 8 },
});
