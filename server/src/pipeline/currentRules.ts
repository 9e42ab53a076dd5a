import type { Catalog } from '../../../src/types/api/catalog';
import type { Classifier } from '../classify/classification';
import { createClassifier } from '../classify/createClassifier';
import type { Context } from '../db/store';
import { describeError } from '../runtime/errors';
import type { IntakeRules } from './store/decide';

const built = new WeakMap<Catalog, IntakeRules>();

function buildRules(catalog: Catalog, log: Context['log']): IntakeRules {
  let classifier: Classifier | undefined;
  return {
    journals: new Map(catalog.journals.map((journal) => [journal.id, journal])),
    afresh: false,
    classify(input) {
      // Loading takes a while, and a run that finds nothing new never needs it.
      classifier ??= createClassifier(catalog);
      try {
        return classifier(input);
      } catch (error) {
        // One record must not stop all others. It is marked, and the next run tries again.
        log.error({ title: input.title }, `Could not classify: ${describeError(error)}`);
        return null;
      }
    },
  };
}

/** The classifier and the journals under the catalog as it stands. */
export async function currentRules(context: Context): Promise<IntakeRules> {
  const catalog = await context.catalog();
  if (!built.has(catalog)) built.set(catalog, buildRules(catalog, context.log));
  return built.get(catalog)!;
}
