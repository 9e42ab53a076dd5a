import { getChanges } from '../../../src/types/api/admin/edits';
import { getJournalHealth } from '../../../src/types/api/admin/health';
import {
  getJournalExport,
  listJournals,
  patchJournal,
  postJournal,
  postJournalImport,
} from '../../../src/types/api/admin/journals';
import { listOptions, patchOption, postOption } from '../../../src/types/api/admin/vocabulary';
import { deleteCorrection, getRuns, patchCorrection } from '../../../src/types/api/runs';
import { listChanges } from '../catalog/changeLog';
import type { Editor } from '../catalog/editCatalog';
import { writeJournalFile } from '../catalog/journalFile/journalFile';
import type { Context } from '../db/store';
import { healthReport } from '../health/healthReport';
import { translationModels } from '../health/translationModels';
import type { Api } from '../http/api';
import { listRuns } from '../pipeline/runs/runHistory';
import { addJournal } from './addJournal';
import { editJournal, importJournals } from './editJournals';
import { addToVocabulary, editVocabulary, listVocabulary } from './editVocabulary';

// The classifier's models are large, and a server seldom needs them.
const loadCorrection = () => import('../pipeline/correctArticle');

function editorOf(call: { caller: { name: string }; query: { dryRun: boolean } }): Editor {
  return { who: call.caller.name, dryRun: call.query.dryRun };
}

export function addAdminRoutes(api: Api, context: Context): void {
  api.on(listJournals, async () => ({ items: (await context.catalog()).journals }));
  api.on(postJournal, (call) => addJournal(context, editorOf(call), call.body));
  api.on(patchJournal, (call) => editJournal(context, editorOf(call), call.params.id, call.body));
  api.on(postJournalImport, (call) => {
    const { content, format } = call.body;
    const bytes = Buffer.from(content, format === 'xlsx' ? 'base64' : 'utf8');
    return importJournals(context, editorOf(call), bytes, format);
  });
  api.on(getJournalExport, async ({ query: { format } }) => ({
    format,
    content: writeJournalFile((await context.catalog()).journals, format),
  }));

  api.on(listOptions, async ({ params }) => ({
    items: await listVocabulary(context, params.group),
  }));
  api.on(postOption, (call) =>
    addToVocabulary(context, editorOf(call), call.params.group, call.body),
  );
  api.on(patchOption, (call) => editVocabulary(context, editorOf(call), call.params, call.body));

  api.on(getChanges, async ({ query }) => ({ items: await listChanges(context.store.db, query) }));
  api.on(getRuns, async ({ query }) => ({ items: await listRuns(context, query.limit) }));
  api.on(getJournalHealth, async () => ({
    items: await healthReport(context),
    translationModels: await translationModels(context),
  }));

  api.on(patchCorrection, async ({ params, body, caller }) =>
    (await loadCorrection()).correctArticle(context, params.id, body, caller.name),
  );
  api.on(deleteCorrection, async ({ params, caller }) =>
    (await loadCorrection()).correctArticle(context, params.id, null, caller.name),
  );
}
