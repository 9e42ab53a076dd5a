import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { describe, expect, it } from 'vitest';
import { describeWithShared, sharedFile } from '../../../test/support/shared';
import { seedCatalog } from './parseSeed';

const { journals, journalSections, startingPoints } = seedCatalog();
const journal = (id) => journals.find((one) => one.id === id);

describe('the seed', () => {
  it('gives every journal a title and a reason of its own, and no short name to two', () => {
    for (const texts of [
      journals.map(({ title }) => title.toLowerCase()),
      journals.map(({ reason }) => reason),
      journals.flatMap(({ shortNames }) => shortNames),
    ]) {
      expect(texts.filter((text, at) => !text || texts.indexOf(text) !== at)).toEqual([]);
    }
  });

  it('takes neurology journals whole, and only the neurology of general ones', () => {
    const scopes = (category) =>
      new Set(journals.filter((one) => one.category === category).map(({ scope }) => scope));
    expect(scopes('neurology')).toEqual(new Set(['all']));
    expect(scopes('general')).toEqual(new Set(['neurology-only']));
    expect([journal('j-neurosurg').scope, journal('circulation').scope]).toEqual([
      'all',
      'neurology-only',
    ]);
  });

  it('has about ten top journals, all of tier 1', () => {
    const top = journals.filter((one) => one.top);
    expect(top.map(({ tier }) => tier)).toEqual(Array(11).fill(1));
    expect([journal('n-engl-j-med').top, journal('muscle-nerve').top]).toEqual([true, false]);
  });

  it('knows the records that the Spanish journals had before', () => {
    expect(journal('neurologia')).toMatchObject({ nlmId: '101778590', formerNlmIds: ['9005460'] });
    expect(journal('neurocirugia')).toMatchObject({
      nlmId: '101778588',
      formerNlmIds: ['9425251'],
    });
  });

  it('has a translated section for each journal, and a journal in each section', () => {
    const fields = journalSections.filter(({ parentId }) => parentId);
    expect(new Set(journals.map(({ sectionId }) => sectionId))).toEqual(
      new Set(fields.map(({ id }) => id)),
    );
    expect(fields.filter(({ labels }) => labels.en === labels.es)).toEqual([]);
  });

  it('narrows no starting point by phase, which would hide the guidelines', () => {
    expect(startingPoints.slice(0, 2).map(({ labels }) => labels.en)).toEqual([
      'Practice-changing only',
      'Resident essentials',
    ]);
    expect(startingPoints.flatMap(({ selection }) => selection.phaseIds)).toEqual([]);
  });
});

describeWithShared('the seed against the reference list', () => {
  it("gives every journal an id that NLM's list has under its abbreviation and one of its ISSNs", () => {
    const rows = readFileSync(sharedFile('reference/nlm-journals.tsv'), 'utf8').split('\n');
    const byId = new Map(rows.map((row) => row.split('\t')).map((cells) => [cells[0], cells]));
    const wrong = journals.filter(({ nlmId, abbreviation, issns }) => {
      const [, , listedAs, ...rest] = byId.get(nlmId) ?? [];
      return listedAs !== abbreviation || !issns.some((issn) => rest.includes(issn));
    });
    expect(wrong).toEqual([]);
  });

  it('has each journal with its NLM id, abbreviation, category and every ISSN', () => {
    const rows = parse(readFileSync(sharedFile('reference/journals.tsv')), {
      delimiter: '\t',
      columns: true,
      quote: false,
    });
    expect(rows).toHaveLength(244);
    for (const { nlmId, medlineAbbr, category, ...row } of rows) {
      const issns = [
        row.issnPrint,
        row.issnOnline,
        row.issnLinking,
        ...row.issnElsewhere.split(';'),
      ];
      expect(journals.find((one) => one.nlmId === nlmId)).toMatchObject({
        abbreviation: medlineAbbr,
        category,
        issns: expect.arrayContaining(issns.filter(Boolean)),
      });
    }
  });
});
