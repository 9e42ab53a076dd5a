import type { Intake, PipelineRun, RecordOutcome, SourceReport } from '../../../../src/types/api/runs';
import { SOURCE_NAMES } from '../../catalog/sourceNames';

const OUTCOMES: Record<RecordOutcome, string> = {
  added: 'added',
  updated: 'updated',
  unchanged: 'already stored',
  notice: 'read as an erratum, concern or retraction notice',
  notArticle: 'kept out of the feed as a congress abstract or front matter',
  heldBack: 'held back as not neurological',
  unlisted: 'skipped as the journal is not on the list',
  inactive: 'skipped as the journal is inactive',
  untitled: 'skipped for want of a title',
};

function describeIntake(name: string, intake: Intake & Partial<SourceReport>): string[] {
  const faulty = intake.errors - (intake.failure || intake.silentSince ? 1 : 0);
  const counts = [
    ...Object.entries(OUTCOMES).map(([id, words]) => [intake.outcomes[id as RecordOutcome], words]),
    [faulty, 'damaged, unreadable or not delivered'],
    [intake.awaited, 'to be asked for again'],
  ];
  return [
    `${name}: ${intake.fetched} fetched`,
    ...counts.flatMap(([count, words]) => (count ? `  ${count} ${words}` : [])),
    ...intake.warnings.map((warning) => `  Warning: ${warning}`),
    ...(intake.failure ? [`  Failed: ${intake.failure}`] : []),
  ];
}

/** A run as lines for a person. */
export function describeRun(run: PipelineRun): string {
  const { sources, files, flags, failure, interruptions, unclassified, translationProblem } = run.details;
  const counts = `fetched ${run.fetched}, added ${run.added}, errors ${run.errors}`;
  const details = [
    ...interruptions.map(({ startedAt, cause }) => `Attempt of ${startedAt}: ${cause}`),
    ...sources.flatMap((one) =>
      describeIntake(`${SOURCE_NAMES[one.source]}, ${one.from} to ${one.to}`, one),
    ),
    ...files.flatMap((one) => describeIntake(one.file, one)),
    ...(unclassified ? [`The classifier failed on ${unclassified}; each run tries again`] : []),
    ...(translationProblem ? [`Translation: ${translationProblem}`] : []),
    ...flags.map((flag) => `Flag: ${flag.message}`),
    ...(failure ? [`Failed: ${failure}`] : []),
  ];
  return [`${run.id} (${run.kind}, ${run.startedAt}) ${run.state}: ${counts}`, ...details].join(
    '\n  ',
  );
}

/** Why a run failed, in one line. */
export function describeFailure({ details: { sources, files } }: PipelineRun): string {
  return [...sources, ...files].flatMap(({ failure }) => failure ?? []).join('; ');
}
