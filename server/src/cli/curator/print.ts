import type { Output } from './options';

/** The data as JSON, or the lines for a person. */
export function print({ json }: Output, data: unknown, lines: () => string[]): void {
  console.log(json ? JSON.stringify(data, null, 2) : lines().join('\n'));
}

export function table(headings: string[], rows: (string | number)[][]): string[] {
  const all = [headings, ...rows.map((row) => row.map(String))];
  const widths = headings.map((_, at) => Math.max(...all.map((row) => row[at]?.length ?? 0)));
  return all.map((row) =>
    row
      .map((cell, at) => cell.padEnd(widths[at] ?? 0))
      .join('  ')
      .trimEnd(),
  );
}
