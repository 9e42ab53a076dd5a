import { fold } from '../../../src/utils/text/fold';

const SPELLED_OUT: Record<string, string> = { α: 'alpha', β: 'beta', γ: 'gamma', κ: 'kappa' };
const BEYOND_ASCII = /[\u0080-\uffff]/;

function plainSigns(folded: string): string {
  return folded
    .replace(/\d(?=[⁰¹²³⁴-⁹])/g, '$& ')
    .replace(/[™℠]/g, ' ')
    .replace(/[’ʼ′´]/g, "'")
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[αβγκ]/g, (letter) => SPELLED_OUT[letter] ?? letter)
    .replace(/·(?<=\d.)(?=\d)/g, '.')
    .replace(/[^\0-\x7f\p{L}\p{N}]+/gu, ' ');
}

/**
 * A text as the index holds it: folded words parted by one space or more. A figure stays one word,
 * be it 0.72, 0·72 or 0,72, and the possessive goes. Changing this needs a new index.
 */
export function toWordLine(text: string): string {
  const folded = fold(text);
  return (BEYOND_ASCII.test(folded) ? plainSigns(folded) : folded)
    .replace(/,(?<=\d.)(?=\d)/g, '.')
    .replace(/'s\b|[^ .a-z\d\u0080-\uffff]|\.(?!(?<=\d.)\d)/g, ' ');
}

export function toWords(text: string): string[] {
  return toWordLine(text).split(' ').filter(Boolean);
}

/** The word that ties initials to their surname, so that "Muller A" is not any Müller. */
export function nameWord(surname: string, initials: string): string {
  return `${surname}_${initials}`;
}

/** "van der Berg JH" gives van, der, berg and berg_jh. A group's name gives just its words. */
export function authorWords(author: string): string[] {
  const words = toWords(author);
  const [surname, initials] = words.slice(-2);
  if (!surname || !initials || !/ \p{Lu}{1,4}$/u.test(author)) return words;
  return [...words.slice(0, -1), nameWord(surname, initials)];
}
