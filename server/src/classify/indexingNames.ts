/** The names of a record's publication types or MeSH headings. */
export function namesOf(items: { name: string }[]): Set<string> {
  const names = new Set<string>();
  for (const { name } of items) names.add(name);
  return names;
}

export function firstIn(names: Set<string>, wanted: string[]): string | undefined {
  for (const name of wanted) if (names.has(name)) return name;
  return undefined;
}
