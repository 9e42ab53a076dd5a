// Where followed and muted terms occur, as sets of the match index.
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { createMatcher, toLine, type SearchText } from '../../../../src/utils/text/matchQuery';
import { parseTerm } from '../../../../src/utils/text/parseQuery';
import type { Query } from '../../../../src/utils/text/query';
import { chunksOf } from '../../db/bulk';
import type { Db } from '../../db/store';
import { loadSearchTexts, PENDING } from '../../textIndex/indexPending';
import type { TextIndex } from '../../textIndex/textIndex';
import { emptyBits, withBit, type Bits } from './bits';
import type { MatchIndex } from './matchIndex';
import type { Version } from './version';

export type FindTerm = (term: string, pause?: () => Promise<void>) => Promise<Bits>;

// Each of these takes about ten milliseconds.
const [TEXTS_PER_TURN, TEXTS_PER_MATCHER] = [50, 300];
const HITS_PER_TURN = 10_000;
const MOST_UNINDEXED = 1000;
// An older one is filed under its first day again, far down a feed where it makes no difference.
const MOST_LATE_ABSTRACTS = 300;

interface HeldTexts {
  ids: Set<number>;
  find(query: Query): number[];
}

async function holdTexts(
  db: Db,
  ids: number[],
  part: (text: SearchText) => SearchText = (text) => text,
): Promise<HeldTexts> {
  const texts: [number, SearchText][] = [];
  for (const chunk of chunksOf(ids, TEXTS_PER_TURN)) {
    texts.push(...(await loadSearchTexts(db, chunk)));
    await letOthersRun();
  }
  const finders: HeldTexts['find'][] = [];
  for (const chunk of chunksOf(texts, TEXTS_PER_MATCHER)) {
    const match = createMatcher(chunk.map(([, text]) => part(text)));
    finders.push((query) => match(query).map((place) => chunk[place]![0]));
    await letOthersRun();
  }
  return {
    ids: new Set(ids),
    find: (query) => ([] as number[]).concat(...finders.map((find) => find(query))),
  };
}

/** A run stores articles minutes before it indexes their text, and a feed shows them meanwhile. */
async function unindexedIds(db: Db): Promise<number[]> {
  const rows = await db
    .selectFrom('articles')
    .select('id')
    .where(PENDING)
    .orderBy('id', 'desc')
    .limit(MOST_UNINDEXED)
    .execute();
  return rows.map(({ id }) => id);
}

/**
 * Finds terms by the text index, or without one by reading every article of a small `index`. An
 * abstract that came later counts from its own version on, which makes the article a late match.
 */
export function openTermFinder(db: Db, index: MatchIndex, textIndex?: TextIndex): FindTerm {
  const hold = async (): Promise<[HeldTexts, HeldTexts]> => {
    const ids = textIndex ? await unindexedIds(db) : index.versions.map((v) => v.articleId);
    const late = index.lateAbstracts.slice(-MOST_LATE_ABSTRACTS);
    return [
      await holdTexts(db, [...new Set(ids)]),
      await holdTexts(db, late, (text) => ({ ...text, abstract: toLine([]) })),
    ];
  };
  let held: ReturnType<typeof hold> | undefined;

  return async (term, pause) => {
    let bits = emptyBits(index.versions.length);
    const parsed = parseTerm(term);
    if ('problem' in parsed) return bits;
    held ??= hold().catch((error: unknown) => {
      held = undefined;
      throw error;
    });
    const [whole, beforeAbstract] = await held;
    const hadIt = new Set(beforeAbstract.find(parsed.query));
    const add = (id: number): void => {
      const needsAbstract = beforeAbstract.ids.has(id) && !hadIt.has(id);
      for (let at: Version | null | undefined = index.latestOf(id)?.first; at; at = at.next) {
        if (at.hasAbstract || !needsAbstract) bits = withBit(bits, at.position);
      }
    };
    const indexed = (await textIndex?.findTerm(term)) ?? new Int32Array();
    for (let from = 0; from < indexed.length; from += HITS_PER_TURN) {
      await pause?.();
      for (const id of indexed.subarray(from, from + HITS_PER_TURN))
        if (!whole.ids.has(id)) add(id);
    }
    whole.find(parsed.query).forEach(add);
    return bits;
  };
}
