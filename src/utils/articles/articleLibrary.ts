import pLimit from 'p-limit';
import { z } from 'zod';
import { articleCardSchema, articleDetailSchema } from '../../types/api/articles';
import type { ArticleStorage } from '../../types/platform';
import { isWhole, type KnownArticle } from './knownArticle';

const FORMAT = 1;

const storedSchema = z.object({
  format: z.literal(FORMAT),
  article: z.union([articleDetailSchema, articleCardSchema]),
});

/** The articles that open offline. One that was saved offline is only a card until the next sync. */
export interface ArticleLibrary {
  /** Leaves out those that it lacks. */
  get(ids: string[]): Promise<KnownArticle[]>;
  /** Never puts a card in the place of a whole article, nor an older revision for a newer. */
  put(articles: KnownArticle[]): Promise<void>;
  /** The ids of those that it does not hold whole, at that revision or a later one. */
  lacking(wanted: { id: string; revision: number }[]): Promise<string[]>;
  /** Asks which to keep only when its turn has come, so that it cannot drop a recent save. */
  keepOnly(wanted: () => ReadonlySet<string>): Promise<void>;
}

// A key holds a rank that rises with the revision, so the keys alone tell what is out of date.
const keyOf = (id: string, rank: number): string => `${rank}/${id}`;
const rankOf = (article: KnownArticle): number => (isWhole(article) ? article.revision + 1 : 0);

function parse(text: string | null | undefined): KnownArticle | undefined {
  try {
    return storedSchema.parse(JSON.parse(text ?? '')).article;
  } catch {
    return undefined;
  }
}

function createLibrary(storage: ArticleStorage): ArticleLibrary {
  const oneAtATime = pLimit(1);

  /** The keys are read afresh each time, since a browser's other tabs share the storage. */
  function inTurn<T>(work: (held: Map<string, number>, keys: string[]) => Promise<T>): Promise<T> {
    return oneAtATime(async () => {
      const keys = await storage.keys();
      const held = new Map<string, number>();
      for (const key of keys) {
        const id = key.slice(key.indexOf('/') + 1);
        held.set(id, Math.max(Number.parseInt(key, 10), held.get(id) ?? 0));
      }
      return work(held, keys);
    });
  }

  const keysOf = (ids: Iterable<string>, held: Map<string, number>): string[] =>
    [...ids].flatMap((id) => {
      const rank = held.get(id);
      return rank === undefined ? [] : keyOf(id, rank);
    });

  return {
    get: (ids) =>
      inTurn(async (held) => {
        const keys = keysOf(ids, held);
        const articles = (await storage.getMany(keys)).map(parse);
        // Without its key, a damaged article is fetched again.
        const damaged = keys.filter((_key, index) => !articles[index]);
        if (damaged.length > 0) await storage.deleteMany(damaged);
        return articles.filter((article) => article !== undefined);
      }),
    put: (articles) =>
      inTurn(async (held) => {
        const better = articles.filter((article) => rankOf(article) > (held.get(article.id) ?? -1));
        if (better.length === 0) return;
        await storage.setMany(
          better.map((article) => [
            keyOf(article.id, rankOf(article)),
            JSON.stringify({ format: FORMAT, article }),
          ]),
        );
        const replaced = keysOf(
          better.map(({ id }) => id),
          held,
        );
        if (replaced.length > 0) await storage.deleteMany(replaced);
      }),
    lacking: (wanted) =>
      inTurn(async (held) =>
        wanted.flatMap(({ id, revision }) => ((held.get(id) ?? 0) > revision ? [] : id)),
      ),
    keepOnly: (wanted) =>
      inTurn(async (held, keys) => {
        const kept = new Set(keysOf(wanted(), held));
        const dropped = keys.filter((key) => !kept.has(key));
        if (dropped.length > 0) await storage.deleteMany(dropped);
      }),
  };
}

const libraries = new WeakMap<ArticleStorage, ArticleLibrary>();

export function libraryIn(storage: ArticleStorage): ArticleLibrary {
  const library = libraries.get(storage) ?? createLibrary(storage);
  libraries.set(storage, library);
  return library;
}
