import { importJournals } from '../../src/admin/editJournals';
import { createCuratorToken } from '../../src/catalog/curatorTokens';
import { testServer } from './testServer';

export const EDITOR = { who: 'library desk' };

/** A journal that is not on the seed's list. */
export const PLOS_ONE = {
  nlmId: '101285081',
  title: 'PloS one',
  abbreviation: 'PLoS One',
  issn: '1932-6203',
  essn: '1932-6203',
};

/** Changes that make an invented record one for `neurology-only` to hold back. */
export const BREAST_CANCER = {
  title: 'Adjuvant endocrine therapy in early breast cancer',
  abstract: [
    ['BACKGROUND', 'The best duration of endocrine therapy for breast cancer is unknown.'],
    ['METHODS', 'Women with oestrogen receptor-positive tumours took tamoxifen after mastectomy.'],
    ['RESULTS', 'Breast cancer recurred in 9% of women, and endometrial cancer arose in 1%.'],
  ],
};

export const labelsOf = (text) => ({ nl: text, en: text, es: text });

export const journalIn = async (context, id) =>
  (await context.catalog()).journals.find((journal) => journal.id === id);

export const optionIn = async (context, id) =>
  (await context.catalog()).options.find((option) => option.id === id);

export const importText = (context, text, format = 'csv') =>
  importJournals(context, EDITOR, Buffer.from(text), format);

/** A test server with a curator's client, and a way to add a reader who ticked something. */
export async function curatedServer(settings = {}) {
  const server = await testServer(settings);
  const curator = server.as(await createCuratorToken(server.context, 'operator', EDITOR.who));
  const readerOf = async (selection) => {
    const reader = await server.signUp();
    await reader.put('/preferences', selection);
    return reader;
  };
  return { ...server, curator, readerOf };
}
