import { describe, expect, it } from 'vitest';
import { LANCET } from '../../test/support/inventedRecords';
import { startSourceStandIn } from '../../test/support/sourceStandIn';
import { readConfig } from '../runtime/config';
import { findJournal } from './findJournal';

const namesake = (nlmId, abbreviation) => ({ nlmId, title: 'Cortical Notes', abbreviation });

async function setUp() {
  const standIn = await startSourceStandIn([
    { pmid: '1', journal: LANCET, title: 'Older', created: '2026-01-01' },
    { pmid: '2', journal: LANCET, title: 'Newer', created: '2026-02-01' },
    { pmid: '3', journal: namesake('101000001', 'Cortic Notes (Oslo)') },
    { pmid: '4', journal: namesake('101000002', 'Cortic Notes (Lima)') },
  ]);
  return { standIn, find: (text) => findJournal(readConfig(standIn.settings), text) };
}

describe('findJournal', () => {
  it.each(['0140-6736', ' 1474547x ', '2985213r', 'Lancet'])('finds one by "%s"', async (text) => {
    const { find } = await setUp();
    const { issns, ...found } = await find(text);
    expect(issns.toSorted()).toEqual(['0140-6736', '1474-547X']);
    expect(found).toEqual({
      nlmId: '2985213R',
      title: LANCET.title,
      abbreviation: 'Lancet',
      recentTitles: ['Newer', 'Older'],
    });
  });

  it('lists namesakes with their NLM ids', async () => {
    const { find } = await setUp();
    await expect(find('Cortical Notes')).rejects.toThrow(/\(101000001\), .*\(101000002\)/);
  });

  it('does not take the hits of a dropped term for a journal', async () => {
    const { standIn, find } = await setUp();
    standIn.unknownNlmIds = ['109999999'];
    await expect(find('109999999')).rejects.toThrow('PubMed knows no journal "109999999"');
  });

  it('sends what was typed as a name, never as a query', async () => {
    const { standIn, find } = await setUp();
    await expect(find('x"[ta] OR stroke*')).rejects.toMatchObject({ code: 'notFound' });
    expect(standIn.requests[0].form.get('term')).toBe('"x ta OR stroke"[ta]');
    await expect(find(' () ')).rejects.toMatchObject({ code: 'invalid' });
  });
});
