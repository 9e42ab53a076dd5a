import type { ArticleDetail, Evidence } from '../../types/api/articles';
import type { Catalog } from '../../types/api/catalog';
import type { Language } from '../../types/api/common';
import type { FeedFilter, GroupId } from '../../types/api/selection';
import { interestName, subjectName } from '../filters/describeSelection';
import { narrowedGroups } from '../filters/editInterests';
import { groupLabel, optionLabel, currentId } from '../filters/optionLabels';
import { translator } from '../i18n/translator';
import { acceptedIds } from '../matching/criteria';
import { optionTree, type OptionNode } from '../matching/optionTree';
import { createRule, type InterestVerdict, type Verdict } from '../matching/rule';
import { groupsOf, idsIn, TERM_GROUP } from '../matching/selection';
import { tagsInGroup } from '../matching/tags';
import { matchesQuery, toSearchText, type SearchText } from '../text/matchQuery';
import { parseTerm } from '../text/parseQuery';

interface ExplainedTag {
  label: string;
  /** What the tag rests on, with the headings or phrases of each basis. */
  grounds: { basis: Evidence['basis']; details: string[] }[];
}

export interface ExplainedGroup {
  group: GroupId;
  label: string;
  verdict: 'notNarrowed' | 'matched' | 'excluded';
  /** The reader's choices that the article matched. */
  choices: string[];
  tags: ExplainedTag[];
}

const lineage = (node: OptionNode | null | undefined): string[] =>
  node ? [node.id, ...lineage(node.parent)] : [];

function groundsOf(evidence: Evidence[]): ExplainedTag['grounds'] {
  return [...new Set(evidence.map(({ basis }) => basis))].map((basis) => ({
    basis,
    details: [...new Set(evidence.flatMap((e) => (e.basis === basis && e.detail) || []))],
  }));
}

interface Wording {
  catalog: Catalog;
  language: Language;
}

function explainTags(
  article: ArticleDetail,
  group: GroupId,
  { catalog, language }: Wording,
): ExplainedTag[] {
  const ids = tagsInGroup(article, group);
  return ids.flatMap((id) => {
    const evidence = article.evidence.filter(
      (e) => e.group === group && currentId(catalog, group, e.id) === id,
    );
    const node = optionTree(catalog, group).byId.get(id);
    const implied =
      node?.general || node?.children.some((child) => !child.general && ids.includes(child.id));
    if (implied && evidence.length === 0) return [];
    return { label: optionLabel(catalog, group, id, language), grounds: groundsOf(evidence) };
  });
}

const termNames = (terms: string[], { catalog, language }: Wording): string[] =>
  terms.map((id) => subjectName({ group: TERM_GROUP, id }, catalog, language));

/** For each group of one interest: whether it lets the article in, and what its tags rest on. */
function explainGroups(
  article: ArticleDetail,
  verdict: InterestVerdict,
  wording: Wording,
): ExplainedGroup[] {
  const { interest, excludedBy, terms } = verdict;
  const { catalog, language } = wording;
  const groups = [...(interest.terms.length > 0 ? [TERM_GROUP] : []), ...groupsOf(catalog)];
  return groups.map((group) => {
    const label = groupLabel(catalog, group, language);
    const outcome = excludedBy.includes(group) ? 'excluded' : 'matched';
    if (group === TERM_GROUP) {
      return { group, label, verdict: outcome, choices: termNames(terms, wording), tags: [] };
    }
    const tags = explainTags(article, group, wording);
    if (!acceptedIds(idsIn(interest, group), catalog, group)) {
      return { group, label, verdict: 'notNarrowed', choices: [], tags };
    }
    const { byId } = optionTree(catalog, group);
    const reached = tagsInGroup(article, group).flatMap((id) => lineage(byId.get(id)));
    const ticked = new Set(idsIn(interest, group).map((id) => currentId(catalog, group, id)));
    const choices = [...ticked]
      .filter((id) => reached.includes(id))
      .map((id) => optionLabel(catalog, group, id, language));
    return { group, label, verdict: outcome, choices, tags };
  });
}

function judge(article: ArticleDetail, filter: FeedFilter, catalog: Catalog): Verdict {
  let text: SearchText | undefined;
  return createRule(filter, catalog)(article, (term) => {
    const parsed = parseTerm(term);
    return 'query' in parsed && matchesQuery(parsed.query, (text ??= toSearchText(article)));
  });
}

export interface Explanation {
  gist: string;
  /** Names the interest that `groups` speak of, for a reader who has several. */
  heading: string | null;
  groups: ExplainedGroup[];
}

/** Why the saved choices let an article in or keep it out, and whether a temporary filter lists it. */
export function explainMatch(
  article: ArticleDetail,
  { saved, temporary }: { saved: FeedFilter; temporary?: FeedFilter | null },
  wording: Wording,
): Explanation {
  const { catalog, language } = wording;
  const t = translator(language, 'following');
  const { matches, interests, mutedBy } = judge(article, saved, catalog);
  const matched = interests.filter(({ excludedBy }) => excludedBy.length === 0);
  // Of those with the fewest objections, the one that asks the most.
  const [nearest] = [...interests].sort(
    (a, b) =>
      a.excludedBy.length - b.excludedBy.length ||
      narrowedGroups(b.interest).length - narrowedGroups(a.interest).length,
  ) as [InterestVerdict];
  const groups = explainGroups(article, nearest, wording);
  const several = interests.length > 1;

  function nameWithTerms({ interest, terms }: InterestVerdict): string {
    const [name, found] = [
      interestName(interest, catalog, language),
      termNames(terms, wording).join(', '),
    ];
    return name === found || !found ? name : t('why.byTerms', { name, terms: found });
  }

  function gist(): string {
    if (!matches && temporary && judge(article, temporary, catalog).matches)
      return t('why.temporary');
    if (mutedBy.length > 0) {
      const names = mutedBy.map(({ group, value }) =>
        subjectName({ group, id: value }, catalog, language),
      );
      return t('why.mutedBy', { names: names.join(', ') });
    }
    if (several && !matches) return t('why.noInterest');
    if (several) {
      return t('why.inInterests', {
        count: matched.length,
        names: matched.map(nameWithTerms).join('; '),
      });
    }
    const excluding = groups.filter(({ verdict }) => verdict === 'excluded');
    if (!matches)
      return t('why.keptOut', { groups: excluding.map(({ label }) => label).join(', ') });
    const choices = groups.flatMap((group) => group.choices).join(' · ');
    return choices ? t('why.inFeed', { choices }) : t('why.everything');
  }

  const name = interestName(nearest.interest, catalog, language);
  const heading = several ? t(matched.length > 0 ? 'why.interest' : 'why.nearest', { name }) : null;
  return { gist: gist(), heading, groups };
}
