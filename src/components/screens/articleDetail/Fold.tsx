import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Divider, RowLabel, rowStyles } from '../../ui/Rows';
import { Touchable } from '../../ui/Touchable';

interface Props {
  title: string;
  /** Shown also while it is closed. */
  gist?: string;
  startsOpen?: boolean;
  children: ReactNode;
}

export function Fold({ title, gist, startsOpen = false, children }: Props): ReactElement {
  const [open, setOpen] = useState(startsOpen);
  return (
    <View>
      <Divider />
      <Touchable
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={[rowStyles.row, styles.row]}
      >
        <RowLabel label={title} detail={gist} />
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} />
      </Touchable>
      {open && <View style={styles.content}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 12 },
  content: { gap: 16, paddingBottom: 20 },
});
