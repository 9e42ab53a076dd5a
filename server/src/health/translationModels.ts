import { LANGUAGES } from '../../../src/types/api/common';
import type { TranslationModel } from '../../../src/types/api/summaries';
import { readMeta, writeMeta } from '../db/meta';
import type { Context } from '../db/store';

const keyOf = (lang: string): string => `translationModel.${lang}`;

/** Each language's model as it was last found. This loads and downloads nothing. */
export function translationModels({ config, store }: Context): Promise<TranslationModel[]> {
  return Promise.all(
    LANGUAGES.filter((lang) => lang !== 'en').map(async (lang): Promise<TranslationModel> => {
      const unseen = { lang, name: null, files: null, checkedAt: null };
      if (!config.translate) return { ...unseen, state: 'off', reason: 'DIGEST_TRANSLATE is off' };
      const last = await readMeta(store.db, keyOf(lang));
      if (last) return JSON.parse(last) as TranslationModel;
      return { ...unseen, state: 'untried', reason: 'It is loaded when a translation first waits' };
    }),
  );
}

export function recordTranslationModel({ store }: Context, model: TranslationModel): Promise<void> {
  return store.write((tx) => writeMeta(tx, keyOf(model.lang), JSON.stringify(model)));
}
