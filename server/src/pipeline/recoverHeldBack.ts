import type { Context } from '../db/context';
import { currentRules } from './currentRules';
import { completeArticles } from './upgrade';
import { admitHeldBack } from './store/reviewStored';

/**
 * After a change of scope: makes articles of those held-back records of these journals that are now
 * admitted, as back issues that notify nobody. Returns how many.
 */
export async function recoverHeldBack(
  context: Context,
  journalIds: readonly string[],
): Promise<number> {
  const recovered = await admitHeldBack(context, journalIds, await currentRules(context));
  if (recovered > 0) await completeArticles(context);
  return recovered;
}
