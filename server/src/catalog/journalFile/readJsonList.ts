import { z } from 'zod';
import { Refusal } from '../../runtime/errors';
import { parseJson, refuseProblems } from '../validated';
import { columnOf, LIST_SEPARATOR, tidy, type FileRow, type JournalFile } from './columns';

const listSchema = z.custom<unknown[]>(Array.isArray);
const fileSchema = z.union([
  listSchema,
  z.object({ items: listSchema }).transform(({ items }) => items),
  z.object({ journals: listSchema }).transform(({ journals }) => journals),
]);
const entrySchema = z.record(z.string(), z.unknown());

const isPlain = (value: unknown): boolean => typeof value !== 'object' || value === null;

/** A list of journals as `journals export`, `journals list --json` or the seed has it. */
export function readJsonList(text: string, mostEntries: number): JournalFile {
  const entries = fileSchema.safeParse(parseJson(text, 'The file')).data;
  if (!entries) throw new Refusal('invalid', 'The file must hold a list of journals: [{...}, ...]');
  if (entries.length > mostEntries) {
    throw new Refusal('tooLarge', `A journal file has at most ${mostEntries} journals`);
  }
  const problems: string[] = [];
  const ignored = new Set<string>();
  const rows = entries.map((entry, index): FileRow => {
    const place = `Entry ${index + 1}`;
    const values = entrySchema.safeParse(entry).data;
    if (!values) problems.push(`${place}: is not a journal, which looks like {"nlmId": ...}`);
    const cells = Object.entries(values ?? {}).flatMap(([heading, value]) => {
      const column = columnOf(heading);
      const parts = [value].flat();
      if (!column) ignored.add(heading);
      else if (!parts.every(isPlain)) problems.push(`${place}, column ${heading}: is not text`);
      const text = column && parts.every(isPlain) ? tidy(parts.join(LIST_SEPARATOR)) : '';
      return column && text ? { heading, column, text } : [];
    });
    return { place, cells };
  });
  refuseProblems(problems, 'Nothing was changed: ');
  ignored.delete('sectionId');
  return { rows, ignoredHeadings: [...ignored] };
}
