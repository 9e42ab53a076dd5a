import type { Context } from '../../../db/context';
import type { TargetLanguage } from '../../../db/tables/translations';
import { createSummarizer } from '../createSummarizer';
import type { Summarizer } from '../summarizer';

export interface Translation {
  summarizer: Summarizer;
  languages: readonly TargetLanguage[];
  /** Why a language is not among `languages`. */
  problem: string | null;
  close?: () => Promise<void>;
}

export async function openTranslation(
  _context: Context,
  _signal: AbortSignal,
): Promise<Translation> {
  return { summarizer: createSummarizer(), languages: [], problem: 'No translation model' };
}
