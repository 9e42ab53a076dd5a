import type { Journal } from '../../../src/types/api/catalog';
import type { Badge } from './classification';
import type { ClassifierRules } from './rules/compileRules';
import { phraseBadge, prominent, strongestClaim, type Scan } from './scan';

/** In how many sentences a broad topic must be named, unless the title does so. */
const SENTENCES = 5;
const BASIC_SCIENCE = 'neuroscience';
const BASIC_DESIGNS = [
  'preclinical',
  'laboratory',
  'human-experiment',
  'modelling',
  'genetic-association',
  'narrative-review',
  'editorial',
];

/** Those of the topics in which a journal specialises. */
function specialties(
  journal: Journal | undefined,
  topics: ClassifierRules['topics' | 'broadTopics'],
): Badge[] {
  if (!journal) return [];
  return Object.keys(topics)
    .filter((id) => topics[id]?.journalFields.includes(journal.field))
    .map((id) => ({ id, basis: 'journal', detail: journal.title }));
}

function namedTopics(scan: Scan, rules: ClassifierRules): Badge[] {
  const tags: Badge[] = [];
  for (const [id, hits] of scan.broad) {
    const named = id in rules.broadTopics && hits.filter(({ rule }) => rule.kind === 'phrases');
    const hit = named && prominent(scan, named, SENTENCES);
    if (hit) tags.push(phraseBadge(scan, id, hit));
  }
  return tags;
}

function nearestTopic(
  scan: Scan,
  design: Badge | null,
  specialty: Badge | undefined,
  rules: ClassifierRules,
): Badge | undefined {
  // Every record here speaks of brains or nerves, so those words cannot compete with the others.
  const ids = Object.keys(rules.broadTopics).filter((id) => id !== BASIC_SCIENCE);
  const basic = !design || BASIC_DESIGNS.includes(design.id) ? [BASIC_SCIENCE] : [];
  return (
    strongestClaim(scan, ids, 3) ??
    specialty ??
    strongestClaim(scan, basic, 2) ??
    strongestClaim(scan, ids, 2)
  );
}

/**
 * The topics of a record that belongs in the feed: its diseases, then the broad topics that it
 * names. With neither, its journal's specialty or the broad topic that its words come nearest.
 */
export function withBroadTopics(
  scan: Scan,
  diseases: Badge[],
  design: Badge | null,
  journal: Journal | undefined,
  rules: ClassifierRules,
): Badge[] {
  const named = namedTopics(scan, rules);
  if (diseases.length > 0) return [...diseases, ...named];
  // A specialist journal vouches for its disease, unless the text is about something else instead.
  const vouched = specialties(journal, rules.topics).filter(
    ({ id }) => named.length === 0 || scan.mentions.has(id),
  );
  if (vouched.length + named.length > 0) return [...vouched, ...named];
  const nearest = nearestTopic(scan, design, specialties(journal, rules.broadTopics)[0], rules);
  return nearest ? [nearest] : [];
}
