import type { Language } from '../../../../src/types/api/common';
import type { TargetLanguage } from '../../db/tables/translations';

const words = (pattern: string): RegExp => new RegExp(`(?<!\\p{L})(?:${pattern})(?!\\p{L})`, 'giu');
const stems = (pattern: string): RegExp => new RegExp(pattern, 'giu');

interface Wording {
  /** Says "not" outright. */
  denies: RegExp;
  /** May stand for "not" in the other language, as "unknown" for "not known". */
  implies: RegExp;
  up: RegExp;
  down: RegExp;
}

const WORDING: Record<Language, Wording> = {
  en: {
    denies: words(
      "not(?! only)|no(?![.-])|never|neither|none|nothing|nobody|without|cannot|\\p{L}+n['’]t",
    ),
    implies: words(
      '(?:un(?!der(?!$)|i[tqv]|til)|non|in(?:ab|ac|ad|ap|com[p]l|conc|cons[i]s|cor|cur|def|dep|dir|dis|ef|eli|ev|ex|fre|sig|suf|tol|tra[c]|val|vis|vol)|im[mp]|irr|asym|atyp|afeb|abnorm|lack|fail|absen|negativ|exclu|refus|disagree|insuff)\\p{L}*|' +
        '\\p{L}+less(?:ly)?|free|nor|not|no|yet|only|until|little|few|poor(?:ly)?|rather|instead|but|despite|remains?|naive|naïve|hardly|rarely|prevent\\p{L}*|miss\\p{L}*|elusive|regardless|pending|zero',
    ),
    up: words(
      '(?:increas|improv|elevat|enhanc|rais|prolong)\\p{L}*|higher|greater|longer|larger|more|better|rose|rise[sn]?|superior',
    ),
    down: words(
      '(?:decreas|reduc|declin|worsen|lower|diminish)\\p{L}*|less|fewer|shorter|smaller|worse|poorer|fell|inferior',
    ),
  },
  nl: {
    denies: words('niet(?! alleen)|geen|nooit|noch|niets|niemand|nergens|zonder|evenmin'),
    implies: words(
      'on(?!der|ze|s$|t)\\p{L}{4,}|non|\\p{L}*(?:vrije?|loos|loze)|(?:gebrek|ontbr|afwezig)\\p{L}*',
    ),
    up: stems(
      'hoger|hoog|toen[ae]m|toegenomen|\\btoe\\b|verbeter|grote?r|langer|\\bmeer\\b|vaker|beter|stijg|ste+g|verleng|superieur',
    ),
    down: stems(
      'lager|verla+g|afn[ae]m|afgenomen|\\baf\\b|minder|\\b(?:ge)?daal|daling|reduc|slechter|korter|kleiner|achteruit|inferieur',
    ),
  },
  es: {
    denies: words(
      'no(?! s[oó]lo| obstante)|nunca|jamás|ning[uú]n[oa]?|nada|nadie|tampoco|sin(?! embargo)',
    ),
    implies: words(
      'ni|(?:desconoc|ausen|falt|carec|carencia|libre|exent|incapa|imposib|insuficien|inadecua|inciert|improbab|inefica|asintom|ignor|incomplet|independien)\\p{L}*',
    ),
    up: stems(
      'aument|increment|mayor(?!ía)|mejor|superior|elev|\\bmás (?!baj|cort|peque|lent)|prolong|\\bsub[ei]',
    ),
    down: stems(
      'disminu|reduc|reduj|menor|menos|peor|inferior|\\bbaj[aoó]|descen|deterior|más (?:cort|peque)|declive|\\bca[yíe]',
    ),
  },
};

const count = (pattern: RegExp, text: string): number => text.match(pattern)?.length ?? 0;

/** Whether `output` lost or gained a "not". */
export function changesNegation(source: string, output: string, lang: TargetLanguage): boolean {
  const [from, to] = [WORDING.en, WORDING[lang]];
  const [denied, denying] = [count(from.denies, source), count(to.denies, output)];
  if (denying + count(to.implies, output) < denied) return true;
  // Spanish denies twice where English does once, so only a first denial counts as new.
  return denying > 0 && denied + count(from.implies, source) === 0;
}

/** Whether a sentence that points one way only now points the other way only. */
export function reversesDirection(source: string, output: string, lang: TargetLanguage): boolean {
  const way = (text: string, { up, down }: Wording): number =>
    Math.sign(count(up, text)) - Math.sign(count(down, text));
  return way(source, WORDING.en) * way(output, WORDING[lang]) < 0;
}

/** Whether the model stopped early, repeated itself or handed the English back. */
export function isGarbled(source: string, output: string): boolean {
  if (output.length < 0.8 * source.length - 10 || output.length > 1.7 * source.length + 25)
    return true;
  if (/ (?:de|het|een|van|en|el|la|los|las|del|y|que)\.$/.test(output)) return true;
  const stutter = /(?<!\p{L})(\p{L}[\p{L} ]{1,40}?)(?:,? \1){2}(?!\p{L})/u;
  if (stutter.test(output) && !stutter.test(source)) return true;
  const written = new Set(output.match(/\p{L}+/gu));
  const plain = source.match(/(?<![\p{L}-])[a-z]{3,}(?![\p{L}-])/gu) ?? [];
  return plain.length >= 6 && plain.filter((word) => written.has(word)).length > 0.6 * plain.length;
}
