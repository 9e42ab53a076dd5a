import type { Evidence } from '../../../src/types/api/articles';
import type { Catalog } from '../../../src/types/api/catalog';
import { chooseDesign } from './chooseDesign';
import { choosePhase, isPilot } from './choosePhase';
import { chooseTopics } from './chooseTopics';
import type { Classifier } from './classification';
import { journalHints } from './journalHints';
import { centrality, judgeRelevance } from './judgeRelevance';
import { seedModels, type Models } from './models/seedModels';
import { readRecord } from './readRecord';
import { seedRules } from './rules/seedRules';
import { withCuratorTopics } from './rules/withCuratorTopics';
import { sampleSize } from './sampleSize';
import { mostSpecific, standingTags } from './standingTags';

/** Tags records with the options that `catalog` offers. Make a new one when the catalog changes. */
export function createClassifier(catalog: Catalog, models: Models = seedModels()): Classifier {
  const rules = seedRules();
  const index = withCuratorTopics(rules, catalog);
  const hintsOf = journalHints(catalog, rules);
  return (input) => {
    const journal = hintsOf(input.journal);
    const reading = readRecord(input, index, journal.neurology);
    const design = chooseDesign(input, reading, models, rules);
    const topics = chooseTopics(reading, input.mesh, design, rules, models.topic);
    const phase = choosePhase(input, reading, design, rules);
    const relevance = judgeRelevance(reading, topics, design, models.relevance);

    const topicTags = standingTags(
      catalog,
      'topic',
      topics.length === 0 && (relevance || !reading.hasAbstract) ? journal.topics : topics,
    );
    const [designTag] = standingTags(catalog, 'design', design ? [design] : []);
    const [phaseTag] = standingTags(catalog, 'phase', phase ? [phase] : []);
    return {
      neurological: relevance !== undefined,
      topicIds: mostSpecific(
        catalog,
        topicTags.map(({ id }) => id),
      ),
      designId: designTag?.id ?? null,
      phaseId: phaseTag?.id ?? null,
      participants: sampleSize(input, design?.id),
      pilot: isPilot(reading),
      centrality: relevance ? centrality(reading) : 0,
      evidence: [...topicTags, designTag, phaseTag, relevance].filter(
        (item): item is Evidence => item !== undefined,
      ),
    };
  };
}
