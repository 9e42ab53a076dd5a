import type { z } from 'zod';
import { describeError, Refusal } from '../runtime/errors';

const MOST_PROBLEMS_NAMED = 100;

export function refuseProblems(problems: string[], lead = ''): void {
  if (problems.length === 0) return;
  const named = problems.slice(0, MOST_PROBLEMS_NAMED);
  if (problems.length > named.length) named.push(`and ${problems.length - named.length} more`);
  throw new Refusal('invalid', lead + named.join(' | '));
}

/** Parses what a curator wrote, or refuses it by naming each wrong property of `subject`. */
export function validated<T>(schema: z.ZodType<T>, value: unknown, subject = ''): T {
  const { data, error } = schema.safeParse(value);
  refuseProblems(
    (error?.issues ?? []).map(({ path, message }) =>
      [subject, path.join('.'), message].filter(Boolean).join(': '),
    ),
  );
  return data as T;
}

export function parseJson(text: string, subject: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new Refusal('invalid', `${subject} is not JSON: ${describeError(error)}`);
  }
}
