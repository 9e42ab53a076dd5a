import { unescape } from 'node:querystring';
import type { Db } from '../db/store';

const PMID = /(?:^(?=\d{5,}$)|\bpmid:? ?|\/(?:pubmed|med)\/|pubmed\.[a-z.]+\/)(\d{1,10})\b/;

/** A pasted DOI may end in a sentence's full stop, or in a publisher's "/full". */
function doisIn(text: string): string[] {
  const doi = /\b10\.\d{4,9}\/\S+/.exec(text)?.[0];
  if (!doi) return [];
  const bare = doi.replace(/[?#].*|[/.,;)\]>"']+$/, '');
  return [doi, doi.replace(/\W$/, ''), bare, bare.replace(/[/.](?:full|abstract|e?pdf|html)$/, '')];
}

async function findBy(
  db: Db,
  column: 'doi' | 'pmid' | 'pmcid',
  values: string[],
): Promise<number[]> {
  if (values.length === 0) return [];
  const rows = await db
    .selectFrom('articles')
    .select(['id', 'mergedInto', `${column} as value`])
    .where(column, 'in', values)
    .execute();
  const best = values.find((value) => rows.some((row) => row.value === value));
  return rows.filter((row) => row.value === best).map((row) => row.mergedInto ?? row.id);
}

/** The articles that a pasted PMID, PMCID or DOI stands for, bare or within an address. */
export async function findByIdentifier(db: Db, query: string): Promise<number[]> {
  const text = unescape(query)
    .toLowerCase()
    .replace(/\p{Cc}/gu, ' ');
  const found = await Promise.all([
    findBy(db, 'doi', doisIn(text)),
    findBy(db, 'pmid', PMID.exec(text)?.slice(1) ?? []),
    findBy(db, 'pmcid', /\bPMC\d+\b/.exec(text.toUpperCase()) ?? []),
  ]);
  return found.flat();
}
