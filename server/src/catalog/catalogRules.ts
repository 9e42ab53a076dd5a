import type { FilterOption } from '../../../src/types/api/catalog';
import { inEachLanguage } from '../../../src/types/api/common';
import { labelsFrom } from '../../../src/utils/languages/packs';
import { withOptions, type Entries } from './entries';
import { journalProblems } from './journals/journalIndex';
import { withFields } from './journals/journalValues';

function newGeneral(topic: FilterOption): FilterOption {
  return {
    ...topic,
    id: `${topic.id}-general`,
    parentId: topic.id,
    labels: labelsFrom(({ catalog }) => catalog.generalTopic),
    synonyms: inEachLanguage(() => []),
    explanations: null,
    order: 0,
    general: true,
  };
}

/** A General goes where the articles of its topic go. */
function following(general: FilterOption, topic: FilterOption, heir?: FilterOption): FilterOption {
  if (!topic.mergedInto && !topic.parentId) {
    return { ...general, active: topic.active, mergedInto: null };
  }
  return { ...general, active: false, mergedInto: heir?.general ? heir.id : topic.id };
}

/** Gives each topic that has subspecialties its General, and keeps each General in step with it. */
function withGenerals(topics: FilterOption[]): FilterOption[] {
  const all = new Map(topics.map((topic) => [topic.id, topic]));
  for (const { parentId } of topics) {
    const parent = all.get(parentId ?? '');
    if (!parent || parent.parentId || all.has(`${parent.id}-general`)) continue;
    const general = newGeneral(parent);
    all.set(general.id, general);
  }
  return [...all.values()].map((option) => {
    const topic = option.general && all.get(option.parentId ?? '');
    if (!topic) return option;
    return following(option, topic, all.get(`${topic.mergedInto ?? ''}-general`));
  });
}

const MOST_OPTIONS = 1000;

type Options = ReadonlyMap<string, FilterOption>;

function leadsInCircle(
  start: FilterOption,
  link: 'parentId' | 'mergedInto',
  all: Options,
): boolean {
  const seen = new Set<FilterOption>();
  for (let at: FilterOption | undefined = start; at; at = all.get(at[link] ?? '')) {
    if (seen.has(at)) return true;
    seen.add(at);
  }
  return false;
}

function linkProblem(option: FilterOption, all: Options): string | undefined {
  const { id, groupId, parentId, mergedInto } = option;
  if (parentId && groupId !== 'topic') return `${id}: only topics can have a parent`;
  const unknown = [parentId, mergedInto].find((other) => other && !all.has(other));
  if (unknown) return `${id}: there is no ${groupId} "${unknown}"`;
  if (leadsInCircle(option, 'parentId', all)) return `${id} cannot lie beneath itself`;
  if (leadsInCircle(option, 'mergedInto', all)) return `${id} cannot be merged into itself`;
  if (mergedInto && option.active) return `${id} is merged, so it cannot be active`;
  return undefined;
}

function placeProblem(option: FilterOption, all: Options): string | undefined {
  const { id, general, active } = option;
  const parent = all.get(option.parentId ?? '');
  if (option.mergedInto) return undefined;
  if (!parent) return general ? `${id} is a General, so it needs a topic above it` : undefined;
  if (parent.parentId) return `${id} would lie three levels deep, beneath ${parent.id}`;
  if (parent.mergedInto) return `${id} would be left beneath ${parent.id}, which is merged`;
  if (active && !parent.active) return `${id} would be active beneath retired ${parent.id}`;
  if (general && id !== `${parent.id}-general`) return `${id} must be "${parent.id}-general"`;
  const itsGeneral = all.get(`${parent.id}-general`);
  if (itsGeneral?.general && itsGeneral.active === parent.active) return undefined;
  return `${id} needs a General beside it, with the id ${parent.id}-general`;
}

/** What keeps one group from being a tree of at most two levels in which every article has a place. */
function treeProblems(options: FilterOption[]): string[] {
  if (options.length > MOST_OPTIONS) return [`a group holds at most ${MOST_OPTIONS} options`];
  const all = new Map(options.map((option) => [option.id, option]));
  const broken = options.flatMap((option) => linkProblem(option, all) ?? []);
  return broken.length > 0 ? broken : options.flatMap((option) => placeProblem(option, all) ?? []);
}

/** Adds what the entries imply: a section for each field, and a General for each parent topic. */
export function completed(entries: Entries): Entries {
  return withFields(withOptions(entries, 'topic', withGenerals(entries.options.topic ?? [])));
}

/** Empty for a catalog that may be stored, whichever way the change came. */
export function catalogProblems(entries: Entries): string[] {
  return [
    ...journalProblems(entries.journal),
    ...Object.values(entries.options).flatMap(treeProblems),
  ];
}
