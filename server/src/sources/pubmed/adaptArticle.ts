import type { AbstractSection, MeshHeading, SourceRecord } from '../sourceRecord';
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
import { child, children, type Element } from '../text/element';
import { flatten } from '../text/flatten';
import { stripMarkup } from '../text/looseMarkup';

const field = (parent: Element | undefined, name: string): string => flatten(child(parent, name));
const isValid = (element: Element): boolean => element.attributes.ValidYN !== 'N';
const isMajor = (element: Element): boolean => element.attributes.MajorTopicYN === 'Y';

/** Some publishers deliver their tags and entities escaped once more. */
const prose = (element: Element | undefined): string => stripMarkup(flatten(element));

function readDate(date: Element | undefined): PublicationDate | null {
  return (
    dateOfParts(field(date, 'Year'), field(date, 'Month'), field(date, 'Day')) ??
    dateOfText(field(date, 'MedlineDate'))
  );
}

function readTitle(article: Element | undefined): string {
  const title = prose(child(article, 'ArticleTitle'));
  if (title && !/^\[not available\]\.?$/i.test(title)) return title;
  return prose(child(article, 'VernacularTitle')) || title;
}

function readAuthor(author: Element): string {
  const surname = field(author, 'LastName');
  if (!surname) return prose(child(author, 'CollectiveName'));
  return [surname, field(author, 'Initials'), field(author, 'Suffix')].filter(Boolean).join(' ');
}

/** Without an abstract of its own, another English one serves; a lay summary only as the last. */
function findAbstract(citation: Element | undefined): Element | undefined {
  const english = children(citation, 'OtherAbstract').filter(
    ({ attributes }) => (attributes.Language ?? 'eng') === 'eng',
  );
  const isLay = ({ attributes }: Element): number =>
    +(attributes.Type === 'plain-language-summary');
  return [
    child(child(citation, 'Article'), 'Abstract'),
    ...english.sort((a, b) => isLay(a) - isLay(b)),
  ].find((abstract) => children(abstract, 'AbstractText').some((section) => flatten(section)));
}

function readPages(article: Element | undefined): string | null {
  const pagination = child(article, 'Pagination');
  const range = [field(pagination, 'StartPage'), field(pagination, 'EndPage')].filter(Boolean);
  return field(pagination, 'MedlinePgn') || range.join('-') || null;
}

/** Lists can be nested. Only the journal is read from each, so a cheap joining of its text will do. */
function readReferences(parent: Element | undefined): string[] {
  const textOf = (node: Element | string): string =>
    typeof node === 'string' ? node : node.children.map(textOf).join('');
  return children(parent, 'ReferenceList').flatMap((list) => [
    ...children(list, 'Reference').map((reference) => textOf(child(reference, 'Citation') ?? '')),
    ...readReferences(list),
  ]);
}

function readSection(section: Element): AbstractSection {
  const label = stripMarkup(section.attributes.Label ?? '');
  return {
    label: label && label !== 'UNLABELLED' ? label : null,
    category: section.attributes.NlmCategory ?? null,
    text: prose(section),
  };
}

function readMeshHeading(heading: Element): MeshHeading {
  const descriptor = child(heading, 'DescriptorName');
  return {
    ui: descriptor?.attributes.UI || null,
    name: flatten(descriptor),
    major: children(heading).some(isMajor),
    qualifiers: children(heading, 'QualifierName').map(flatten),
  };
}

/** The PMID of an article or a book. */
export function entryPmid(entry: Element): string {
  return field(child(entry, 'MedlineCitation') ?? child(entry, 'BookDocument'), 'PMID');
}

/** A `PubmedArticle` as a record. Throws when it lacks what no article can do without. */
export function adaptArticle(entry: Element): SourceRecord {
  const citation = child(entry, 'MedlineCitation');
  const article = child(citation, 'Article');
  const journal = child(article, 'Journal');
  const journalInfo = child(citation, 'MedlineJournalInfo');
  const abstract = findAbstract(citation);
  const issue = child(journal, 'JournalIssue');
  const data = child(entry, 'PubmedData');

  const pmid = readPmid(entryPmid(entry));
  if (!pmid) throw new Error('it has no valid PMID');
  const title = readTitle(article);
  const publicationTypes = children(child(article, 'PublicationTypeList')).map((type) => ({
    ui: type.attributes.UI || null,
    name: flatten(type),
  }));
  const links = children(child(citation, 'CommentsCorrectionsList')).map((link) => ({
    type: link.attributes.RefType ?? '',
    pmid: readPmid(field(link, 'PMID')),
  }));
  const { corrections, notice } = readCorrections(title, publicationTypes, links);
  if (!title && !notice) throw new Error('it has no title');

  const ids = children(child(data, 'ArticleIdList'));
  const ownId = (type: string): string => flatten(ids.find((id) => id.attributes.IdType === type));
  const location = children(article, 'ELocationID').find(
    (id) => id.attributes.EIdType === 'doi' && isValid(id),
  );
  const history = children(child(data, 'History'));
  const dayOf = (status: string): string | null =>
    wholeDay(readDate(history.find((date) => date.attributes.PubStatus === status)));
  const enteredOn = dayOf('entrez') ?? dayOf('pubmed');
  const revisedOn = wholeDay(readDate(child(citation, 'DateRevised')));
  const pmcid = readPmcid(ownId('pmc'));
  const issueDate = readDate(child(issue, 'PubDate'));
  const { pubDate, pubDatePrecision } = firstPublished(
    readDate(child(article, 'ArticleDate')),
    issueDate,
    enteredOn ?? revisedOn,
  );

  return {
    source: 'pubmed',
    key: pmid,
    pmid,
    pmcid,
    doi: readDoi(ownId('doi')) ?? readDoi(flatten(location)),
    title,
    authors: children(child(article, 'AuthorList')).filter(isValid).map(readAuthor).filter(Boolean),
    journal: {
      nlmId: field(journalInfo, 'NlmUniqueID') || null,
      issns: readIssns([field(journal, 'ISSN'), field(journalInfo, 'ISSNLinking')]),
      title: field(journal, 'Title') || field(journalInfo, 'MedlineTA'),
      abbreviation: field(journalInfo, 'MedlineTA') || undefined,
    },
    pubDate,
    pubDatePrecision,
    volume: field(issue, 'Volume') || null,
    issue: field(issue, 'Issue') || null,
    issueYear: yearOf(issueDate),
    pages: readPages(article),
    enteredOn,
    revisedOn,
    abstract: children(abstract, 'AbstractText')
      .map(readSection)
      .filter((section) => section.text),
    copyright: prose(child(abstract, 'CopyrightInformation')) || null,
    publicationTypes,
    mesh: children(child(citation, 'MeshHeadingList')).map(readMeshHeading),
    keywords: children(citation, 'KeywordList')
      .flatMap((list) => children(list).map(prose))
      .filter(Boolean),
    references: readReferences(data),
    // A PMC copy is under embargo until its release date.
    freeFullText: pmcid !== null && (dayOf('pmc-release') ?? '') <= (revisedOn ?? enteredOn ?? ''),
    corrections,
    notice,
  };
}
