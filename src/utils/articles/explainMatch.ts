import type { ArticleDetail, Evidence } from '../../types/api/articles';
import type { Catalog } from '../../types/api/catalog';
import type { Language } from '../../types/api/common';
import { GROUP_KINDS, type GroupKind, type Selection } from '../../types/api/selection';
import { groupLabel, optionLabel, standingId } from '../filters/optionLabels';
import { toCriteria } from '../matching/criteria';
import { excludingGroups } from '../matching/matches';
import { optionTree, type OptionNode } from '../matching/optionTree';
import { SELECTION_FIELDS } from '../matching/selection';
import { tagsInGroup } from '../matching/tags';

interface ExplainedTag {
  label: string;
  /** What the tag rests on, with the headings or phrases of each basis. */
  grounds: { basis: Evidence['basis']; details: string[] }[];
}

export interface ExplainedGroup {
  kind: GroupKind;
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

/** For each group: whether it lets the article into the feed, and what its tags rest on. */
export function explainMatch(
  article: ArticleDetail,
  selection: Selection,
  catalog: Catalog,
  language: Language,
): ExplainedGroup[] {
  const criteria = toCriteria(selection, catalog);
  const excluding = excludingGroups(article, criteria);
  return GROUP_KINDS.map((kind) => {
    const { byId } = optionTree(catalog, kind);
    const label = (id: string): string => optionLabel(catalog, kind, id, language);
    const ids = tagsInGroup(article, kind);
    const reached = new Set(ids.flatMap((id) => lineage(byId.get(id))));
    const ticked = selection[SELECTION_FIELDS[kind]].map((id) => standingId(catalog, kind, id));
    const narrowed = criteria[kind] !== null;
    const tags = ids.flatMap((id) => {
      const evidence = article.evidence.filter(
        (e) => e.group === kind && standingId(catalog, kind, e.id) === id,
      );
      const node = byId.get(id);
      const implied =
        node?.general || node?.children.some((child) => !child.general && ids.includes(child.id));
      if (implied && evidence.length === 0) return [];
      return { label: label(id), grounds: groundsOf(evidence) };
    });
    return {
      kind,
      label: groupLabel(catalog, kind, language),
      verdict: excluding.includes(kind) ? 'excluded' : narrowed ? 'matched' : 'notNarrowed',
      choices: narrowed ? [...new Set(ticked)].filter((id) => reached.has(id)).map(label) : [],
      tags,
    };
  });
}
