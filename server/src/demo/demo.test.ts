import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { describe, expect, it } from 'vitest';
import { addArticles } from '../../test/support/addArticles';
import { startCli } from '../../test/support/runCli';
import { testContext, testSettings } from '../../test/support/testContext';
import { testServer } from '../../test/support/testServer';
import { fillSample } from './fillSample';

async function sampleOn(day) {
  const context = await testContext({ DATABASE_URL: '' });
  context.setNow(`${day}T09:00:00Z`);
  await fillSample(context);
  const reader = await (await testServer({}, context)).signUp();
  return { context, reader, articles: (await reader.get('/feed?limit=100')).body.items };
}

describe('the demo', () => {
  it('fills a feed with varied articles, none of which leads to a real paper', async () => {
    const { articles } = await sampleOn('2026-03-10');
    const distinct = (read) => new Set(articles.flatMap(read).filter(Boolean)).size;
    const count = (test) => articles.filter(test).length;
    expect(articles).toHaveLength(79);
    expect(count(({ summaryStatus }) => summaryStatus === 'ready')).toBe(77);
    expect(count(({ retracted }) => retracted)).toBe(1);
    expect(count(({ indexedAt }) => indexedAt.startsWith('2026-03-10'))).toBe(8);
    expect(count(({ pmid, pmcid, doi }) => pmid || pmcid || !doi.startsWith('10.5555/'))).toBe(0);
    expect(distinct(({ topicIds }) => topicIds)).toBeGreaterThan(40);
    expect(distinct(({ designId }) => designId)).toBeGreaterThan(12);
    expect(distinct(({ phaseId }) => phaseId)).toBe(5);
  });

  it('keeps its readers and articles on a later day, dated up to that day', async () => {
    const { context, reader, articles } = await sampleOn('2026-03-10');
    context.setNow('2026-03-30T09:00:00Z');
    await fillSample(context);
    const again = await (await testServer({}, context)).signIn(reader.email);
    const { items, status } = (await again.get('/feed?limit=100')).body;
    expect(items.map(({ id }) => id)).toEqual(articles.map(({ id }) => id));
    expect(items[0]).toMatchObject({ pubDate: '2026-03-30', listedAt: '2026-03-30T00:00:00.000Z' });
    expect(status.state).toBe('current');
  });

  it('refuses a store that holds real articles', async () => {
    const context = await testContext();
    await addArticles(context, [{}]);
    await expect(fillSample(context)).rejects.toThrow('holds a real store');
  });

  it('serves a marked store of its own, whatever database is set', async () => {
    const settings = await testSettings({ DATABASE_URL: 'postgres://127.0.0.1:9/real', PORT: '0' });
    let address;
    for await (const line of createInterface(startCli(settings, ['demo']).stderr))
      if ((address = /http:\S+/.exec(line)?.[0])) break;
    expect(await (await fetch(`${address}/api/health`)).json()).toMatchObject({ sample: true });
    expect(existsSync(join(settings.DIGEST_DATA_DIR, 'digest.sqlite'))).toBe(false);
  });
});
