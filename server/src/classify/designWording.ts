import type { Tag } from './classification';
import { phraseTag, wordOf, type Hit, type Reading } from './reading';
import { addTo } from './text/addTo';

export const SECONDARY = 'trial-secondary-analysis';

export interface TextDesign {
  tag: Tag;
  source: 'title' | 'hints' | 'firm' | 'abstract' | 'model';
}

export type WordingKind = Exclude<TextDesign['source'], 'model'>;

/** The first wording of a design, trying the kinds in the order given. */
export type Wording = (id: string, ...kinds: WordingKind[]) => TextDesign | undefined;

function isInPlace(reading: Reading, cue: Hit): boolean {
  const { zone } = wordOf(reading, cue);
  if (cue.rule.kind === 'title' || cue.rule.kind === 'hints') return zone === 'title';
  // Other people's trials fill the background, and a trial's own conclusion may cite a side analysis.
  if (zone === 'background') return cue.rule.id !== 'rct';
  if (zone === 'conclusion') return cue.rule.id !== SECONDARY;
  return zone === 'body' || zone === 'label';
}

export function designWording(reading: Reading): Wording {
  const byDesign = new Map<string, Hit[]>();
  for (const cue of reading.cues) {
    if (cue.rule.group === 'design' && isInPlace(reading, cue)) addTo(byDesign, cue.rule.id, cue);
  }
  return (id, ...kinds) => {
    const cues = byDesign.get(id);
    if (!cues) return undefined;
    for (const source of kinds) {
      for (const cue of cues) {
        if (cue.rule.kind === source) return { tag: phraseTag(reading, id, cue), source };
      }
    }
    return undefined;
  };
}
