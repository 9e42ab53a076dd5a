import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../hooks/useLanguage';
import { useAtomAddress, useSharing } from '../../hooks/useLibrary';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Spinner } from '../ui/EmptyState';
import { LinkRow } from '../ui/Rows';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { useToast } from '../ui/ToastProvider';

function AtomSheet({ onClose }: { onClose: () => void }): ReactElement {
  const [t, common] = [useStrings('library'), useStrings('common')];
  const [failures, toast] = [useStrings('failures'), useToast()];
  const { on, url, busy, failure, retry, ...actions } = useAtomAddress();
  const { copyText } = useSharing();
  const [asking, setAsking] = useState<'create' | 'revoke' | null>(null);
  const copy = async (text: string): Promise<void> =>
    toast.show({ message: t((await copyText(text)) ? 'atom.copied' : 'copyFailed') });

  return (
    <Sheet fit title={t('atom.title')} onClose={onClose}>
      <View style={styles.column}>
        <Text variant="secondary">{t('atom.message')}</Text>
        {failure && (
          <Banner
            inset
            tone="danger"
            message={failures(failure)}
            action={on === undefined ? { label: common('retry'), onPress: retry } : undefined}
          />
        )}
        {on === undefined && !failure && <Spinner />}
        {on === false && <Button label={t('atom.make')} busy={busy} onPress={actions.create} />}
        {url ? (
          <>
            <Text variant="secondary" strong selectable>
              {url}
            </Text>
            <Text variant="secondary" color="muted">
              {t('atom.once')}
            </Text>
            <Button icon="copy-outline" label={t('atom.copy')} onPress={() => void copy(url)} />
          </>
        ) : (
          on && <Text variant="secondary">{t('atom.hidden')}</Text>
        )}
        {on &&
          (url ? (['revoke'] as const) : (['create', 'revoke'] as const)).map((action) => (
            <Button
              key={action}
              variant="outlined"
              label={t(`atom.${action}`)}
              disabled={busy}
              onPress={() => setAsking(action)}
            />
          ))}
      </View>
      {asking && (
        <Dialog
          destructive
          title={t(`atom.${asking}`)}
          message={t('atom.stopsWorking')}
          confirmLabel={t(`atom.confirm.${asking}`)}
          onConfirm={() => {
            actions[asking]();
            setAsking(null);
          }}
          onCancel={() => setAsking(null)}
        />
      )}
    </Sheet>
  );
}

/** The setting for the private address of the reader's feed. */
export function AtomRow(): ReactElement {
  const t = useStrings('library');
  const [open, setOpen] = useState(false);
  return (
    <>
      <LinkRow label={t('atom.title')} value={t('atom.use')} onPress={() => setOpen(true)} />
      {open && <AtomSheet onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ column: { gap: 12 } });
