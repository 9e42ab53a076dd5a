import type { Change, EditResult, ReadersAffected } from '../../../../src/types/api/admin/edits';

function shown(value: unknown): string {
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  const parts = [value ?? []].flat();
  return (
    parts.map((part) => (typeof part === 'object' ? JSON.stringify(part) : part)).join('; ') ||
    '(none)'
  );
}

export function describeValues(values: object): string[] {
  return Object.entries(values).map(([name, value]) => `${name}: ${shown(value)}`);
}

export function describeChange({ kind, subjectId, before, after }: Change): string[] {
  if (kind === 'field' && !before)
    return [`New field "${shown(after.name)}" in ${shown(after.category)}`];
  const details = before
    ? Object.keys({ ...before, ...after }).map(
        (name) => `${name}: ${shown(before[name])} -> ${shown(after[name])}`,
      )
    : describeValues(after);
  return [
    `${before ? 'Changed' : 'New'} ${kind} ${subjectId}`,
    ...details.map((line) => `  ${line}`),
  ];
}

const EFFECTS: Record<keyof ReadersAffected, string> = {
  narrowed: 'Readers who lose something that they chose',
  emptied: 'Of those, left with nothing that gets new articles',
  widened: 'Readers whose choices now cover more',
  keptMoved: 'Readers who keep the moved subspecialty, now ticked by itself',
};

export function describeEdit({ applied, changes, readers, notes }: EditResult): string[] {
  const added = changes.filter(({ before }) => before === null).length;
  const counts = `${added} new, ${changes.length - added} changed`;
  const outcome = applied ? `Saved: ${counts}.` : `Dry run, nothing saved: ${counts}.`;
  return [
    ...changes.flatMap(describeChange),
    ...Object.entries(EFFECTS).flatMap(([effect, words]) => {
      const count = readers[effect as keyof ReadersAffected];
      return count > 0 ? `${words}: ${count}.` : [];
    }),
    changes.length > 0 ? outcome : 'Nothing to change.',
    ...notes,
  ];
}
