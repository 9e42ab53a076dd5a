import { describe, expect, it } from 'vitest';
import { inventedRecord } from '../support/inventedRecords';
import { pipelineRig } from '../support/pipelineRig';
import { STAND_IN_LEAD, summarizerStandIn } from '../support/summarizerStandIn';
import { testServer } from '../support/testServer';

const RESULT = 'Seizures fell in 61% of patients (HR 0.72).';
const misreport = (text) => text.replace('HR 0.72', 'HR 0.62');

/** One night's run with this summarizer, and the article as a reader then gets it. */
async function afterNight(summarizer) {
  const rig = await pipelineRig([], { DIGEST_TRANSLATE: 'on' });
  await rig.night('2026-03-09', { summarizer });
  rig.sources.records.push(inventedRecord({ created: '2026-03-10' }));
  await rig.night('2026-03-10', { summarizer });
  const reader = await (await testServer({}, rig.context)).signUp();
  const [{ id }] = await rig.articles();
  return (await reader.get(`/articles/${id}`)).body;
}

const attempts = ({ calls }, lang) =>
  calls.filter((call) => call.lang === lang).map((call) => call.attempt);

it("gives a night's article all three languages in that run", async () => {
  const { summaryStatus, summaries } = await afterNight(summarizerStandIn());
  expect(summaryStatus).toBe('ready');
  expect(summaries.en).toMatchObject({ results: RESULT, machineTranslated: false });
  expect(summaries.nl.machineTranslated).toBe(true);
  expect(summaries.es.results).toBe(
    `${STAND_IN_LEAD.es} Seizures fell in 61% of patients (HR 0,72).`,
  );
});

describe('Acceptance check 4, on the server', () => {
  it.each(['en', 'nl', 'es'])('retries a changed number in %s once, then blocks', async (lang) => {
    const summarizer = summarizerStandIn({
      alter: (text, call) => (call.lang === lang ? misreport(text) : text),
    });
    const article = await afterNight(summarizer);
    expect(attempts(summarizer, lang)).toEqual([1, 2]);
    expect(article.summaryStatus).toBe('blocked');
    expect(article.summaries).toEqual({});
    expect(article.abstract).toContain(RESULT);
  });

  it('publishes a retry that is right', async () => {
    const article = await afterNight(
      summarizerStandIn({ alter: (text, { attempt }) => (attempt === 1 ? misreport(text) : text) }),
    );
    expect(article.summaries.en.results).toBe(RESULT);
    expect(article.summaries.nl.results).toContain('HR 0,72');
  });
});

describe('Acceptance check 5, on the server', () => {
  it('serves English when Dutch is missing', async () => {
    const article = await afterNight(summarizerStandIn({ missing: ['nl'] }));
    expect(article.summaryStatus).toBe('ready');
    expect(Object.keys(article.summaries).sort()).toEqual(['en', 'es']);
  });
});
