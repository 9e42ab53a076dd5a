import { SOURCE_NAMES } from '../../../../src/types/api/articles';
import type {
  Intake,
  PipelineRun,
  RecordOutcome,
  SourceReport,
} from '../../../../src/types/api/runs';
import type { TranslationModel } from '../../../../src/types/api/summaries';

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

export function describeModel({ lang, state, reason }: TranslationModel): string {
  return `Translation to ${lang} is ${state}${reason ? `: ${reason}` : ''}`;
}

/** What was wrong with each source in a run. */
export function describeSourceFaults({ details }: PipelineRun): string[] {
  return details.sources.flatMap(({ source, failure, silentSince, awaited }) => [
    ...(failure ? [failure] : []),
    ...(silentSince
      ? [`${SOURCE_NAMES[source]} has had no new record from ${silentSince} on`]
      : []),
    ...(awaited
      ? [`${SOURCE_NAMES[source]} has yet to deliver ${awaited} of the records it listed`]
      : []),
  ]);
}

/** A run as lines for a person. */
export function describeRun(run: PipelineRun): string {
  const { sources, files, flags, failure, interruptions, unclassified, translationModels } =
    run.details;
  const counts = `fetched ${run.fetched}, added ${run.added}, errors ${run.errors}`;
  const details = [
    ...interruptions.map(({ startedAt, cause }) => `Attempt of ${startedAt}: ${cause}`),
    ...sources.flatMap((one) =>
      describeIntake(`${SOURCE_NAMES[one.source]}, ${one.from} to ${one.to}`, one),
    ),
    ...files.flatMap((one) => describeIntake(one.file, one)),
    ...(unclassified ? [`The classifier failed on ${unclassified}; each run tries again`] : []),
    ...translationModels
      .filter(({ state }) => state === 'unavailable' || state === 'failed')
      .map(describeModel),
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
