import type { NewOption, OptionPatch } from '../../../src/types/api/admin/vocabulary';
import type { FilterOption } from '../../../src/types/api/catalog';
import { inEachLanguage, labelsSchema } from '../../../src/types/api/common';
import type { GroupId } from '../../../src/types/api/selection';
import { Refusal } from '../runtime/errors';
import { inTreeOrder } from './buildCatalog';
import { withOptions, type Entries } from './entries';

export function optionsOf({ options }: Entries, group: GroupId): FilterOption[] {
  if (Object.hasOwn(options, group)) return options[group]!;
  throw new Refusal('invalid', `The group must be one of ${Object.keys(options).join(', ')}`);
}

function requireOption(entries: Entries, group: GroupId, id: string): FilterOption {
  const option = optionsOf(entries, group).find((candidate) => candidate.id === id);
  if (!option) throw new Refusal('notFound', `There is no ${group} "${id}"`);
  return option;
}

function refuse(message: string): never {
  throw new Refusal('invalid', message);
}

function reworded(option: FilterOption, patch: OptionPatch): FilterOption {
  const labels = { ...option.labels, ...patch.labels };
  // A short label that was only a copy of the label must not keep the old name alive.
  const copied = Object.entries(labels).filter(([language]) => {
    const key = language as keyof typeof labels;
    return option.shortLabels[key] === option.labels[key];
  });
  const explanations = labelsSchema.safeParse({
    ...option.explanations,
    ...patch.explanations,
  }).data;
  if (patch.explanations && !explanations) refuse('An explanation needs all three languages');
  return {
    ...option,
    labels,
    shortLabels: { ...option.shortLabels, ...Object.fromEntries(copied), ...patch.shortLabels },
    synonyms: { ...option.synonyms, ...patch.synonyms },
    explanations: explanations ?? null,
  };
}

function checkRestructuring(entries: Entries, option: FilterOption, patch: OptionPatch): void {
  const { id, groupId } = option;
  const { active, mergedInto, parentId, position } = patch;
  if (option.general && [active, mergedInto, parentId, position].some((v) => v !== undefined)) {
    refuse(`${id} holds the articles that fit no other subspecialty, so it stays with its topic`);
  }
  if (mergedInto && !requireOption(entries, groupId, mergedInto).active) {
    refuse(`${mergedInto} is retired or merged, so nothing can be merged into it`);
  }
  const children = optionsOf(entries, groupId).filter(
    (o) => o.parentId === id && !o.general && !o.mergedInto,
  );
  const orphans = mergedInto || parentId ? children : children.filter((child) => child.active);
  if ((mergedInto || parentId || active === false) && orphans.length > 0) {
    const remedy = mergedInto || parentId ? 'move or merge' : 'move, merge or retire';
    refuse(`${id} still has subspecialties; ${remedy} ${orphans.map((o) => o.id).join(', ')}`);
  }
}

/** Renumbers the siblings only when the option has to stand between them. */
function placed(others: FilterOption[], option: FilterOption, position?: number): FilterOption[] {
  const isSibling = (other: FilterOption): boolean =>
    other.parentId === option.parentId && !other.general && !other.mergedInto;
  if (position === undefined) {
    const last = Math.max(0, ...others.filter(isSibling).map(({ order }) => order));
    return [...others, { ...option, order: last + 1 }];
  }
  const siblings = inTreeOrder([...others, option])
    .filter((other) => isSibling(other) && other.id !== option.id)
    .toSpliced(position - 1, 0, option);
  return [
    ...others.filter((o) => !isSibling(o)),
    ...siblings.map((o, at) => ({ ...o, order: at + 1 })),
  ];
}

export function editOption(
  entries: Entries,
  group: GroupId,
  id: string,
  patch: OptionPatch,
): Entries {
  const option = requireOption(entries, group, id);
  checkRestructuring(entries, option, patch);
  const { parentId = option.parentId, position } = patch;
  const mergedInto = patch.mergedInto ?? (patch.active ? null : option.mergedInto);
  const active = patch.active ?? (option.active && !mergedInto);
  const edited = { ...reworded(option, patch), parentId, active, mergedInto };
  const others = optionsOf(entries, group).filter((other) => other !== option);
  const stays = parentId === option.parentId && position === undefined;
  return withOptions(
    entries,
    group,
    stays ? [...others, edited] : placed(others, edited, position),
  );
}

export function newOption(groupId: GroupId, values: NewOption): FilterOption {
  const { id, labels, parentId = null } = values;
  const blank: FilterOption = {
    id,
    groupId,
    parentId,
    labels,
    shortLabels: labels,
    synonyms: inEachLanguage(() => []),
    explanations: null,
    order: 0,
    general: false,
    active: true,
    mergedInto: null,
  };
  return reworded(blank, values);
}

export function addOption(entries: Entries, group: GroupId, values: NewOption): Entries {
  const { id, position } = values;
  if (optionsOf(entries, group).some((option) => option.id === id)) {
    throw new Refusal('conflict', `There already is a ${group} "${id}"`);
  }
  if (id.endsWith('-general')) refuse("A General is made with its topic's first subspecialty");
  return withOptions(
    entries,
    group,
    placed(optionsOf(entries, group), newOption(group, values), position),
  );
}
