import { memo, type ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useStrings } from '../../hooks/useLanguage';
import { useSaving } from '../../hooks/useSaved';
import { MOST_SAVED_ARTICLES } from '../../types/api/saved';
import type { KnownArticle } from '../../utils/articles/knownArticle';
import type { ColorRole } from '../../utils/theme/theme';
import { IconButton } from '../ui/Button';
import { useToast } from '../ui/ToastProvider';

interface Star {
  saved: boolean;
  label: string;
  /** Keeps its identity, so that a recycled card need not draw its star again. */
  toggle: () => void;
}

/** Saves and unsaves, with an undo for a removal and a word when a save falls short. */
export function useStar(article: KnownArticle): Star {
  const { saved, save, unsave } = useSaving(article);
  const [t, toast] = [useStrings('saved'), useToast()];

  async function keep(savedAt?: string): Promise<void> {
    const outcome = await save(savedAt);
    if (outcome !== 'saved') toast.show({ message: t(outcome, { most: MOST_SAVED_ARTICLES }) });
  }

  function remove(): void {
    const savedAt = unsave();
    toast.show({ message: t('removed'), undo: () => void keep(savedAt) });
  }

  return {
    saved,
    label: t(saved ? 'unsave' : 'save'),
    toggle: useLatestCallback(() => (saved ? remove() : void keep())),
  };
}

export const StarButton = memo(function StarButton({
  saved,
  label,
  toggle,
  color,
}: Star & { color?: ColorRole }): ReactElement {
  return (
    <IconButton
      icon={saved ? 'star' : 'star-outline'}
      color={saved ? 'accent' : color}
      label={label}
      onPress={toggle}
    />
  );
});
