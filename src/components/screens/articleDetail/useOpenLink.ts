import { useStrings } from '../../../hooks/useLanguage';
import { useSharing } from '../../../hooks/useLibrary';
import { useToast } from '../../ui/ToastProvider';

export function useOpenLink(): (url: string) => void {
  const [t, toast] = [useStrings('article'), useToast()];
  const { openInBrowser } = useSharing();
  return (url) => void openInBrowser(url).catch(() => toast.show({ message: t('openFailed') }));
}
