import type { Catalog } from '../../../src/types/api/catalog';
import type { Context } from '../db/context';
import type { Classifier } from './classify/classification';
import { createClassifier } from './classify/createClassifier';
import type { Rules } from './store/decide';

const built = new WeakMap<Catalog, Rules>();

/** The classifier and the journals under the catalog as it stands. */
export async function currentRules(context: Context): Promise<Rules> {
  const catalog = await context.catalog();
  // Loading the classifier takes a while, and a run with nothing new never asks it.
  let classifier: Classifier | undefined;
  const rules: Rules = built.get(catalog) ?? {
    classify: (input) => (classifier ??= createClassifier(catalog))(input),
    journals: new Map(catalog.journals.map((journal) => [journal.id, journal])),
    afresh: false,
  };
  built.set(catalog, rules);
  return rules;
}
