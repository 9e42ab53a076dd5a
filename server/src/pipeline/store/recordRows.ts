import { toFlag } from '../../db/tables/columns';
import type { SourceRecordRow } from '../../db/tables/pipeline';
import { titleKey } from '../merge/lookAlikes';
import type { KeptRecord } from '../merge/mergeRecords';

/** Where a record stands. An abstract that its article holds is not stored a second time. */
export interface Filing {
  articleId: number | null;
  heldBack: boolean;
  unclassified: boolean;
  arrivedOn: string;
  sharesAbstract: boolean;
}

export function toRecordRow(kept: KeptRecord, filing: Filing): SourceRecordRow {
  const { source, key, pmid, pmcid, doi, journalId, abstract, cites = [], ...rest } = kept;
  return {
    source,
    key,
    pmid,
    pmcid,
    doi,
    journalId,
    articleId: filing.articleId,
    heldBack: toFlag(filing.heldBack),
    titleKey: titleKey(kept),
    cites: cites.join('\n'),
    unclassified: toFlag(filing.unclassified),
    arrivedOn: filing.arrivedOn,
    record: JSON.stringify(rest),
    abstract: filing.sharesAbstract ? null : JSON.stringify(abstract),
  };
}

export function fromRecordRow(row: SourceRecordRow, articleAbstract = '[]'): KeptRecord {
  const { source, key, pmid, pmcid, doi, journalId } = row;
  const abstract = JSON.parse(row.abstract ?? articleAbstract) as KeptRecord['abstract'];
  const cites = row.cites ? row.cites.split('\n') : [];
  // A record that was stored before citations were kept lacks these.
  const uncited = { volume: null, issue: null, issueYear: null, pages: null };
  const rest = JSON.parse(row.record) as KeptRecord;
  return { ...uncited, ...rest, source, key, pmid, pmcid, doi, journalId, abstract, cites };
}
