import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from '../../ui/Rows';
import { Text } from '../../ui/Text';

/** A heading over rows, with a hairline above each. */
export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <Text variant="overline" color="accent" heading={2} style={styles.title}>
        {title}
      </Text>
      {Children.map(children, (child) => (
        <Fragment>
          <Divider />
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ section: { marginBottom: 20 }, title: { paddingVertical: 8 } });
