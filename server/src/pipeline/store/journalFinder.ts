import type { Journal } from '../../../../src/types/api/catalog';
import type { SourceRecord } from '../../sources/sourceRecord';

/**
 * Finds a record's journal by its present or a former NLM id. The ISSN serves a record without an
 * id, and keeps a journal's articles coming when NLM moves it to a record that is not listed yet.
 */
export function journalFinder(
  journals: Iterable<Journal>,
): (named: SourceRecord['journal']) => Journal | undefined {
  const byNlmId = new Map<string | null, Journal>();
  const byIssn = new Map<string, Journal>();
  for (const journal of journals) {
    for (const nlmId of [journal.nlmId, ...journal.formerNlmIds]) byNlmId.set(nlmId, journal);
    for (const issn of journal.issns) byIssn.set(issn, journal);
  }
  return ({ nlmId, issns }) =>
    byNlmId.get(nlmId) ?? issns.map((issn) => byIssn.get(issn)).find(Boolean);
}
