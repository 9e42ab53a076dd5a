import type { JournalPatch } from '../../../../src/types/api/admin/journals';
import { labelsFrom } from '../../../../src/utils/languages/packs';
import { sectionIdOf, slug, type Entries, type FieldEntry, type JournalEntry } from '../entries';

const OTHER = { name: 'other', labels: labelsFrom(({ catalog }) => catalog.otherField) };

const DEFAULT_FIELDS: Record<JournalEntry['category'], string> = {
  neurology: 'general neurology',
  related: OTHER.name,
  general: 'general medicine',
};

/**
 * Gives each journal's field a section, and spells the field as that section does. A new one shows
 * as typed, unless a field of that name has translations in another category.
 */
export function withFields(entries: Entries): Entries {
  const sections = new Map(entries.field.map((field) => [field.id, field]));
  const namesakes = new Map([OTHER, ...entries.field].map((field) => [slug(field.name), field]));
  const sectionOf = (journal: JournalEntry): FieldEntry => {
    const id = sectionIdOf(journal);
    const known = sections.get(id);
    if (known) return known;
    const { category, field } = journal;
    const asTyped = { name: field, labels: labelsFrom(() => field) };
    const { name, labels } = namesakes.get(slug(field)) ?? asTyped;
    const section = { id, category, name, labels, order: sections.size };
    sections.set(id, section);
    return section;
  };
  const journal = entries.journal.map((entry) => ({ ...entry, field: sectionOf(entry).name }));
  return { ...entries, journal, field: [...sections.values()] };
}

type JournalEssentials = Pick<JournalEntry, 'id' | 'nlmId' | 'title' | 'issn' | 'category'>;

const distinct = (values: string[]): string[] => [...new Set(values)];

/**
 * A new NLM id turns the old one into a former id, and the main ISSN is always among `issns`. The
 * top level lies within tier 1: raising a journal to it sets that tier, and a lower tier leaves it.
 */
export function patchedJournal(journal: JournalEntry, patch: JournalPatch): JournalEntry {
  const next = { ...journal, ...patch };
  const mainIssnDropped = !patch.issn && !next.issns.includes(next.issn);
  const issn = (mainIssnDropped && next.issns[0]) || next.issn;
  const raised = next.top && !journal.top && next.tier === journal.tier;
  const tier = raised ? 1 : next.tier;
  return {
    ...next,
    tier,
    top: next.top && tier === 1,
    issn,
    issns: distinct([...next.issns, issn]),
    formerNlmIds: distinct([...next.formerNlmIds, journal.nlmId]).filter((id) => id !== next.nlmId),
    shortNames: distinct(next.shortNames),
  };
}

export function newJournal({ id, ...values }: JournalEssentials & JournalPatch): JournalEntry {
  const { title, nlmId, issn, category } = values;
  const defaults: JournalEntry = {
    id,
    title,
    abbreviation: title,
    shortNames: [],
    nlmId,
    formerNlmIds: [],
    issn,
    issns: [issn],
    category,
    field: DEFAULT_FIELDS[category],
    tier: 3,
    top: false,
    scope: category === 'neurology' ? 'all' : 'neurology-only',
    reason: '',
    active: true,
  };
  return patchedJournal(defaults, values);
}

/** Readable where the name allows it. The NLM id tells namesakes apart. */
export function newJournalId(name: string, nlmId: string, taken: (id: string) => boolean): string {
  const base = slug(slug(name).slice(0, 50)) || 'journal';
  let id = taken(base) ? `${base}-${slug(nlmId)}` : base;
  for (let copy = 2; taken(id); copy += 1) id = `${base}-${copy}`;
  return id;
}
