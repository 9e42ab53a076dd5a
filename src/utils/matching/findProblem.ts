import type { Catalog } from '../../types/api/catalog';
import type { Edit, Problem } from '../../types/api/preferences';
import { MOST_INTERESTS, MOST_TERMS, type FeedFilter } from '../../types/api/selection';
import { parseTerm, PROBLEM_MESSAGES } from '../text/parseQuery';
import { idsIn, TERM_GROUP, toMutes, unknownIds, withIds, type Lists } from './selection';

const MOST_IDS_NAMED = 20;
const LONGEST_QUOTE = 60;

function findExcess({ interests, muted }: FeedFilter): Problem | null {
  if (interests.length > MOST_INTERESTS) {
    const message = `Too many interests: ${interests.length}, where at most ${MOST_INTERESTS} can be kept`;
    return { code: 'tooManyInterests', message, values: [] };
  }
  const terms = [...interests, muted].reduce((sum, lists) => sum + lists.terms.length, 0);
  if (terms <= MOST_TERMS) return null;
  const message = `Too many terms: ${terms}, where at most ${MOST_TERMS} can be followed or muted`;
  return { code: 'tooManyTerms', message, values: [] };
}

function findRepeatedId({ interests }: FeedFilter): Problem | null {
  const id = interests.map((interest) => interest.id).find((one, at, all) => all.indexOf(one) < at);
  return id
    ? { code: 'invalid', message: `Two interests have the id "${id}"`, values: [id] }
    : null;
}

function findUnreadableTerm(parts: Lists[]): Problem | null {
  for (const term of parts.flatMap((lists) => idsIn(lists, TERM_GROUP))) {
    const parsed = parseTerm(term);
    if (!('problem' in parsed)) continue;
    const quoted = term.length > LONGEST_QUOTE ? `${term.slice(0, LONGEST_QUOTE)}…` : term;
    const message = `The term "${quoted}" cannot be read: ${PROBLEM_MESSAGES[parsed.problem]}`;
    return { code: 'unreadableTerm', message, values: [term] };
  }
  return null;
}

function findUnknownIds(parts: Lists[], catalog: Catalog): Problem | null {
  const values = [...new Set(parts.flatMap((lists) => unknownIds(lists, catalog)))];
  if (values.length === 0) return null;
  const more = values.length > MOST_IDS_NAMED ? ` and ${values.length - MOST_IDS_NAMED} more` : '';
  const message = `Unknown ids: ${values.slice(0, MOST_IDS_NAMED).join(', ')}${more}`;
  return { code: 'unknownIds', message, values };
}

/** Why a filter can be neither saved nor asked for, or null. The device and the server both ask. */
export function findProblem(filter: FeedFilter, catalog: Catalog): Problem | null {
  const parts = [...filter.interests, filter.muted];
  return (
    findExcess(filter) ??
    findRepeatedId(filter) ??
    findUnreadableTerm(parts) ??
    findUnknownIds(parts, catalog)
  );
}

/** Why an edit that leads to `after` is refused, or null. Only what it adds can be at fault. */
export function findEditProblem(edit: Edit, after: FeedFilter, catalog: Catalog): Problem | null {
  const added: Lists[] = [];
  if (edit.kind === 'interest') added.push(edit.interest);
  if (edit.kind === 'mute' && edit.muted) added.push(withIds(toMutes(), edit.group, [edit.value]));
  if (added.length === 0) return null;
  return findExcess(after) ?? findUnreadableTerm(added) ?? findUnknownIds(added, catalog);
}
