import { children, type Element } from './element';

const PLAIN = '0123456789+-−–‐‑=()nm';
const RAISED = '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁻⁻⁻⁼⁽⁾ⁿᵐ';
const RAISABLE = new RegExp(`^[${PLAIN.replace('-', '\\-')}]+$`);
const FINE_ON_THE_LINE = /^(?:st|nd|rd|th|TM|[®©™°*†‡§′″'’.,;:]*)$/;

/** Keeps raised text apart from what it follows, so that 10 to the 9th never reads as 109. */
function superscript(text: string): string {
  const core = text.trim();
  if (FINE_ON_THE_LINE.test(core)) return text;
  const tight = core.replace(/^([-+−–])\s+/, '$1');
  const raised = RAISABLE.test(tight)
    ? [...tight].map((character) => RAISED[PLAIN.indexOf(character)]).join('')
    : `^(${core})`;
  return text.replace(core, () => raised);
}

const BLOCKS = new Set([
  'p',
  'br',
  'div',
  'li',
  'sec',
  'title',
  'h1',
  'h2',
  'h3',
  'h4',
  'h5',
  'h6',
]);
const MATH_TOKENS = new Set(['mi', 'mn', 'mo', 'mtext', 'ms']);
const UNUSUAL = /[^ -~\xa0-\u2027\u202a-\ud7ff]/;

const localName = ({ name }: Element): string => name.slice(name.indexOf(':') + 1);
const grouped = (term: string): string => (/^[\p{L}\d.]*$/u.test(term) ? term : `(${term})`);

function formula(element: Element): string {
  const name = localName(element);
  if (MATH_TOKENS.has(name)) return contents(element);
  const terms = children(element).map(formula);
  const [first = '', second = '', third = ''] = terms;
  switch (name) {
    case 'annotation':
    case 'annotation-xml':
    case 'mphantom':
      return '';
    case 'mspace':
      return ' ';
    case 'msup':
      return first + superscript(second);
    case 'msubsup':
      return first + second + superscript(third);
    case 'mmultiscripts':
      return withScripts(element, terms);
    case 'mfrac':
      return `${grouped(first)}/${grouped(second)}`;
    case 'msqrt':
      return `√${grouped(terms.join(''))}`;
    case 'mroot':
      return `${superscript(second)}√${grouped(first)}`;
    case 'mfenced': {
      const { open = '(', close = ')', separators = ',' } = element.attributes;
      return open + terms.join(separators.charAt(0)) + close;
    }
    case 'mtable':
    case 'mtr':
      return terms.join(' ');
    default:
      return terms.length > 0 ? terms.join('') : contents(element).trim();
  }
}

/** A base, then pairs of lower and upper scripts; those after `mprescripts` stand before it. */
function withScripts(element: Element, terms: string[]): string {
  const marker = children(element).findIndex((part) => localName(part) === 'mprescripts');
  const end = marker < 0 ? terms.length : marker;
  const pairs = (scripts: string[]): string =>
    scripts.map((script, index) => (index % 2 ? superscript(script) : script)).join('');
  return pairs(terms.slice(end + 1)) + (terms[0] ?? '') + pairs(terms.slice(1, end));
}

function inline(element: Element): string {
  const name = localName(element);
  // Older records mark raised text as `pre`.
  if (name === 'sup' || name === 'pre') return superscript(contents(element));
  if (name === 'math') return formula(element);
  return BLOCKS.has(name) ? ` ${contents(element)} ` : contents(element);
}

function contents(element: Element): string {
  let text = '';
  for (const node of element.children) text += typeof node === 'string' ? node : inline(node);
  return text;
}

/** One line without control characters. Thin and no-break spaces stay, as figures hold them. */
export function tidy(text: string): string {
  if (!UNUSUAL.test(text) && !text.includes('  ')) return text.trim();
  return text
    .replace(/[\t-\r\u0085\u2028\u2029]/g, ' ')
    .replace(/[\p{Cc}\p{Cs}]/gu, '')
    .replace(/ {2,}/g, ' ')
    .trim();
}

/** Mixed content, MathML included, as one line of plain text. */
export function flatten(element: Element | undefined): string {
  return element ? tidy(contents(element)) : '';
}
