import type { Catalog } from '../../../src/types/api/catalog';
import type { Problem } from '../../../src/types/api/preferences';
import type { FeedFilter, Selection } from '../../../src/types/api/selection';
import { findProblem } from '../../../src/utils/matching/findProblem';
import { toFilter, toInterest, toMutes, toSelection } from '../../../src/utils/matching/selection';
import { Refusal } from '../runtime/errors';

export function refuse(problem: Problem | null): void {
  if (problem?.code === 'unknownIds')
    throw new Refusal('unknownIds', problem.message, problem.values);
  if (problem) throw new Refusal('invalid', problem.message);
}

/** The filter that a caller sent, tidied. What is wrong with it is refused by name. */
export function checkedFilter(sent: FeedFilter, catalog: Catalog): FeedFilter {
  const filter = { interests: sent.interests.map(toInterest), muted: toMutes(sent.muted) };
  refuse(findProblem(filter, catalog));
  return filter;
}

export function checkedSelection(sent: Partial<Selection>, catalog: Catalog): Selection {
  const selection = toSelection(sent);
  refuse(findProblem(toFilter(selection), catalog));
  return selection;
}
