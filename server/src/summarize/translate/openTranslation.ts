import { join, resolve } from 'node:path';
import type { Context } from '../../db/context';
import type { TargetLanguage } from '../../db/tables/translations';
import { describeError } from '../../runtime/describeError';
import { TARGET_LANGUAGES, type Summarizer } from '../summarizer';
import { loadEngine, type LoadedEngine } from './loadEngine';
import { translatingSummarizer } from './translatingSummarizer';

export interface Translation {
  summarizer: Summarizer;
  languages: readonly TargetLanguage[];
  /** Why a language is not among `languages`. */
  problem: string | null;
  close?: () => Promise<void>;
}

/** Loads the model of each language that has one, downloading it unless the operator names a folder. */
export async function openTranslation(
  { config, log }: Context,
  signal: AbortSignal,
): Promise<Translation> {
  const download = config.modelDir === undefined;
  const folder = resolve(config.modelDir ?? join(config.dataDir, 'models'));
  const loaded = new Map<TargetLanguage, LoadedEngine>();
  const absent: string[] = [];
  let cause = '';
  for (const lang of TARGET_LANGUAGES) {
    const name = `Xenova/opus-mt-en-${lang}`;
    try {
      loaded.set(lang, await loadEngine(name, { folder, download }, signal));
    } catch (error) {
      signal.throwIfAborted();
      absent.push(name);
      cause ||= describeError(error).replace(/\.$/, '');
    }
  }
  const remedy = download
    ? 'Allow downloads from huggingface.co or set DIGEST_MODEL_DIR'
    : `Put the files under ${folder}`;
  const engines = Object.fromEntries([...loaded].map(([lang, { engine }]) => [lang, engine]));
  return {
    summarizer: translatingSummarizer(engines, log),
    languages: [...loaded.keys()],
    problem: cause
      ? `Could not load ${absent.join(' and ')}: ${cause}. ${remedy}. Until then readers get English, and the translations wait.`
      : null,
    close: async () => void (await Promise.all([...loaded.values()].map((one) => one.close()))),
  };
}
