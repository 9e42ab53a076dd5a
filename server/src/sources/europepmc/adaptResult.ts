import type { AbstractSection, SourceRecord } from '../sourceRecord';
import { readCorrections } from '../corrections';
import { readDoi, readIssns, readPmcid, readPmid } from '../identifiers';
import {
  dateOfParts,
  dateOfText,
  firstPublished,
  wholeDay,
  yearOf,
  type PublicationDate,
} from '../publicationDate';
import type { Element } from '../text/element';
import { flatten } from '../text/flatten';
import { parseLooseMarkup, stripMarkup } from '../text/looseMarkup';
import type { Result } from './resultSchema';

const readDay = (day: string): PublicationDate | null => dateOfParts(...day.split('-', 3));

function readSections(markup: string): AbstractSection[] {
  const root = parseLooseMarkup(markup);
  let body: Element['children'] = [];
  const parts = [{ label: '', body }];
  for (const node of root.children) {
    if (typeof node === 'string' || node.name !== 'h4') body.push(node);
    else parts.push({ label: flatten(node), body: (body = []) });
  }
  return parts
    .map((part) => ({
      label: part.label && !/^unlabelled$/i.test(part.label) ? part.label : null,
      category: null,
      text: flatten({ ...root, children: part.body }),
    }))
    .filter((section) => section.text);
}

function readAuthors({ authorList, authorString }: Result): string[] {
  const names =
    authorList.length > 0
      ? authorList.map((author) => author.fullName || author.collectiveName)
      : authorString.replace(/\.$/, '').split(', ');
  return names.map(stripMarkup).filter(Boolean);
}

/** `printPublicationDate` is of no use, as it pads the unknown parts with 01. */
function readIssueDate({
  journalInfo,
  pubYear,
  firstPublicationDate,
}: Result): PublicationDate | null {
  if (!journalInfo) return readDay(firstPublicationDate) ?? dateOfParts(pubYear);
  return (
    dateOfText(journalInfo.dateOfPublication) ??
    dateOfParts(journalInfo.yearOfPublication || pubYear, journalInfo.monthOfPublication)
  );
}

/** A `core` result as a record. Throws when it lacks what no article can do without. */
export function adaptResult(result: Result): SourceRecord {
  const pmid = readPmid(result.pmid || (result.source === 'MED' ? result.id : ''));
  const id = result.id || pmid;
  if (!id) throw new Error('it has no id');
  const title = stripMarkup(result.title);
  const publicationTypes = result.pubTypeList.map((name) => ({ ui: null, name }));
  const links = result.commentCorrectionList.map((link) => ({
    type: link.type,
    pmid: link.source === 'MED' ? readPmid(link.id) : null,
  }));
  const { corrections, notice } = readCorrections(title, publicationTypes, links);
  if (!title && !notice) throw new Error('it has no title');

  const journal = result.journalInfo?.journal;
  const enteredOn = wholeDay(readDay(result.firstIndexDate || result.dateOfCreation));
  return {
    source: 'europepmc',
    key: `${result.source || 'MED'}:${id}`,
    pmid,
    pmcid: readPmcid(result.pmcid),
    doi: readDoi(result.doi),
    title,
    authors: readAuthors(result),
    journal: {
      nlmId: journal?.nlmid || null,
      issns: readIssns([journal?.issn, journal?.essn]),
      title: stripMarkup(journal?.title ?? ''),
    },
    ...firstPublished(readDay(result.electronicPublicationDate), readIssueDate(result), enteredOn),
    volume: result.journalInfo?.volume || null,
    issue: result.journalInfo?.issue || null,
    issueYear: yearOf(readIssueDate(result)),
    pages: result.pageInfo || null,
    enteredOn,
    revisedOn: wholeDay(readDay(result.dateOfRevision)),
    abstract: readSections(result.abstractText),
    copyright: null,
    publicationTypes,
    mesh: result.meshHeadingList.map((heading) => ({
      ui: null,
      name: heading.descriptorName,
      major: [heading, ...heading.meshQualifierList].some((part) => part.majorTopic_YN === 'Y'),
      qualifiers: heading.meshQualifierList.map((qualifier) => qualifier.qualifierName),
    })),
    keywords: result.keywordList.map(stripMarkup).filter(Boolean),
    freeFullText:
      result.isOpenAccess === 'Y' ||
      result.fullTextUrlList.some((url) => ['OA', 'F'].includes(url.availabilityCode)),
    corrections,
    notice,
  };
}
