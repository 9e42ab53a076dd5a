import type { Evidence } from '../../../src/types/api/articles';
import type { Catalog } from '../../../src/types/api/catalog';
import { optionTree, type OptionNode } from '../../../src/utils/matching/optionTree';
import { journalFinder } from '../catalog/journals/journalIndex';
import { withBroadTopics } from './broadTopics';
import { chooseDesign, inJournal } from './chooseDesign';
import { choosePhase, isPilot } from './choosePhase';
import { chooseTopics } from './chooseTopics';
import type { Badge, Classifier } from './classification';
import { centrality, judgeRelevance } from './judgeRelevance';
import { seedModels, type Models } from './models/seedModels';
import { seedRules, withCuratorTopics } from './rules/compileRules';
import { sampleSize } from './sampleSize';
import { scanRecord } from './scanRecord';

type Group = 'topic' | 'design' | 'phase';

function offered(node: OptionNode | undefined): OptionNode | undefined {
  if (node?.parent && !node.parent.active) return undefined;
  if (node?.active && !node.general) return node;
  return node?.parent ?? undefined;
}

/**
 * Tags under today's catalog, the first for each id. A merged option counts as its survivor and a
 * retired subspecialty as its topic; other retired or unknown options are dropped.
 */
function inCatalog(catalog: Catalog, group: Group, tags: Badge[]): Evidence[] {
  const { byId } = optionTree(catalog, group);
  const evidence = new Map<string, Evidence>();
  for (const { id, basis, detail } of tags) {
    const node = offered(byId.get(id));
    if (node && !evidence.has(node.id))
      evidence.set(node.id, { group, id: node.id, basis, detail });
  }
  return [...evidence.values()];
}

/** The ids without the topics that one of their subspecialties implies. */
function mostSpecific(catalog: Catalog, ids: string[]): string[] {
  const { byId } = optionTree(catalog, 'topic');
  const implied = new Set(ids.map((id) => byId.get(id)?.parent?.id));
  return ids.filter((id) => !implied.has(id));
}

/** Tags records with the options that `catalog` offers. Make a new one when the catalog changes. */
export function createClassifier(catalog: Catalog, models: Models = seedModels()): Classifier {
  const rules = seedRules();
  const index = withCuratorTopics(rules, catalog);
  const journalOf = journalFinder(catalog.journals);

  return (input) => {
    const journal = journalOf(input.journal);
    const scan = scanRecord(input, index, journal?.category === 'neurology');
    const design = inJournal(chooseDesign(input, scan, models, rules), journal, rules);
    const diseases = chooseTopics(scan, input.mesh, design, rules, models.topic);
    const phase = choosePhase(input, scan, design, rules);
    const relevance = judgeRelevance(scan, diseases, design, models.relevance);
    const inFeed = relevance !== undefined || journal?.scope === 'all';
    const topicTags = inCatalog(
      catalog,
      'topic',
      inFeed ? withBroadTopics(scan, diseases, design, journal, rules) : [],
    );
    const [designTag] = inCatalog(catalog, 'design', design ? [design] : []);
    const [phaseTag] = inCatalog(catalog, 'phase', phase ? [phase] : []);
    return {
      neurological: relevance !== undefined,
      topicIds: mostSpecific(
        catalog,
        topicTags.map(({ id }) => id),
      ),
      designId: designTag?.id ?? null,
      phaseId: phaseTag?.id ?? null,
      participants: sampleSize(scan, design?.id),
      pilot: isPilot(scan),
      centrality: relevance ? centrality(scan) : 0,
      evidence: [...topicTags, designTag, phaseTag, relevance].filter(
        (item): item is Evidence => item !== undefined,
      ),
    };
  };
}
