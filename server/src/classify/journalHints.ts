import type { Catalog, Journal } from '../../../src/types/api/catalog';
import type { ClassifierInput, Tag } from './classification';
import type { Rules } from './rules/compileRules';

export interface JournalHints {
  /** Its readers take "MS" and "PD" for diseases without being told. */
  neurology: boolean;
  /** The topic of a specialist journal, for an article whose text gives none. */
  topics: Tag[];
}

const NO_HINTS: JournalHints = { neurology: false, topics: [] };

function hintsOf({ category, field, title }: Journal, rules: Rules): JournalHints {
  const ids = Object.keys(rules.topics).filter((id) =>
    rules.topics[id]?.journalFields.includes(field),
  );
  return {
    neurology: category === 'neurology',
    topics: ids.map((id) => ({ id, basis: 'journal', detail: title })),
  };
}

export function journalHints(
  catalog: Catalog,
  rules: Rules,
): (journal: ClassifierInput['journal']) => JournalHints {
  const byKey = new Map<string | null, JournalHints>();
  for (const journal of catalog.journals) {
    const hints = hintsOf(journal, rules);
    for (const key of [journal.nlmId, ...journal.formerNlmIds, ...journal.issns])
      byKey.set(key, hints);
  }
  return ({ nlmId, issns }) =>
    byKey.get([nlmId, ...issns].find((key) => byKey.has(key)) ?? null) ?? NO_HINTS;
}
