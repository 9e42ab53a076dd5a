import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCatalog } from '../../hooks/useCatalog';
import { useStrings } from '../../hooks/useLanguage';
import { useSharing } from '../../hooks/useLibrary';
import type { ExportFormat } from '../../types/api/library';
import type { KnownArticle } from '../../utils/articles/knownArticle';
import { EXPORT_FORMATS, toReferences, toVancouver } from '../../utils/text/references';
import { Divider, LinkRow } from '../ui/Rows';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { useToast } from '../ui/ToastProvider';

interface Props {
  title: string;
  articles: KnownArticle[];
  onClose: () => void;
}

/** Writes from the device's own copies, so it works offline. */
export function ExportSheet({ title, articles, onClose }: Props): ReactElement {
  const [t, toast, catalog] = [useStrings('library'), useToast(), useCatalog()];
  const { copyText, shareFile } = useSharing();
  const count = articles.length;
  const citations = (): string => articles.map((one) => toVancouver(one, catalog)).join('\n');

  async function copy(): Promise<void> {
    const copied = await copyText(citations());
    onClose();
    toast.show({ message: copied ? t('citationCopied', { count }) : t('copyFailed') });
  }

  // The sheet stays until the phone's own has gone, as iOS shows none above one that is closing.
  async function send(format: ExportFormat): Promise<void> {
    const { name, type } = EXPORT_FORMATS[format];
    const text = toReferences(articles, format, catalog);
    const outcome = await shareFile({ name, mimeType: type, text });
    onClose();
    if (outcome !== 'offered') toast.show({ message: t(`file.${outcome}`, { name }) });
  }

  return (
    <Sheet fit title={title} onClose={onClose}>
      {count === 1 && (
        <Text variant="secondary" selectable lang="en">
          {citations()}
        </Text>
      )}
      <View>
        <LinkRow
          label={t('copyCitation', { count })}
          value="Vancouver"
          icon="copy-outline"
          onPress={() => void copy()}
        />
        {(['ris', 'bibtex'] as const).map((format) => (
          <View key={format}>
            <Divider />
            <LinkRow
              label={t(`formats.${format}`)}
              value={t(`formatUses.${format}`)}
              icon="download-outline"
              onPress={() => void send(format)}
            />
          </View>
        ))}
      </View>
    </Sheet>
  );
}
