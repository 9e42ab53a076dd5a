import { delMany, getMany, keys, setMany } from 'idb-keyval';
import type { ArticleStorage } from '../../types/articleStorage';

export const articleStorage: ArticleStorage = { keys, getMany, setMany, deleteMany: delMany };
