import { z } from 'zod';

function checkDigit(issn: string): string {
  const digits = [...issn.replace('-', '').slice(0, 7)];
  const sum = digits.reduce((total, digit, place) => total + Number(digit) * (8 - place), 0);
  return '0123456789X'.charAt((11 - (sum % 11)) % 11);
}

/** An ISSN in its printed form, from one typed with any dash or none. Null for other text. */
export function formatIssn(text: string): string | null {
  const parts = /^(\d{4})[\s\p{Pd}−]{0,3}(\d{3}[\dX])$/u.exec(text.trim().toUpperCase());
  return parts && `${parts[1]}-${parts[2]}`;
}

export const issnSchema = z
  .string()
  .max(40)
  .transform((text, context) => {
    const issn = formatIssn(text);
    if (issn?.endsWith(checkDigit(issn))) return issn;
    context.addIssue(
      issn
        ? `ISSN ${issn} has a wrong check digit; look for a typing mistake`
        : `${JSON.stringify(text)} is not an ISSN, which looks like 0028-3878`,
    );
    return z.NEVER;
  });

/** Every form in NLM's journal list: 7, 9 or 16 digits, or 7 or 8 digits and a letter. */
export const NLM_ID = /^(\d{7}|\d{9}|\d{16}|\d{7,8}[A-Z])$/;

export const nlmIdSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(NLM_ID, 'is not an NLM id, which looks like 0401060, 101139309 or 2985213R');
