import { expandTopics } from '../../../src/utils/matching/tags';
import { seedCatalog } from '../../src/catalog/seed/parseSeed';
import { createClassifier } from '../../src/classify/createClassifier';

export const CATALOG = seedCatalog();

/**
 * An invented record. "LABEL: " starts a section of the abstract, and a heading that ends in *
 * is a major one.
 */
function classifierInput(title, abstract = '', { types = [], mesh = [], nlmId = null } = {}) {
  const sections = abstract.split(/\s+(?=[A-Z]{6,}: )/).filter(Boolean);
  return {
    title,
    abstract: sections.map((section) => {
      const [, label = null, text] = /^(?:([A-Z]{6,}): )?(.*)$/s.exec(section);
      return { label, category: null, text };
    }),
    keywords: [],
    publicationTypes: types.map((name) => ({ ui: null, name })),
    mesh: mesh.map((name) => ({
      ui: null,
      name: name.replace('*', ''),
      major: name.endsWith('*'),
      qualifiers: [],
    })),
    journal: { nlmId, issns: [], title: '' },
  };
}

/** Classifies invented records; `shown` holds the topics with their parents. */
export function classifying(catalog = CATALOG) {
  const classify = createClassifier(catalog);
  return (...record) => {
    const tags = classify(classifierInput(...record));
    return { ...tags, shown: expandTopics(tags.topicIds, catalog) };
  };
}
