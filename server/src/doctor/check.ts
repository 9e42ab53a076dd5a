/** One line of the doctor's report. A `warning` deserves a look, but nothing is lost by it. */
export interface Check {
  name: string;
  state: 'ok' | 'warning' | 'failed';
  detail: string;
  /** Null when the state is `ok`. */
  remedy: string | null;
}

export const REPORT_IT = 'The service may have changed: upgrade neurodigest, or report this line';

export function ok(name: string, detail: string): Check {
  return { name, state: 'ok', detail, remedy: null };
}

export function warning(name: string, detail: string, remedy: string): Check {
  return { name, state: 'warning', detail, remedy };
}

export function failed(name: string, detail: string, remedy: string): Check {
  return { name, state: 'failed', detail, remedy };
}

/** The first few of a list, for a line that must stay one line. */
export function someOf(items: readonly string[], most = 5): string {
  const rest = items.length > most ? ` and ${items.length - most} more` : '';
  return items.slice(0, most).join(', ') + rest;
}

export function describeCheck({ name, state, detail, remedy }: Check): string {
  const label = { ok: 'ok', warning: 'warning', failed: 'FAILED' }[state];
  return `${label.padEnd(8)}${name}: ${detail}${remedy ? `. ${remedy}` : ''}`;
}
