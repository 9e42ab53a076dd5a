import { join, resolve } from 'node:path';
import type { TranslationModel } from '../../../../src/types/api/summaries';
import type { Context } from '../../db/context';
import type { TargetLanguage } from '../../db/tables/translations';
import { recordTranslationModel, translationModels } from '../../health/translationModels';
import { describeError } from '../../runtime/describeError';
import { TARGET_LANGUAGES, targetPackOf } from '../languages';
import type { Summarizer } from '../summarizer';
import { loadModel, NoRuntime, type LoadedModel, type Translate } from './loadModel';
import { translateSentences } from './translateSentences';
import { translatingSummarizer } from './translatingSummarizer';

export interface Translation {
  summarizer: Summarizer;
  languages: readonly TargetLanguage[];
  /** The name of each language's model, with the digest of its files. */
  models: Partial<Record<TargetLanguage, string>>;
  /** Why a language is not among `languages`. */
  problem: string | null;
  close?: () => Promise<void>;
}

/** Null when the model translates its language's known sentences well, else the first miss. */
async function findMiss(translate: Translate, lang: TargetLanguage): Promise<string | null> {
  const { proof } = targetPackOf(lang);
  for (const { source, result, damage } of await translateSentences(
    translate,
    [...proof.keys()],
    lang,
    1,
  )) {
    if (!result) return `"${source}" was rejected (${damage.join(', ')})`;
    if (!proof.get(source)!.every((pattern) => result.match(pattern)))
      return `"${source}" became "${result}"`;
  }
  return null;
}

/**
 * Loads each language's model, downloading it unless the operator names a folder, and records its
 * state. A model proves itself at every load, so that changed files never go unproven.
 */
export async function openModels(context: Context, signal: AbortSignal): Promise<Translation> {
  const { config, log, clock } = context;
  const download = config.modelDir === undefined;
  const folder = resolve(config.modelDir ?? join(config.dataDir, 'models'));
  const remedy = download
    ? 'Allow downloads from huggingface.co or set DIGEST_MODEL_DIR'
    : `Put the files under ${folder}`;
  const loaded: LoadedModel[] = [];
  const proven: Partial<Record<TargetLanguage, Translate>> = {};
  const models: Translation['models'] = {};
  const reasons = new Set<string>();

  async function open(
    lang: TargetLanguage,
    name: string,
  ): Promise<Pick<TranslationModel, 'state' | 'reason' | 'files'>> {
    try {
      loaded.push(await loadModel(name, { folder, download }, signal));
      const { translate, files } = loaded.at(-1)!;
      const miss = await findMiss(translate, lang);
      if (miss) {
        const reason = `${name} failed its test: ${miss}. Replace the files in ${join(folder, name)}`;
        return { state: 'failed', reason, files };
      }
      [proven[lang], models[lang]] = [translate, `${name}@${files}`];
      return { state: 'ready', reason: null, files };
    } catch (error) {
      signal.throwIfAborted();
      const cause = describeError(error).replace(/\.$/, '');
      const reason =
        error instanceof NoRuntime ? cause : `Could not load ${name}: ${cause}. ${remedy}`;
      return { state: 'unavailable', reason, files: null };
    }
  }

  for (const lang of TARGET_LANGUAGES) {
    const name = targetPackOf(lang).model;
    const found = await open(lang, name);
    if (found.reason) reasons.add(`${found.reason}.`);
    await recordTranslationModel(context, {
      lang,
      name,
      ...found,
      checkedAt: clock().toISOString(),
    });
  }
  const meanwhile = 'Until then readers get English, and the translations wait.';
  return {
    summarizer: translatingSummarizer(proven, log),
    languages: TARGET_LANGUAGES.filter((lang) => proven[lang]),
    models,
    problem: reasons.size > 0 ? [...reasons, meanwhile].join(' ') : null,
    close: async () => void (await Promise.all(loaded.map((model) => model.close()))),
  };
}

/** Loads and proves each model now, unless translation is off. It changes no article. */
export async function checkModels(
  context: Context,
  signal: AbortSignal = new AbortController().signal,
): Promise<TranslationModel[]> {
  if (context.config.translate) await (await openModels(context, signal)).close?.();
  return translationModels(context);
}
