import type { Filters } from '../src/types/api/catalog';

const inAll = (en, nl = en, es = en) => ({ en, nl, es });

const option = (groupId, id, label, { short = label, synonyms = {}, ...rest } = {}) => ({
  ...{ id, groupId, parentId: null, order: 0, general: false, active: true, mergedInto: null },
  labels: inAll(...[label].flat()),
  shortLabels: inAll(...[short].flat()),
  synonyms: { nl: [], en: [], es: [], ...synonyms },
  explanations: null,
  ...rest,
});

const under = (parentId, id, label, rest = {}) => option('topic', id, label, { parentId, ...rest });
const general = (parentId) => under(parentId, `${parentId}-general`, 'General', { general: true });
const section = (id, parentId, label) => ({ id, parentId, labels: inAll(label), order: 0 });

const journal = (id, title, sectionId, rest = {}) => ({
  ...{ id, title, abbreviation: title, shortNames: [], nlmId: id, formerNlmIds: [], sectionId },
  ...{ issn: '0000-0000', issns: [], category: sectionId.split(':')[1], field: 'field', tier: 2 },
  ...{ top: false, scope: 'all', reason: '', active: true, articlesPerWeek: 4, ...rest },
});

/** A small catalog. `changes` alters entries by id: `{ tia: { active: false } }`. */
export function testCatalog(changes = {}): Filters {
  const changed = (entry) => ({ ...entry, ...changes[entry.id] });
  const groups = {
    topic: 'Topics & subspecialties',
    design: 'Study designs',
    phase: 'Research phases',
    journal: 'Journals',
  };
  return {
    groups: Object.entries(groups).map(([kind, label], order) => ({
      ...{ id: kind, kind, order, labelNl: label, labelEn: label, labelEs: label },
    })),
    options: [
      option('topic', 'stroke', ['Stroke', 'Beroerte', 'Ictus']),
      under('stroke', 'tia', 'TIA'),
      under('stroke', 'ich', 'Haemorrhage', { synonyms: { nl: ['hersenbloeding'] } }),
      general('stroke'),
      option('topic', 'epilepsy', ['Epilepsy', 'Epilepsie', 'Epilepsia']),
      under('epilepsy', 'sudep', 'SUDEP'),
      general('epilepsy'),
      option('topic', 'headache', 'Headache'),
      option('design', 'rct', 'Randomised controlled trial', {
        short: 'RCT',
        explanations: inAll('People were assigned by chance.'),
      }),
      ...['Guideline', 'Cohort', 'Protocol', 'Editorial'].map((label) =>
        option('design', label.toLowerCase(), label),
      ),
      option('phase', 'phase-2', 'Phase II'),
      option('phase', 'phase-3', 'Phase III'),
    ].map(changed),
    journalSections: [
      section('category:neurology', null, 'Neurology'),
      section('field:neurology:general', 'category:neurology', 'General neurology'),
      section('field:neurology:epilepsy', 'category:neurology', 'Epileptology'),
      section('category:general', null, 'General medical'),
      section('field:general:medicine', 'category:general', 'General medicine'),
    ],
    journals: [
      journal('brain', 'Brain', 'field:neurology:general', { issns: ['0006-8950'] }),
      journal(
        'jnnp',
        'Journal of Neurology, Neurosurgery and Psychiatry',
        'field:neurology:general',
        {
          shortNames: ['JNNP'],
        },
      ),
      journal('seizure', 'Seizure', 'field:neurology:epilepsy'),
      journal('lancet', 'The Lancet', 'field:general:medicine', {
        scope: 'neurology-only',
        tier: 1,
      }),
      journal('bmj', 'BMJ', 'field:general:medicine'),
    ].map(changed),
    startingPoints: [
      {
        id: 'practice-changing',
        labels: inAll('Practice-changing only'),
        selection: { topicIds: [], designIds: ['rct', 'guideline'], phaseIds: [], journalIds: [] },
      },
    ],
  };
}
