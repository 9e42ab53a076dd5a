import { escapeUTF8 as escape } from 'entities';
import { inventedRecord, splitName } from './inventedRecords';

const each = (items, write) => items.map(write).join('');
const tag = (name, inner, attributes = '') =>
  inner ? `<${name}${attributes && ` ${attributes}`}>${inner}</${name}>` : '';
const date = (day) =>
  each(day.split('-'), (part, index) => tag(['Year', 'Month', 'Day'][index], part));
const id = (type, value) => tag('ArticleId', value && escape(value), `IdType="${type}"`);

function author(name) {
  const [surname, initials, suffix] = splitName(name) ?? [];
  const inner = surname
    ? tag('LastName', escape(surname)) + tag('Initials', initials) + tag('Suffix', suffix)
    : tag('CollectiveName', escape(name));
  return tag('Author', inner);
}

function article({ journal, published, title, abstract, authors, types, volume, issue, pages }) {
  const section = ([label, text]) =>
    tag('AbstractText', text, label ? `Label="${escape(label)}"` : '');
  return [
    tag(
      'Journal',
      tag('ISSN', journal.essn ?? journal.issn) +
        tag(
          'JournalIssue',
          tag('Volume', volume) + tag('Issue', issue) + tag('PubDate', date(published)),
        ) +
        tag('Title', escape(journal.title)),
    ),
    tag('ArticleTitle', title),
    tag('Pagination', tag('MedlinePgn', pages)),
    tag('Abstract', each(abstract, section)),
    tag('AuthorList', each(authors, author)),
    tag(
      'PublicationTypeList',
      each(types, ([ui, name]) => tag('PublicationType', escape(name), `UI="${ui}"`)),
    ),
  ].join('');
}

function citation(record) {
  const { journal } = record;
  const heading = ([ui, name, major]) =>
    tag(
      'MeshHeading',
      tag('DescriptorName', escape(name), `UI="${ui}" MajorTopicYN="${major ? 'Y' : 'N'}"`),
    );
  const link = ([type, pmid]) =>
    tag(
      'CommentsCorrections',
      tag('RefSource', 'Invented') + tag('PMID', pmid),
      `RefType="${type}"`,
    );
  return [
    tag('PMID', record.pmid),
    tag('DateRevised', date(record.revised)),
    tag('Article', article(record)),
    tag(
      'MedlineJournalInfo',
      tag('MedlineTA', escape(journal.abbreviation ?? '')) +
        tag('NlmUniqueID', journal.nlmId) +
        tag('ISSNLinking', journal.issn),
    ),
    tag('CommentsCorrectionsList', each(record.links, link)),
    tag('MeshHeadingList', each(record.mesh, heading)),
    tag(
      'KeywordList',
      each(record.keywords, (word) => tag('Keyword', escape(word))),
    ),
  ].join('');
}

/** One `<PubmedArticle>`; what is not given is as in `inventedRecord`. */
export function pubmedArticle(changes = {}) {
  const record = inventedRecord(changes);
  const reference = (doi) => tag('Reference', tag('ArticleIdList', id('doi', doi)));
  const cited = (text) => tag('Reference', tag('Citation', escape(text)));
  const history =
    tag('PubMedPubDate', date(record.published), 'PubStatus="pubmed"') +
    tag('PubMedPubDate', date(record.created), 'PubStatus="entrez"');
  const data =
    tag('History', history) +
    tag(
      'ArticleIdList',
      id('pubmed', record.pmid) + id('doi', record.doi) + id('pmc', record.pmcid),
    ) +
    tag('ReferenceList', each(record.references, reference) + each(record.citations, cited));
  return tag('PubmedArticle', tag('MedlineCitation', citation(record)) + tag('PubmedData', data));
}

/** A whole file, of records or of ready XML. */
export function pubmedXml(records) {
  const entries = records.map((one) => (typeof one === 'string' ? one : pubmedArticle(one)));
  return `<?xml version="1.0"?>\n<PubmedArticleSet>\n${entries.join('\n')}\n</PubmedArticleSet>\n`;
}
