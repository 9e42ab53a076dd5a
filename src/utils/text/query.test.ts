import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { authorsHit, hitsIn } from './hits';
import { createMatcher, matchesQuery, toSearchText } from './matchQuery';
import { authorTerm, parseSearch, parseTerm, scopedTerm, termKey } from './parseQuery';

const toText = (given) =>
  toSearchText({
    title: '',
    authors: [],
    ...(typeof given === 'string' ? { title: given } : given),
  });

function queryOf(term) {
  const parsed = parseTerm(term);
  if ('problem' in parsed) throw new Error(`${term}: ${parsed.problem}`);
  return parsed.query;
}

const finds = (term, article) => matchesQuery(queryOf(term), toText(article));

/** Each term with the places of the articles that it finds. */
function expectFound(articles, cases) {
  const find = createMatcher(articles.map(toText));
  for (const [term, places] of Object.entries(cases))
    expect(find(queryOf(term)), term).toEqual(places);
}

describe('spellings', () => {
  it.each([
    ['APOE4', 'APOE ε4', 'ApoE-ε4', 'APOEε4', 'APOE e4', 'APOE ɛ4', 'APOE-4', 'APOE*4', 'Apo E4'],
    ['APOE4', 'APOE epsilon4', 'APOE epsilon 4'],
    ['TDP43', 'TDP-43', 'TDP 43', 'TDP‑43'],
    ['NF-kB', 'NF-κB', 'NFkB', 'NFκB', 'NF-kappaB', 'NF-kappa B', 'NF κB', 'nfkb'],
    ['COVID19', 'COVID-19', 'Covid 19'],
    ['SARS-CoV-2', 'SARS-CoV2', 'SARSCoV2'],
    ['p-tau217', 'pTau217', 'p-tau-217', 'ptau-217', 'p-tau 217'],
    ['Aβ42', 'Abeta42', 'Aβ-42', 'Aß42', 'Ab42'],
    ['TNF-α', 'TNFα', 'TNF-alpha', 'TNF α', 'TNFa'],
    ['IL-1β', 'IL1B', 'IL-1beta'],
    ['α-synuclein', 'alpha-synuclein', 'a-synuclein'],
    ['post-stroke', 'poststroke'],
    ['t-PA', 'tPA'],
    ['B12', 'B-12'],
    ['Sjögren', 'Sjoegren'],
    ['Parkinson’s', "Parkinson's", 'Parkinsonʼs', 'Parkinson', 'Parkinsons'],
    ['haemorrhage', 'hemorrhages'],
    ['0.72', '0·72', '0,72'],
    ['¹⁸F-FDG', '18F-FDG'],
  ])('meet: %s', (...spellings) => {
    for (const typed of spellings)
      for (const printed of spellings)
        expect(finds(typed, `On ${printed} today`), `${typed} in ${printed}`).toBe(true);
  });

  it.each([
    ['ALS', 'Trials and signals, as Example et al. saw'],
    ['TIA', 'Dementia, initially'],
    ['B-cell', 'β-cell function'],
    ['Aβ', 'MOG-Ab and a beta blocker'],
    ['atypical', 'A typical case'],
    ['A4', 'A 4-year study'],
    ['CD4', 'CD40'],
    ['APOE4', 'APOE ε2 in 4 patients'],
    ['1012', 'Aged 10-12'],
    ['108', '10⁸ cells'],
    ['tolebrut', 'Tolebrutinib'],
    ['vitamin B', 'Vitamin D in group B'],
    ['PRES', 'Pre-treatment'],
  ])('keep %s apart from "%s"', (term, title) => {
    expect(finds(term, title)).toBe(false);
  });

  it.each([
    ['APOE', 'APOE4 carriers'],
    ['APOE4', 'In ε3/ε4 carriers'],
    ['stroke in the young', 'Young adults with stroke'],
    ['p-tau', 'Plasma p-tau217'],
    ['NFkB', 'NF-κB-mediated'],
    ['rituximab B cells', 'B-cell counts after rituximab'],
    ['"subarachnoid haemorrhage"', 'Subarachnoid hemorrhages'],
    ['"ischaemic stroke"', 'Ischemic strokes'],
    ['"TDP43 pathology"', 'TDP-43 pathology'],
    ['"poststroke depression"', 'Post-stroke depression'],
    ['"post-stroke depression"', 'Poststroke depression'],
    ['"acute nontraumatic haemorrhage"', 'Acute non-traumatic hemorrhages'],
    ['"parkinsons disease"', 'Parkinson’s disease'],
  ])('let %s find "%s"', (term, title) => {
    expect(finds(term, title)).toBe(true);
  });
});

describe('operators', () => {
  const articles = [
    'Tenecteplase for stroke',
    'Alteplase for stroke in mice',
    'Stroke, or not',
    { title: 'Alteplase', abstract: 'For embolism.' },
  ];

  it('apply from left to right, after words that stand side by side', () => {
    expectFound(articles, {
      'tenecteplase OR alteplase': [0, 1, 3],
      'tenecteplase or alteplase': [],
      'tenecteplase OR alteplase NOT mouse': [0, 3],
      'tenecteplase OR alteplase AND stroke': [0, 1],
      'tenecteplase OR alteplase embolism': [0, 3],
      'stroke (tenecteplase OR alteplase)': [0, 1],
      'stroke AND NOT (mice OR tenecteplase)': [2],
      '"for stroke"': [0, 1],
      '“stroke for”': [],
      '"stroke OR NOT"': [2],
      '"alteplase for"': [1],
      'embolism[ti] OR tenecteplase[tiab]': [0],
      [scopedTerm('embolism OR stroke', 'abstract')]: [3],
    });
  });

  it.each([
    ['', 'noWords'],
    ['?! ()', 'noWords'],
    ['x'.repeat(201), 'tooLong'],
    ['"stroke unit', 'unclosedQuote'],
    ['(stroke', 'unclosedBracket'],
    ['stroke)', 'unclosedBracket'],
    ['((((((stroke))))))', 'tooDeep'],
    ['stroke OR', 'looseOperator'],
    ['NOT mice', 'looseOperator'],
    ['stroke OR OR mice', 'looseOperator'],
    ['demyelinat*', 'unfinishedWord'],
  ])('name the problem of "%s"', (term, problem) => {
    expect(parseTerm(term)).toEqual({ problem });
  });

  it('do not stop a search that is still being typed', () => {
    for (const text of ['tenecteplase OR', '(tenecteplase', '"tenecteplase for', 'tenec*'])
      expect(matchesQuery(parseSearch(text).query, toText(articles[0])), text).toBe(true);
  });
});

describe('authors', () => {
  const articles = [
    { authors: ['Müller A', 'Penninx BWJH'], pubDate: '2026-01-01' },
    { authors: ['Müller B', 'Sørensen A'], abstract: 'A study.', pubDate: '2025-01-01' },
    { authors: ['Mueller AB', 'Jack CR Jr'] },
    { authors: ['van der Berg JH', "O'Example P", 'Lee SD'] },
    { authors: ['van Voorbeeld K', 'der Beispiel L', 'Berg M', 'Lee K'], abstract: 'SD 2; Jack.' },
    { authors: ['Xu ALS', 'Peters OR', 'for the ADNI'] },
  ];

  it('are found as they are printed or cited', () => {
    expectFound(articles, {
      'Muller A': [0],
      'Müller A': [0, 2],
      'mueller, a.': [0, 2],
      '"Müller A"': [0],
      'A. Müller': [0, 2],
      'Mueller A.B.': [2],
      'Muller B Sorensen': [1],
      Soerensen: [1],
      'Penninx BWJH': [0],
      'penninx bwjh': [0],
      'Penninx B[Author]': [0],
      'Jack CR Jr': [2],
      'CR Jack': [2],
      'Jack et al.': [2],
      'Muller 2026': [0],
      'Müller et al. (2025)': [1],
      'van der Berg': [3],
      'van der berg jh': [3],
      'O’Example P': [3],
      'Lee SD': [3],
      'Lee AND SD': [4],
      ADNI: [5],
      ALS: [],
      Xue: [],
      Peter: [],
    });
  });

  it('can each be followed by the printed name', () => {
    articles.forEach(({ authors }, place) => {
      for (const name of authors) expectFound(articles, { [authorTerm(name)]: [place] });
    });
    const group = `The "Very" Long (Group) ${'of investigators '.repeat(20)}`;
    expect(finds(authorTerm(group), { authors: [group] })).toBe(true);
  });

  it('are marked only where the initials fit', () => {
    expect(authorsHit(['Müller B', 'Müller A'], queryOf('Muller A'))).toEqual(['Müller A']);
  });
});

it('marks hits in the text as it is shown, but not what follows a NOT', () => {
  const title = 'Guillain–Barré relapses, APOE ε4 and Parkinson’s in mice';
  const hits = hitsIn(title, queryOf('guillain-barre relapse APOE4 parkinson NOT mice'), 'title');
  expect(hits.map(({ start, end }) => title.slice(start, end))).toEqual([
    'Guillain–Barré relapses',
    'APOE ε4',
    'Parkinson’s',
  ]);
});

it('knows the same term in other case and spacing', () => {
  expect(termKey(' Lecanemab  OR donanemab')).toBe(termKey('lecanemab OR Donanemab'));
  expect(termKey('lecanemab OR donanemab')).not.toBe(termKey('lecanemab donanemab'));
});

it('reads any text, and finds any text by itself in quotes', () => {
  const piece = fc.oneof(
    fc.constantFrom(
      ...'"*()[]-.,;\'ßü²β中\0 ',
      ' OR ',
      ' NOT ',
      ' a ',
      ' de ',
      '1',
      ' et al ',
      'AB',
    ),
    fc.string({ unit: 'grapheme', maxLength: 3 }),
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 12 }), (pieces) => {
      const text = `${pieces.join('')} zebra`;
      expect(parseSearch(text).query).toBeDefined();
      const title = text.replace(/["“”„«»*]/g, ' ');
      expect(finds(`"${title}"`, title)).toBe(true);
    }),
    { numRuns: 500 },
  );
});
