import type { Catalog } from '../../types/api/catalog';
import type { Language } from '../../types/api/common';
import { translator } from '../i18n/translator';
import type { Choice } from './offerChoices';
import { findOption, optionLabel } from './optionLabels';

/** A choice's label under its headings, and what a screen reader says for it. */
export function describeChoice(
  { kind, id, parent, retired }: Choice,
  catalog: Catalog,
  language: Language,
  count?: number,
): { label: string; spoken: string } {
  const t = translator(language, 'filters');
  const plain = optionLabel(catalog, kind, id, language);
  const label = retired
    ? t(kind === 'journal' ? 'inactiveName' : 'retiredName', { name: plain })
    : plain;
  const name =
    parent && findOption(catalog, kind, id)?.general
      ? `${optionLabel(catalog, kind, parent.id, language)}: ${label}`
      : label;
  return { label, spoken: count === undefined ? name : t('withCount', { name, count }) };
}
