import { expect, it } from 'vitest';
import { parsePhrase } from './parsePhrase';
import { addPhrase, findPhrases, phraseIndex } from './phraseIndex';
import { splitWords } from './splitWords';

function matches(phrase, text) {
  const index = phraseIndex();
  addPhrase(index, parsePhrase(phrase, { pets: 'cat|dog' }), null);
  return findPhrases(index, splitWords(text, 'body')).length > 0;
}

it.each([
  ['ischemic edema', 'Ischaemic oedema', 'ischemic and edema'],
  ['randomized tumor', 'RANDOMISED TUMOURS', 'random tumour'],
  ['epilepsy', 'epilepsies', 'epileptic'],
  ['Guillain Barre', 'Guillain–Barré', 'Guillain'],
  ['Parkinson disease', 'Parkinson’s disease', 'Parkinsonian disease'],
  ['TIA', 'TIAs', 'tiara'],
  ['ALS', 'ALS', 'et al'],
  ['a|the $pets', 'the dogs', 'one cat'],
  ['big? black? cat sat', 'cat sat', 'big black cat'],
  ['# patients', '1204 patients', 'many patients'],
  ['phase 3', 'phase 3', 'phase 30'],
  ['drug ... trial', 'drug vs. placebo in one trial', 'a drug. The trial'],
  ['drug ... trial', 'drug trial', 'drug a b c d e f g h trial'],
  ['randomized trial!', 'randomized trial', 'randomized trials'],
  ['^ reply', 'Stroke: reply', 'Stroke reply'],
  ['protocol .', 'A protocol - of sorts', 'A protocol of sorts'],
])('"%s" matches "%s" and not "%s"', (phrase, yes, no) => {
  expect([matches(phrase, yes), matches(phrase, no)]).toEqual([true, false]);
});
