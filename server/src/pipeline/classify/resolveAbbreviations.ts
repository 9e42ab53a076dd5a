import type { Hit } from './reading';
import { addTo } from './text/addTo';
import type { Word } from './text/splitWords';

const textOf = ({ source, start, end }: Word): string => source.slice(start, end);

function isDefinedAt({ source, start, end, capitals }: Word): boolean {
  return (
    capitals &&
    start > 0 &&
    end < source.length &&
    '(['.includes(source.charAt(start - 1)) &&
    ')];,'.includes(source.charAt(end))
  );
}

/** What each abbreviation in brackets stands for: the topic phrases just before it, if any. */
function definitions(words: Word[], hits: Hit[]): Map<number, Hit[]> {
  const endingAt = new Map<number, Hit[]>();
  for (const hit of hits) {
    if (hit.rule.kind === 'phrases' || hit.rule.kind === 'hints') addTo(endingAt, hit.to, hit);
  }
  const defined = new Map<number, Hit[]>();
  for (let at = 1; at < words.length; at += 1) {
    const word = words[at] as Word;
    if (!isDefinedAt(word) || defined.has(word.stem)) continue;
    const letters = textOf(word).toLowerCase();
    // One word may come between, as in "Alzheimer's disease (AD)".
    const before = [...(endingAt.get(at - 1) ?? []), ...(endingAt.get(at - 2) ?? [])];
    const spelled = before.filter((hit) =>
      [hit.from, at - 1].every((place) =>
        letters.includes(
          textOf(words[place] as Word)
            .charAt(0)
            .toLowerCase(),
        ),
      ),
    );
    defined.set(word.stem, spelled);
  }
  return defined;
}

/**
 * Counts "MS" as what the record says it is. An abbreviation that the record leaves undefined
 * counts when the topic is named elsewhere, or else only in a title, if `vouched` for.
 */
export function resolveAbbreviations(words: Word[], hits: Hit[], vouched: boolean): Hit[] {
  if (hits.length === 0) return hits;
  const defined = definitions(words, hits);
  const spelledOut = hits.filter(({ rule }) => rule.kind !== 'abbreviations');
  const named = new Set(
    spelledOut.flatMap(({ rule }) => (rule.kind === 'within' ? [] : rule.owner)),
  );
  const resolved = hits.filter(({ rule, from }) => {
    if (rule.kind !== 'abbreviations') return true;
    const word = words[from] as Word;
    return (
      word.capitals &&
      !defined.has(word.stem) &&
      (named.has(rule.owner) || (vouched && word.zone === 'title'))
    );
  });
  if (defined.size === 0) return resolved;
  words.forEach((word, at) => {
    if (!word.capitals || isDefinedAt(word)) return;
    for (const { rule } of defined.get(word.stem) ?? []) resolved.push({ rule, from: at, to: at });
  });
  return resolved.sort((one, other) => one.from - other.from);
}
