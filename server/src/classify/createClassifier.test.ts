import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { CATALOG, classifying } from '../../test/support/classifying';

const TITLE = 'Thrombectomy for stroke: a randomised phase 3 trial';

const changed = (changes) =>
  classifying({
    ...CATALOG,
    options: CATALOG.options.map((option) => ({ ...option, ...changes[option.id] })),
  });

function withTopic(id, parentId, label, synonyms = []) {
  const option = {
    ...CATALOG.options[0],
    id,
    parentId,
    labels: { nl: '', en: label, es: '' },
    synonyms: { nl: [], en: synonyms, es: [] },
  };
  return classifying({ ...CATALOG, options: [...CATALOG.options, option] });
}

describe("under the curator's catalog", () => {
  it('gives the topic for a retired subspecialty', () => {
    expect(changed({ 'acute-reperfusion': { active: false } })(TITLE).topicIds).toEqual(['stroke']);
  });

  it('gives no retired topic, design or phase, and still finds the record neurological', () => {
    const retired = { active: false };
    expect(changed({ stroke: retired, rct: retired, 'phase-3': retired })(TITLE)).toMatchObject({
      neurological: true,
      topicIds: [],
      designId: null,
      phaseId: null,
    });
  });

  it('follows merges', () => {
    const into = (mergedInto) => ({ active: false, mergedInto });
    const classify = changed({
      'acute-reperfusion': into('tia'),
      tia: into('stroke-prevention'),
      rct: into('cohort'),
    });
    expect(classify(TITLE)).toMatchObject({ topicIds: ['stroke-prevention'], designId: 'cohort' });
  });

  it('keeps the old topic beside a subspecialty that has moved', () => {
    const { shown } = changed({ 'acute-reperfusion': { parentId: 'neurocritical' } })(TITLE);
    expect(shown).toEqual(expect.arrayContaining(['stroke', 'neurocritical', 'acute-reperfusion']));
  });

  it('tags an added subspecialty by its label or a synonym', () => {
    const classify = withTopic('triage', 'stroke', 'Prehospital triage', ['video triage', '(']);
    expect(classify('Prehospital triage for stroke').topicIds).toEqual(['triage']);
    expect(classify('Paramedics', 'Video triage is new. We tested video triage.').topicIds).toEqual(
      ['triage'],
    );
    expect(classify('Paramedics', 'We tested radios. Video triage came later.').topicIds).toEqual(
      [],
    );
  });

  it('tags an added topic on a record that NLM has indexed', () => {
    const classify = withTopic('driving', null, 'Driving');
    expect(classify('Driving at night', '', { mesh: ['Stroke*'] }).topicIds).toEqual([
      'stroke',
      'driving',
    ]);
  });
});

describe('for any text', () => {
  const classify = classifying();
  const word = fc.oneof(
    fc.constantFrom(
      ...CATALOG.options.map(({ labels }) => labels.en),
      'randomised',
      'trial.',
      'mice',
      '(MS)',
      'MS',
      'without',
      'phase',
      '3',
      ':',
    ),
    fc.string({ unit: 'binary', maxLength: 6 }),
  );
  const text = fc.array(word, { maxLength: 25 }).map((words) => words.join(' '));
  const offered = new Set(
    CATALOG.options.filter(({ general }) => !general).map(({ groupId, id }) => `${groupId} ${id}`),
  );

  it('gives known, most specific tags, each with evidence that the record holds', () => {
    fc.assert(
      fc.property(text, text, (title, abstract) => {
        const { topicIds, designId, phaseId, evidence } = classify(title, abstract);
        const tags = [
          ...topicIds.map((id) => `topic ${id}`),
          designId && `design ${designId}`,
          phaseId && `phase ${phaseId}`,
        ].filter(Boolean);
        expect(tags.filter((tag) => !offered.has(tag))).toEqual([]);
        expect(evidence.map(({ group, id }) => `${group} ${id}`)).toEqual(
          expect.arrayContaining(tags),
        );
        expect(
          CATALOG.options.filter(
            ({ id, parentId }) => topicIds.includes(id) && topicIds.includes(parentId),
          ),
        ).toEqual([]);
        for (const { detail } of evidence) expect(`${title} ${abstract}`).toContain(detail);
      }),
    );
  });

  it('answers the same whatever it classified before', () => {
    fc.assert(
      fc.property(text, text, (one, other) => {
        const first = classify(one, other);
        classify(other, one);
        expect(classify(one, other)).toEqual(first);
      }),
    );
  });

  it('gets through a very long and repetitive abstract', () => {
    const abstract = 'we excluded without stroke (TIA) patients were randomized '.repeat(5000);
    expect(classify('Stroke', abstract).shown).toContain('stroke');
  });
});
