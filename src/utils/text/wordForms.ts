// Forms are tried at query time, where a wrong guess costs nothing: no text holds it.

type Rule = [RegExp, string];

const NUMBER: Rule[] = [
  [/(?<=[a-z]{2}[a-rt-z])s$/, ''],
  [/(?<=[a-z]{2}[a-rt-z])$/, 's'],
  [/(?<=..(?:ss|us|x|ch|sh))es$/, ''],
  [/(?<=..(?:ss|us|x|ch|sh))$/, 'es'],
  [/(?<=..)ies$/, 'y'],
  [/(?<=..)y$/, 'ies'],
  [/(?<=...)ses$/, 'sis'],
  [/(?<=...)sis$/, 'ses'],
];

const IRREGULAR = [
  ['child', 'children'],
  ['woman', 'women'],
  ['man', 'men'],
  ['mouse', 'mice'],
  ['criterion', 'criteria'],
  ['nucleus', 'nuclei'],
  ['stimulus', 'stimuli'],
  ['thrombus', 'thrombi'],
  ['embolus', 'emboli'],
  ['ganglion', 'ganglia'],
];

/** PRES is not the plural of "pre". */
const NOT_PLURAL = new Set(['pres', 'aids', 'news', 'lens', 'sars', 'mers', 'caps']);

/** British to American, then American to British. */
const SPELLING: Rule[] = [
  [/(?<=..|h|p)ae(?=[dmst])|^[ao]e(?=[dst]..)/g, 'e'],
  [/(?<=...)is(?=(?:e[ds]?|ations?|ing)$)/, 'iz'],
  [/(?<=...)our(?=(?:s|al)?$)/, 'or'],
  [/(?<=cent|fib)re(?=s?$)/, 'er'],
  [/(?<=^h)e(?=m[aio])|(?<=...)e(?=mi[ac])|(?<=p)e(?=di?[ai])|e(?=sthe|tiol)/g, 'ae'],
  [/e(?=dema|strog|sophag)/, 'oe'],
  [/(?<=...)iz(?=(?:e[ds]?|ations?|ing)$)/, 'is'],
  [/(?<=tum|behavi|col)or(?=(?:s|al)?$)/, 'our'],
  [/(?<=cent|fib)er(?=s?$)/, 're'],
];

function apply(rules: Rule[], word: string): string[] {
  const forms = [word];
  for (const [pattern, replacement] of rules) {
    const form = word.replace(pattern, replacement);
    if (form !== word) forms.push(form);
  }
  return forms;
}

function numberForms(word: string): string[] {
  if (NOT_PLURAL.has(word)) return [word];
  const forms = IRREGULAR.find((pair) => pair.includes(word)) ?? apply(NUMBER, word);
  return forms.filter((form) => !NOT_PLURAL.has(form));
}

/** A word's other number and spelling. Words of two letters, such as MS, have none. */
export function otherForms(word: string): string[] {
  const forms = new Set(apply(SPELLING, word).flatMap(numberForms));
  return [...forms].filter((form) => form !== word);
}

/** The same for a word inside a phrase, where English seldom has a plural. */
export function innerForms(word: string): string[] {
  const singular = word.endsWith('s') ? numberForms(word).slice(1, 2) : [];
  return [...apply(SPELLING, word).slice(1), ...singular];
}
