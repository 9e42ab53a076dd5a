import { writeFileSync } from 'node:fs';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { dumpStore } from '../../test/support/dumpStore';
import { unpaced } from '../../test/support/pipelineRig';
import { runCli } from '../../test/support/runCli';
import { describeWithShared, sharedFile } from '../../test/support/shared';
import { startSourceStandIn } from '../../test/support/sourceStandIn';
import { temporaryFolder, testContext, testSettings } from '../../test/support/testContext';
import { openContext } from '../openContext';
import { readConfig } from '../runtime/config';
import { doctor } from './doctor';

describeWithShared('doctor, against the replay', () => {
  let replay;
  beforeAll(async () => {
    const { startReplay } = await import(sharedFile('tools/replay.mjs'));
    replay = await startReplay({ perDay: 25, days: 10 });
  });
  afterAll(() => replay.close());

  /** The failed checks, when each request is changed by `edit` on its way and each reply by `spoil`. */
  async function failures({ edit = (form) => form, spoil = (body) => body, settings, now } = {}) {
    const relay = await startSourceStandIn();
    relay.intercept = async ({ source, path, form }) => {
      const body = new URLSearchParams([...form].map(([name, value]) => [name, edit(value)]));
      const reply = await fetch(`${replay.base}/${source}/${path}`, { method: 'POST', body });
      return { status: reply.status, body: spoil(await reply.text(), path) };
    };
    const config = readConfig(
      await testSettings({ ...relay.settings, DIGEST_SOURCE_RETRY_SECONDS: '3', ...settings }),
    );
    const open = () => openContext(config, () => now ?? new Date());
    const failed = (await doctor({ ...unpaced(config), pubmedPerSecond: 10 }, open)).filter(
      ({ state }) => state === 'failed',
    );
    expect(failed.filter(({ remedy }) => !remedy)).toEqual([]);
    return Object.fromEntries(failed.map(({ name, detail }) => [name, detail]));
  }

  it('prints a line for each check, exits 0 and changes nothing', async () => {
    const context = await testContext({
      ...replay.env,
      NCBI_API_KEY: 'replay',
      DIGEST_SOURCE_RETRY_SECONDS: '3',
    });
    const before = await dumpStore(context.store);
    const { code, stdout } = await runCli(context.settings, ['doctor']);
    expect(code, stdout).toBe(0);
    expect(stdout).toMatch(
      /Clock[^]*Disk[^]*Store[^]*\[crdt\][^]*FIRST_IDATE[^]*Both[^]*Translation/,
    );
    expect(await dumpStore(context.store)).toEqual(before);
  });

  it.each(['503', 'error200', 'truncate', 'hang'])('exits 1 on the fault %s', async (fault) => {
    const settings = await testSettings({
      ...replay.env,
      DIGEST_SOURCE_TIMEOUT_SECONDS: fault === 'hang' ? '0.2' : '',
    });
    Object.assign(replay.faults, { pubmed: fault, europepmc: fault });
    const { code, stdout, stderr } = await runCli(settings, ['doctor', '--json']);
    Object.assign(replay.faults, { pubmed: 'off', europepmc: 'off' });
    expect([code, JSON.parse(stdout).ok]).toEqual([1, false]);
    expect(stderr).toContain('These checks failed: PubMed search, Europe PMC search\n');
  });

  it.each([
    ['[mhda]', '[gone]', 'PubMed field [mhda]'],
    ['[ta]', '[gone]', 'PubMed field [ta]'],
    ['[jid]', '[gone]', 'PubMed field [jid]'],
    ['ESSN:', 'GONE:', 'Europe PMC field ESSN'],
    ['UPDATE_DATE:', 'GONE:', 'Europe PMC field UPDATE_DATE'],
    ['FIRST_IDATE:', 'GONE:', 'Europe PMC field FIRST_IDATE'],
  ])('finds that a source has dropped the field %s', async (field, unknown, name) => {
    expect(await failures({ edit: (value) => value.replaceAll(field, unknown) })).toHaveProperty([
      name,
    ]);
  });

  it('finds records whose form has changed', async () => {
    const spoil = (body) =>
      body
        .replaceAll('AbstractText', 'Text')
        .replaceAll('firstIndexDate', 'indexed')
        .replaceAll('dateOfCreation', 'made');
    expect(await failures({ spoil })).toMatchObject({
      'PubMed records': expect.stringContaining('have an abstract'),
      'Europe PMC records': expect.stringContaining('have an entry date'),
    });
  });

  it('finds a busy journal that only one source has', async () => {
    const count = ({ journal }) => replay.released.filter((one) => one.journal === journal).length;
    const { issnPrint, issnOnline } = replay.released.toSorted((a, b) => count(b) - count(a))[0]
      .journal;
    const edit = (value) =>
      value.replace(/(?<=SSN:")[^"]+/g, (issn) =>
        [issnPrint, issnOnline].includes(issn) ? '0000-0000' : issn,
      );
    expect(await failures({ edit })).toEqual({
      'Both sources': expect.stringContaining('Europe PMC has nothing of'),
    });
  });

  it('finds a wrong clock', async () => {
    const now = new Date(Date.now() + 3_600_000);
    expect(await failures({ now })).toEqual({ Clock: expect.stringContaining('60 minutes ahead') });
  });

  it('finds a damaged store, and still checks the sources', async () => {
    const settings = { DIGEST_DATA_DIR: temporaryFolder(), DATABASE_URL: '' };
    writeFileSync(readConfig(settings).storeFile, 'no store '.repeat(100));
    expect(await failures({ settings })).toEqual({
      Store: expect.stringContaining('not a database'),
    });
  });

  it('finds that the translation models are missing', async () => {
    const settings = { DIGEST_TRANSLATE: 'on', DIGEST_MODEL_DIR: temporaryFolder() };
    expect(Object.keys(await failures({ settings }))).toEqual([
      'Translation to nl',
      'Translation to es',
    ]);
  });
});
