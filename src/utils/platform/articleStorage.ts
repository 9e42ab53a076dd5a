import { SQLiteStorage } from 'expo-sqlite/kv-store';
import type { ArticleStorage } from '../../types/articleStorage';

const database = new SQLiteStorage('articles');

export const articleStorage: ArticleStorage = {
  keys: () => database.getAllKeys(),
  getMany: async (keys) => (await database.multiGet(keys)).map(([, value]) => value),
  setMany: (entries) => database.multiSet(entries),
  deleteMany: (keys) => database.multiRemove(keys),
};
