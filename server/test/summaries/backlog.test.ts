import { describe, expect, it, onTestFinished } from 'vitest';
import {
  hasOutdatedSummaries,
  remakeSummaries,
  summarizePending,
} from '../../src/summarize/summarizePending';
import { queueTranslations } from '../../src/summarize/translationQueue';
import { translateBacklog } from '../../src/summarize/translateBacklog';
import { addArticles } from '../support/addArticles';
import { rowsOf } from '../support/pipelineRig';
import { runCli } from '../support/runCli';
import { summarizerStandIn } from '../support/summarizerStandIn';
import { temporaryFolder, testContext } from '../support/testContext';

const update = ({ store }, changes) =>
  store.write((tx) =>
    tx
      .updateTable('articles')
      .set((eb) => ({ ...changes, revision: eb('revision', '+', 1) }))
      .execute(),
  );

async function reviseAbstracts(context, text) {
  const abstract = JSON.stringify([{ label: 'RESULTS', category: null, text }]);
  await context.store.write((tx) => tx.updateTable('articleTexts').set({ abstract }).execute());
  await update(context, { summaryStatus: 'pending' });
}

/** Pending articles, each titled with the day of March on which it arrived. */
async function pending(days, settings = {}) {
  const context = await testContext({
    DIGEST_TRANSLATE: 'on',
    DIGEST_MODEL_DIR: temporaryFolder(),
    ...settings,
  });
  const abstract = [{ label: 'RESULTS', text: 'Of 80 adults, 12 fell.' }];
  await addArticles(
    context,
    days.map((day) => ({
      title: `Day ${day}`,
      abstract,
      indexedAt: `2026-03-0${day}T02:00:00.000Z`,
    })),
  );
  await update(context, { summaryStatus: 'pending' });
  return context;
}

async function queued(days, settings?) {
  const context = await pending(days, settings);
  await summarizePending(context);
  return context;
}

/** A stand-in that lets something happen while it works on its first call. */
function interrupted(event) {
  const inner = summarizerStandIn();
  return {
    async summarize(...call) {
      const summary = await inner.summarize(...call);
      if (inner.calls.length === 1) await event();
      return summary;
    },
  };
}

const results = async (context) =>
  (await rowsOf(context, 'summaries', 'articleId', 'lang')).map(({ lang, results }) => [
    lang,
    results,
  ]);
const titles = ({ calls }) => [...new Set(calls.map(({ title }) => title))];

describe('English summaries', () => {
  it('are made once, and raise the revision', async () => {
    const context = await pending([1, 2]);
    expect(await summarizePending(context)).toEqual({ ready: 2, failed: 0, blocked: 0, errors: 0 });
    expect((await summarizePending(context)).ready).toBe(0);
    expect((await rowsOf(context, 'articles', 'id')).map(({ revision }) => revision)).toEqual([
      3, 3,
    ]);
  });

  it('replace every language when the abstract changes, and go when it does', async () => {
    const context = await queued([1]);
    await translateBacklog(context, { summarizer: summarizerStandIn() });
    await reviseAbstracts(context, 'Of 80 adults, 21 fell.');
    await summarizePending(context);
    expect(await results(context)).toEqual([['en', 'Of 80 adults, 21 fell.']]);
    expect(await rowsOf(context, 'translationQueue')).toHaveLength(2);

    await reviseAbstracts(context, ' ');
    expect(await summarizePending(context)).toMatchObject({ failed: 1, errors: 0 });
    expect([await results(context), await rowsOf(context, 'translationQueue')]).toEqual([[], []]);
  });

  it('follow a text that changes while it is summarized', async () => {
    const context = await pending([1]);
    await summarizePending(context, {
      summarizer: interrupted(() => reviseAbstracts(context, 'Now 21 fell.')),
    });
    expect(await results(context)).toEqual([['en', 'Now 21 fell.']]);
  });

  it('are not made of a text far longer than any abstract', async () => {
    const context = await pending([1]);
    await reviseAbstracts(context, 'It fell. '.repeat(2500));
    expect(await summarizePending(context)).toMatchObject({ ready: 0, failed: 1 });
  });

  it('go on after an error in one article', async () => {
    const summarizer = interrupted(() => Promise.reject(new Error('odd')));
    expect(await summarizePending(await pending([1, 2]), { summarizer })).toMatchObject({
      ready: 1,
      failed: 1,
      errors: 1,
    });
  });
});

describe("an earlier release's summaries", () => {
  async function outdated(days) {
    const context = await queued(days);
    await translateBacklog(context, { summarizer: summarizerStandIn() });
    await context.store.write((tx) =>
      tx.updateTable('summaries').set({ version: 1, results: 'Old.' }).execute(),
    );
    return context;
  }

  it('are made again once, newest first, and no article becomes new', async () => {
    const context = await outdated([2, 3, 1]);
    const history = await rowsOf(context, 'articleVersions', 'seq');
    const summarizer = summarizerStandIn();
    expect(await remakeSummaries(context, { summarizer })).toBe(3);
    expect(titles(summarizer)).toEqual(['Day 3', 'Day 2', 'Day 1']);
    expect(await hasOutdatedSummaries(context.store.db)).toBe(false);
    expect(await rowsOf(context, 'articleVersions', 'seq')).toEqual(history);
  });

  it('each stay until their successor is there', async () => {
    const context = await outdated([1]);
    const seen = [];
    const look = async () => seen.push((await results(context)).map(([, text]) => text === 'Old.'));
    await remakeSummaries(context, { summarizer: interrupted(look) });
    await look();
    await translateBacklog(context, { summarizer: summarizerStandIn() });
    await look();
    expect(seen).toEqual([
      [true, true, true],
      [false, true, true],
      [false, false, false],
    ]);
  });

  it('stay when no successor can be made', async () => {
    const context = await outdated([1]);
    await remakeSummaries(context, { summarizer: summarizerStandIn({ missing: ['en'] }) });
    expect((await results(context))[0]).toEqual(['en', 'Old.']);
    expect((await rowsOf(context, 'articles'))[0].summaryStatus).toBe('ready');
  });
});

describe('the backlog', () => {
  it('goes newest first, and on from where it was stopped', async () => {
    const context = await queued([2, 3, 1]);
    const [stop, first, second] = [new AbortController(), summarizerStandIn(), summarizerStandIn()];
    const onProgress = (done) => done === 2 && stop.abort();
    await expect(
      translateBacklog(context, { summarizer: first, signal: stop.signal, onProgress }),
    ).rejects.toThrow();
    expect(await translateBacklog(context, { summarizer: second })).toMatchObject({
      ready: 4,
      waiting: 0,
    });
    expect([titles(first), titles(second)]).toEqual([['Day 3'], ['Day 2', 'Day 1']]);
  });

  it("has one worker, who does not hold up a run's own articles", async () => {
    const context = await queued([1, 2, 3]);
    const lock = await context.store.tryLock('translate');
    onTestFinished(() => lock.release());
    const summarizer = summarizerStandIn();
    expect(await translateBacklog(context, { summarizer })).toMatchObject({
      state: 'busy',
      waiting: 6,
    });
    expect(await translateBacklog(context, { summarizer, articleIds: [2, 3] })).toMatchObject({
      ready: 4,
      waiting: 0,
    });
    expect(titles(summarizer)).toEqual(['Day 2', 'Day 3']);
  });

  it('stores a job once when two processes do it', async () => {
    const context = await queued([1]);
    const other = () =>
      translateBacklog(context, { summarizer: summarizerStandIn(), articleIds: [1] });
    expect(await translateBacklog(context, { summarizer: interrupted(other) })).toMatchObject({
      ready: 0,
      problem: null,
    });
    expect(await results(context)).toHaveLength(3);
  });

  it('stores no translation of a text that changed meanwhile', async () => {
    const context = await queued([1]);
    const revise = () =>
      reviseAbstracts(context, 'Now 21 fell.').then(() => summarizePending(context));
    await translateBacklog(context, { summarizer: interrupted(revise) });
    expect((await results(context)).map(([, text]) => text.slice(-12))).toEqual(
      Array(3).fill('Now 21 fell.'),
    );
  });

  it('does not retry a missing language until it is asked to', async () => {
    const context = await queued([1]);
    expect(
      await translateBacklog(context, { summarizer: summarizerStandIn({ missing: ['nl'] }) }),
    ).toMatchObject({ missing: 1 });
    const summarizer = summarizerStandIn();
    expect((await translateBacklog(context, { summarizer })).ready).toBe(0);
    await context.store.write((tx) => queueTranslations(tx));
    await translateBacklog(context, { summarizer });
    expect(summarizer.calls.map(({ lang }) => lang)).toEqual(['nl']);
  });

  it('keeps what meets an error, and gives up early on a broken model', async () => {
    const context = await queued([1, 2, 3, 4]);
    const broken = summarizerStandIn({ alter: () => expect.unreachable('out of memory') });
    const report = await translateBacklog(context, { summarizer: broken });
    expect(report).toMatchObject({ waiting: 8, problem: expect.stringContaining('out of memory') });
    expect(broken.calls).toHaveLength(5);
    expect((await translateBacklog(context, { summarizer: summarizerStandIn() })).ready).toBe(8);
  });

  it('forgets duplicates', async () => {
    const context = await queued([1]);
    await update(context, { mergedInto: 2 });
    await translateBacklog(context);
    expect(await rowsOf(context, 'translationQueue')).toEqual([]);
  });
});

describe('the translate command', () => {
  it('says why it cannot work without a model, and keeps the backlog', async () => {
    const { settings } = await queued([1]);
    const { code, stdout, stderr } = await runCli(settings, ['translate', '--json']);
    expect(code).toBe(1);
    expect(JSON.parse(stdout)).toMatchObject({ ready: 0, waiting: 2 });
    expect(stderr.trim().split('\n')).toEqual([expect.stringContaining(settings.DIGEST_MODEL_DIR)]);
  });

  it('loads nothing when translation is off', async () => {
    const { settings } = await queued([1], { DIGEST_TRANSLATE: 'off' });
    expect(await runCli(settings, ['translate'])).toEqual({
      code: 0,
      stdout: 'Translation is off (DIGEST_TRANSLATE); 2 waiting\n',
      stderr: '',
    });
  });
});
