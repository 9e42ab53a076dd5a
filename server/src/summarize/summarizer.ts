import type { SummaryText } from '../../../src/types/api/summaries';
import type { Language } from '../../../src/types/api/common';
import type { TargetLanguage } from '../db/tables/translations';
import type { AbstractSection } from '../sources/sourceRecord';

export { PARTS, type Part } from '../../../src/types/api/summaries';

export const TARGET_LANGUAGES: readonly TargetLanguage[] = ['nl', 'es'];

export type Attempt = 1 | 2;

export interface Summarizer {
  /** Null when `lang` cannot be given faithfully. A second `attempt` takes another approach. */
  summarize(
    title: string,
    abstract: AbstractSection[],
    lang: Language,
    attempt: Attempt,
  ): Promise<SummaryText | null>;
}
