import { setImmediate as letOthersRun } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import { toWords } from '../../../src/utils/text/words';
import type { Version } from '../articles/matchIndex/version';
import { chunksOf } from '../db/bulk';
import type { Db } from '../db/store';
import { fromJson } from '../db/tables/columns';
import { hashOf, mix, type Features } from '../learning/features';

export const WORD_SLOTS = 2 ** 18;
const TITLE_COUNT = 2;
const IN_TITLE = 7;
/** Few abstracts are longer, and none of those needs its end to say what it is about. */
const LONGEST_ABSTRACT = 5000;
const CACHED_ARTICLES = 12_000;
const ARTICLES_PER_TURN = 40;

export const slotOf = (word: string): number => hashOf(word) % WORD_SLOTS;

const wordsOf = (text: string): string[] => toWords(text).filter((word) => /\p{L}/u.test(word));

/** Each word with its damped count. A word of the title counts double, and once more as such. */
function countWords(title: string, abstract: string): Features {
  const counts = new Map<number, number>();
  const add = (slot: number, count: number): void => {
    counts.set(slot, (counts.get(slot) ?? 0) + count);
  };
  for (const word of wordsOf(title)) {
    add(slotOf(word), TITLE_COUNT);
    add(mix(IN_TITLE, hashOf(word)) % WORD_SLOTS, 1);
  }
  for (const word of wordsOf(abstract.slice(0, LONGEST_ABSTRACT))) add(slotOf(word), 1);
  return {
    ids: Int32Array.from(counts.keys()),
    values: Float32Array.from(counts.values(), (count) => 1 + Math.log(count)),
  };
}

export type LoadWords = (versions: Version[]) => Promise<Features[]>;

/** Readers share a week's articles, so each is read once. A changed text has a new version. */
export function openArticleWords(db: Db): LoadWords {
  const cache = new LRUCache<Version, Features>({ max: CACHED_ARTICLES });
  const inTurn = pLimit(1);

  async function read(versions: Version[]): Promise<Map<Version, Features>> {
    await letOthersRun();
    const rows = await db
      .selectFrom('articles')
      .innerJoin('articleTexts', 'articleId', 'id')
      .select(['id', 'title', 'abstract'])
      .where(
        'id',
        'in',
        versions.map(({ articleId }) => articleId),
      )
      .execute();
    const byId = new Map(
      rows.map(({ id, title, abstract }) => {
        const text = fromJson(abstract).map((section) => section.text);
        return [id, countWords(title, text.join('\n'))];
      }),
    );
    return new Map(versions.map((one) => [one, byId.get(one.articleId) ?? countWords('', '')]));
  }

  return async (versions) => {
    const found = new Map(versions.map((version) => [version, cache.get(version)]));
    const missing = [...found.keys()].filter((version) => !found.get(version));
    for (const chunk of chunksOf(missing, ARTICLES_PER_TURN)) {
      for (const [version, words] of await inTurn(read, chunk)) {
        cache.set(version, words);
        found.set(version, words);
      }
    }
    return versions.map((version) => found.get(version)!);
  };
}
