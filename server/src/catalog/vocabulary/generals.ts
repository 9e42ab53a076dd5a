import type { FilterOption } from '../../../../src/types/api/catalog';

function newGeneral(topic: FilterOption): FilterOption {
  return {
    ...topic,
    id: `${topic.id}-general`,
    parentId: topic.id,
    labels: { nl: 'Algemeen', en: 'General', es: 'General' },
    synonyms: { nl: [], en: [], es: [] },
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
export function withGenerals(topics: FilterOption[]): FilterOption[] {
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
