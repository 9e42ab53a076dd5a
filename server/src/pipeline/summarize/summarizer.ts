import type { SummaryText } from '../../../../src/types/api/articles';
import type { Language } from '../../../../src/types/api/common';
import type { AbstractSection } from '../sourceRecord';

export interface Summarizer {
  /** Null when `lang` cannot be given faithfully. A second `attempt` takes another approach. */
  summarize(
    title: string,
    abstract: AbstractSection[],
    lang: Language,
    attempt: 1 | 2,
  ): Promise<SummaryText | null>;
}
