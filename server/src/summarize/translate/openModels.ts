import { join, resolve } from 'node:path';
import type { TranslationModel } from '../../../../src/types/api/summaries';
import type { Context } from '../../db/store';
import type { TargetLanguage } from '../../db/tables/articles';
import { recordTranslationModel, translationModels } from '../../health/translationModels';
import { describeError } from '../../runtime/errors';
import { TARGET_LANGUAGES, targetPackOf } from '../languages';
import type { Summarizer } from '../summarizer';
import { loadModel, NoRuntime, type LoadedModel, type Translate } from './loadModel';
import { translateSentences } from './translateSentences';
import { translatingSummarizer } from './translatingSummarizer';

export interface Translation {
  summarizer: Summarizer;
  /** The name of each usable language's model, with the digest of its files. */
  models: Map<TargetLanguage, string | null>;
}

/** Null when the model translates its language's known sentences well, else the first miss. */
async function findMiss(translate: Translate, lang: TargetLanguage): Promise<string | null> {
  const { proof } = targetPackOf(lang);
  const renderings = await translateSentences(translate, [...proof.keys()], lang, 1);
  for (const { source, result, damage } of renderings) {
    if (!result) return `"${source}" was rejected (${damage.join(', ')})`;
    if (!proof.get(source)!.every((pattern) => result.match(pattern)))
      return `"${source}" became "${result}"`;
  }
  return null;
}

/** Downloads the model unless the operator names a folder. It proves itself at every load. */
async function openModel(
  { config }: Context,
  lang: TargetLanguage,
  signal: AbortSignal,
): Promise<Omit<TranslationModel, 'checkedAt'> & { loaded?: LoadedModel }> {
  const name = targetPackOf(lang).model;
  const download = config.modelDir === undefined;
  const folder = resolve(config.modelDir ?? join(config.dataDir, 'models'));
  try {
    const loaded = await loadModel(name, { folder, download }, signal);
    const miss = await findMiss(loaded.translate, lang);
    const reason = miss && `${name} failed its test: ${miss}. Replace its files under ${folder}`;
    return { lang, name, state: miss ? 'failed' : 'ready', reason, files: loaded.files, loaded };
  } catch (error) {
    signal.throwIfAborted();
    const cause = describeError(error).replace(/\.$/, '');
    const remedy = download
      ? 'Allow downloads from huggingface.co or set DIGEST_MODEL_DIR'
      : `Put the files under ${folder}`;
    const reason =
      error instanceof NoRuntime ? cause : `Could not load ${name}: ${cause}. ${remedy}`;
    return { lang, name, state: 'unavailable', reason, files: null };
  }
}

/** Records each model's state, and lends `work` those that are ready. Returns why the others are not. */
export async function withModels(
  context: Context,
  signal: AbortSignal,
  work: (translation: Translation) => Promise<void>,
): Promise<string | null> {
  const opened: (LoadedModel | undefined)[] = [];
  const proven: Partial<Record<TargetLanguage, Translate>> = {};
  const models: Translation['models'] = new Map();
  const reasons = new Set<string>();
  try {
    for (const lang of TARGET_LANGUAGES) {
      const { loaded, ...model } = await openModel(context, lang, signal);
      opened.push(loaded);
      await recordTranslationModel(context, { ...model, checkedAt: context.clock().toISOString() });
      if (model.reason) reasons.add(model.reason);
      if (model.state !== 'ready') continue;
      proven[lang] = loaded!.translate;
      models.set(lang, `${model.name}@${model.files}`);
    }
    if (models.size > 0)
      await work({ summarizer: translatingSummarizer(proven, context.log), models });
  } finally {
    for (const loaded of opened) await loaded?.close();
  }
  const meanwhile = 'Until then readers get English, and the translations wait.';
  return reasons.size > 0 ? [...reasons, meanwhile].join('. ') : null;
}

/** Loads and proves each model now, unless translation is off. It changes no article. */
export async function checkModels(
  context: Context,
  signal: AbortSignal = new AbortController().signal,
): Promise<TranslationModel[]> {
  if (context.config.translate) await withModels(context, signal, async () => {});
  return translationModels(context);
}
