import { sectionIdOf, slug, type Entries, type FieldEntry, type JournalEntry } from '../entries';

const OTHER = { name: 'other', labels: { nl: 'Overig', en: 'Other', es: 'Otros' } };

export const DEFAULT_FIELDS: Record<JournalEntry['category'], string> = {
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
    const asTyped = { name: field, labels: { nl: field, en: field, es: field } };
    const { name, labels } = namesakes.get(slug(field)) ?? asTyped;
    const section = { id, category, name, labels, order: sections.size };
    sections.set(id, section);
    return section;
  };
  const journal = entries.journal.map((entry) => ({ ...entry, field: sectionOf(entry).name }));
  return { ...entries, journal, field: [...sections.values()] };
}
