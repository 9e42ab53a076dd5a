import type { Hit } from './scan';
import { addTo } from './text/phraseIndex';
import type { Word } from './text/splitWords';

const initialOf = ({ source, start }: Word): string => source.charAt(start).toUpperCase();

function isInBrackets({ source, start, end }: Word): boolean {
  return /^[([].+[)\];,]$/.test(source.slice(Math.max(start - 1, 0), end + 1));
}

/** The topic phrases that the abbreviation in brackets at this place stands for. */
function meaningsAt(words: Word[], at: number, endingNear: Map<number, Hit[]>): Hit[] {
  const { source, start, end } = words[at] as Word;
  const hasInitial = (place: number): boolean =>
    source
      .slice(start, end)
      .toUpperCase()
      .includes(initialOf(words[place] as Word));
  return endingNear.get(at)?.filter((hit) => hasInitial(hit.from) && hasInitial(at - 1)) ?? [];
}

/**
 * Counts "MS" as what the record says it is. An abbreviation that the record leaves undefined
 * counts when the topic is named elsewhere, or else only in a title, if `vouched` for.
 */
export function resolveAbbreviations(words: Word[], hits: Hit[], vouched: boolean): Hit[] {
  const named = new Set<string>();
  const endingNear = new Map<number, Hit[]>();
  let hasAbbreviations = false;
  for (const hit of hits) {
    hasAbbreviations ||= hit.rule.kind === 'abbreviations';
    if (hit.rule.kind !== 'phrases' && hit.rule.kind !== 'hints') continue;
    named.add(hit.rule.owner);
    // One word may come between, as in "Alzheimer's disease (AD)".
    for (const at of [hit.to + 1, hit.to + 2]) if (words[at]?.capitals) addTo(endingNear, at, hit);
  }
  if (!hasAbbreviations && endingNear.size === 0) return hits;

  const defined = new Map<number, Hit[]>();
  const uses: number[] = [];
  for (let at = 0; at < words.length; at += 1) {
    const word = words[at] as Word;
    if (!word.capitals) continue;
    if (!isInBrackets(word)) uses.push(at);
    else if (!defined.has(word.stem)) defined.set(word.stem, meaningsAt(words, at, endingNear));
  }
  const resolved = hits.filter(({ rule, from }) => {
    if (rule.kind !== 'abbreviations') return true;
    const { capitals, stem, zone, source, start, end } = words[from] as Word;
    // Stems spell z as s, but a trial called ALZ is not about ALS.
    if (source[end - 1] === 'Z') return false;
    // The end of a study's acronym, as in HABS-HD (PMID 42284535), can stand for anything.
    const bare = vouched && zone === 'title' && !/[A-Z]-$/.test(source.slice(0, start));
    return capitals && !defined.has(stem) && (named.has(rule.owner) || bare);
  });
  for (const at of uses) {
    const meanings = defined.get((words[at] as Word).stem);
    if (meanings) for (const { rule } of meanings) resolved.push({ rule, from: at, to: at });
  }
  return resolved.sort((one, other) => one.from - other.from);
}
