// All that the text in a search field may mean, for the server and for Saved on the device.
import type { Catalog } from '../../types/api/catalog';
import type { QueryProblem, SearchScope } from '../../types/api/search';
import { catalogNames } from './catalogNames';
import { parseSearch } from './parseQuery';
import {
  identifiersIn,
  readCitation,
  SHORTEST_TITLE,
  type Citation,
  type Identifier,
} from './pasted';
import { anyOf, NOTHING, phrase, wantedLeaves, type Filed, type Query } from './query';
import { withFewRepeats } from './readWords';
import { toWords } from './words';

/** A search finds its identifiers and `whole`; failing those `loose`; failing that its citation. */
export interface Search {
  identifiers: Identifier[];
  whole: Query;
  /** With the last word taken as still being typed. */
  loose: Query;
  citation: Citation | null;
  /** The whole text as a title, where it is long enough to be one. Part of `whole`. */
  title: Query;
  problem: QueryProblem | null;
  /** What the text names, whose articles it therefore finds as well. */
  named: Filed[];
  /** What its words are synonyms of. These are only offered. */
  related: Filed[];
}

const filedIn = (query: Query): Filed[] => [
  ...new Set(wantedLeaves(query).filter((leaf) => leaf.kind === 'filed')),
];

export function readSearch(text: string, scope: SearchScope, catalog: Catalog | null): Search {
  const { byName, bySynonym } = catalog ? catalogNames(catalog) : {};
  const { query, problem } = parseSearch(text, { scope, findFiled: byName });
  const words = toWords(text);
  const inTitles = scope === 'all' || scope === 'title';
  // A title may hold NOT, brackets or quotes without meaning them as syntax.
  const title =
    inTitles && words.length >= SHORTEST_TITLE ? phrase(['title'], withFewRepeats(words)) : NOTHING;
  const named = filedIn(query);
  return {
    identifiers: identifiersIn(text),
    whole: anyOf([query, title]),
    loose: parseSearch(text, { scope, findFiled: byName, loose: true }).query,
    citation: inTitles ? readCitation(text) : null,
    title,
    problem,
    named,
    related: filedIn(parseSearch(text, { scope, findFiled: bySynonym }).query).filter(
      (filed) => !named.includes(filed),
    ),
  };
}
