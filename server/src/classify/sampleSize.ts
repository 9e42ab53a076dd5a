import type { ClassifierInput } from './classification';

const ENROLLED =
  /(?:total of|enrolled|included|assigned|recruited) (\d+(?:,\d{3})*) (?:\w+ )?(?:patients|participants|women|children|adults)|(?<![\d.,])(\d+(?:,\d{3})*) (?:\w+ )?(?:patients|participants|women|children|adults) (?:were|underwent) (?:random|enrolled|included|recruited)/;
const WITHOUT_PEOPLE = ['preclinical', 'narrative-review', 'guideline', 'editorial', 'protocol'];

/** The number of people studied, where the abstract states it. */
export function sampleSize({ abstract }: ClassifierInput, design = ''): number | null {
  if (WITHOUT_PEOPLE.includes(design)) return null;
  const match = ENROLLED.exec(abstract.map(({ text }) => text).join(' '));
  return match && Number((match[1] ?? match[2])!.replaceAll(',', ''));
}
