import { z } from 'zod';
import { tidy } from '../text/flatten';

/** Any field can be missing, and one of an odd shape must not cost the whole record. */
const text = z.union([z.string(), z.number().transform(String)]).catch('');
const line = text.transform(tidy);
const listOf = <Item extends z.ZodType>(key: string, item: Item): z.ZodType<z.output<Item>[]> =>
  z
    .object({ [key]: z.array(item) })
    .transform((wrapper) => wrapper[key] ?? [])
    .catch([]);

const journalInfoSchema = z.object({
  volume: line,
  issue: line,
  dateOfPublication: line,
  yearOfPublication: line,
  monthOfPublication: line,
  journal: z.object({ title: text, nlmid: line, issn: line, essn: line }),
});

/** The fields that are read of one `core` result. */
export const resultSchema = z.object({
  id: line,
  source: line,
  pmid: line,
  pmcid: line,
  doi: line,
  title: text,
  authorString: text,
  authorList: listOf('author', z.object({ fullName: text, collectiveName: text })),
  journalInfo: journalInfoSchema.optional().catch(undefined),
  pageInfo: line,
  pubYear: line,
  electronicPublicationDate: line,
  firstPublicationDate: line,
  firstIndexDate: line,
  dateOfCreation: line,
  dateOfRevision: line,
  abstractText: text,
  pubTypeList: listOf('pubType', line),
  keywordList: listOf('keyword', text),
  meshHeadingList: listOf(
    'meshHeading',
    z.object({
      descriptorName: line,
      majorTopic_YN: line,
      meshQualifierList: listOf(
        'meshQualifier',
        z.object({ qualifierName: line, majorTopic_YN: line }),
      ),
    }),
  ),
  commentCorrectionList: listOf(
    'commentCorrection',
    z.object({ type: line, source: line, id: line }),
  ),
  isOpenAccess: line,
  fullTextUrlList: listOf('fullTextUrl', z.object({ availabilityCode: line })),
});
export type Result = z.infer<typeof resultSchema>;
