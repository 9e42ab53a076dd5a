import { deleteCorrection, patchCorrection } from '../../../src/types/api/runs';
import type { Context } from '../db/context';
import type { Api } from '../http/api';

// The classifier's models are large, and a server seldom needs them.
const loadCorrection = () => import('../pipeline/correctArticle');

export function addArticleAdminRoutes(api: Api, context: Context): void {
  api.on(patchCorrection, async ({ params, body, caller }) =>
    (await loadCorrection()).correctArticle(context, params.id, body, caller.name),
  );
  api.on(deleteCorrection, async ({ params, caller }) =>
    (await loadCorrection()).correctArticle(context, params.id, null, caller.name),
  );
}
