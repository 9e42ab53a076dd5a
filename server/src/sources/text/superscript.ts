const PLAIN = '0123456789+-−–‐‑=()nm';
const RAISED = '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁻⁻⁻⁼⁽⁾ⁿᵐ';
const RAISABLE = new RegExp(`^[${PLAIN.replace('-', '\\-')}]+$`);
const FINE_ON_THE_LINE = /^(?:st|nd|rd|th|TM|[®©™°*†‡§′″'’.,;:]*)$/;

/** Keeps raised text apart from what it follows, so that 10 to the 9th never reads as 109. */
export function superscript(text: string): string {
  const core = text.trim();
  if (FINE_ON_THE_LINE.test(core)) return text;
  const tight = core.replace(/^([-+−–])\s+/, '$1');
  const raised = RAISABLE.test(tight)
    ? [...tight].map((character) => RAISED[PLAIN.indexOf(character)]).join('')
    : `^(${core})`;
  return text.replace(core, () => raised);
}
