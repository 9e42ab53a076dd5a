import { getChanges, limitSchema } from '../../../../src/types/api/admin/edits';
import type { JournalHealth } from '../../../../src/types/api/admin/health';
import { listChanges } from '../../catalog/changeLog';
import { validated } from '../../catalog/validated';
import { healthReport } from '../../health/healthReport';
import { translationModels } from '../../health/translationModels';
import { describeModel, describeRun, describeSourceFaults } from '../../pipeline/runs/describeRun';
import { listRuns } from '../../pipeline/runs/runHistory';
import { withContext } from '../withContext';
import { print, table, type Output } from './conventions';
import { describeChange } from './describeEdit';

const percent = (share: number | null): string =>
  share === null ? '-' : `${Math.round(share * 100)}%`;

function healthTable(journals: JournalHealth[]): string[] {
  return table(
    [
      'Journal',
      'Last article',
      'A week',
      'Held back',
      'No topic',
      'No design',
      'Last read',
      'Flags',
    ],
    journals.map((journal) => [
      journal.journalId,
      journal.lastArticleAt?.slice(0, 10) ?? 'none yet',
      journal.articlesPerWeek,
      journal.heldBack,
      percent(journal.unclassified.topic),
      percent(journal.unclassified.design),
      journal.active ? (journal.lastReadAt?.slice(0, 10) ?? 'not yet') : 'deactivated',
      journal.flags.map(({ kind }) => kind).join(', '),
    ]),
  );
}

export async function health(options: Output & { flagged?: boolean }): Promise<void> {
  const [report, lastRuns, models] = await withContext((context) =>
    Promise.all([healthReport(context), listRuns(context, 1, 'fetch'), translationModels(context)]),
  );
  const flagged = report.filter(({ flags }) => flags.length > 0);
  const active = report.filter((journal) => journal.active);
  const waiting = active.filter(({ lastArticleAt, heldBack }) => !lastArticleAt && !heldBack);
  const [oldestRead] = active.flatMap(({ lastReadAt }) => lastReadAt ?? []).sort();
  const shown = options.flagged ? flagged : report;
  print(options, shown, () => [
    ...(shown.length > 0 ? [...healthTable(shown), ''] : []),
    ...flagged.flatMap(({ flags }) => flags.map(({ message }) => `Flag: ${message}`)),
    `${active.length} active journals: ${flagged.length} flagged, ${waiting.length} with no record yet.`,
    oldestRead
      ? `The least recent read of a journal was at ${oldestRead}.`
      : 'The sources have never been read.',
    ...lastRuns.flatMap(describeSourceFaults).map((fault) => `At the last run: ${fault}`),
    ...models.map(describeModel),
  ]);
}

export async function runs(options: Output & { limit: string }): Promise<void> {
  const limit = validated(limitSchema, options.limit, '--limit');
  const found = await withContext((context) => listRuns(context, limit));
  print(options, found, () => (found.length > 0 ? found.map(describeRun) : ['No run yet.']));
}

export async function changes(
  subjectId: string | undefined,
  { json, ...page }: Output,
): Promise<void> {
  const query = validated(getChanges.query, { ...page, subjectId });
  const found = await withContext(({ store }) => listChanges(store.db, query));
  const lines = found.flatMap((change) => [
    `${change.id}. ${change.at}, by ${change.who}`,
    ...describeChange(change).map((line) => `  ${line}`),
  ]);
  print({ json }, found, () => (lines.length > 0 ? lines : ['No such changes.']));
}
