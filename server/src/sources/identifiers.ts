export function readPmid(text = ''): string | null {
  return /^[1-9]\d{0,9}$/.test(text) ? text : null;
}

export function readPmcid(text = ''): string | null {
  const digits = /^(?:PMC)?(\d{1,10})(?:\.\d+)?$/i.exec(text)?.[1];
  return digits ? `PMC${digits}` : null;
}

/** Placeholders such as "n/a" give null, or all the records that carry one would be merged. */
export function readDoi(text = ''): string | null {
  const doi = /^(?:https?:\/\/(?:dx\.)?doi\.org\/|doi: ?)?(10\.\d{4,9}\/\S{1,300})$/i.exec(text);
  return doi?.[1]?.toLowerCase() ?? null;
}

export function readIssns(texts: (string | undefined)[]): string[] {
  const issns = texts.map((text = '') => text.toUpperCase());
  return [...new Set(issns.filter((issn) => /^\d{4}-\d{3}[\dX]$/.test(issn)))];
}
