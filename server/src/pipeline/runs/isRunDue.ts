import type { PipelineRun } from '../../../../src/types/api/runs';
import { DAY_MS } from '../../runtime/time';

const HOUR_MS = 3_600_000;
const NIGHT_STARTS_MS = 2 * HOUR_MS;
export const RETRY_AFTER_MS = HOUR_MS;

/** Whether the night that began at the last 02:00 UTC still needs a run, given the last fetch. */
export function isRunDue(last: PipelineRun | undefined, now: Date): boolean {
  if (!last?.finishedAt) return true;
  const night = (moment: number): number => Math.floor((moment - NIGHT_STARTS_MS) / DAY_MS);
  if (night(Date.parse(last.startedAt)) !== night(now.getTime())) return true;
  return last.state === 'failed' && now.getTime() - Date.parse(last.finishedAt) >= RETRY_AFTER_MS;
}
