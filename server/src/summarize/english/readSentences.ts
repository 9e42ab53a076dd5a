import { LRUCache } from 'lru-cache';
import type { AbstractSection } from '../../sources/sourceRecord';
import { splitSentences } from '../../../../src/utils/text/sentences';
import type { Part } from '../summarizer';
import { isBoilerplate, isListOfNames } from './boilerplate';
import { NO_HEADING, readHeading, type Heading } from './sectionLabels';

export interface Sentence {
  text: string;
  heading: Heading;
  /** Empty where the abstract gives none. */
  label: string;
}

/** Some publishers leave their headings in the text: "Methods: We…", "(2) Methods:", "METHODS We…". */
const INLINE_LABEL =
  /^(?:\(\d\) ?|\*\*)?(?:([A-Z][A-Za-z.,&/()' -]{2,45}?) ?(?::\**|\.?[-—–] (?=[A-Z]))\s*|([A-Z][A-Z,&/ ]{2,45}[A-Z]) (?=[A-Z][a-z ])|(Background|Introduction|Objectives?|Purpose|Aims?|(?:Materials and )?Methods?|Results|Conclusions?|Discussion)(?:\.?$|\.? (?=[A-Z][a-z ])))/;
/** What is left in the text when "CONCLUSIONS AND RELEVANCE" was cut after its first word. */
const LABEL_REST = /^AND [A-Z]{4,20}:? /;
/** Shows that the words before a colon are the start of a sentence. */
const PROSE =
  /\b(?:the|this|these|our|we|is|are|was|were|had|has|have|in|with|for|to|as|by|two|three|four|following|includ\w+|show\w*|reveal\w*)\b/i;

const headings = new LRUCache<string, { heading: Heading | null }>({ max: 2000 });

function headingOf(label: string, category: string | null): Heading | null {
  const key = `${category}|${label}`;
  let known = headings.get(key);
  if (!known) headings.set(key, (known = { heading: readHeading(label.trim(), category) }));
  return known.heading;
}

const METHODS_AND_RESULTS: Heading = { parts: ['methods', 'results'], aim: false };

/** Some journals have no heading for results, and print them under the methods. A protocol has none. */
function findHiddenResults(sentences: Sentence[]): void {
  const has = (part: Part): boolean =>
    sentences.some(({ heading }) => heading !== NO_HEADING && heading.parts.includes(part));
  if (has('results') || !has('conclusion')) return;
  const methods = sentences.filter(
    ({ heading }) => heading.parts.length === 1 && heading.parts[0] === 'methods',
  );
  if (methods.some(({ text }) => text.includes(' will '))) return;
  for (const sentence of methods) sentence.heading = METHODS_AND_RESULTS;
}

/** The sentences that say something about the study, each with the heading that it stands under. */
export function readSentences(abstract: AbstractSection[]): Sentence[] {
  const sentences: Sentence[] = [];
  for (const section of abstract) {
    let label = section.label ?? '';
    let heading = (label && headingOf(label, section.category)) || NO_HEADING;
    for (let text of splitSentences(section.text.replace(LABEL_REST, ''))) {
      const inline = INLINE_LABEL.exec(text);
      const name = inline && (inline[1] ?? inline[2] ?? inline[3]);
      const isCapitals = name === name?.toUpperCase();
      // Within a labelled section, "Patients: 12 of 20" is content, unless it is set as a heading.
      const found = name && (isCapitals || !PROSE.test(name)) && headingOf(name, null);
      if (
        found &&
        (isCapitals ||
          label !== section.label ||
          heading === NO_HEADING ||
          found.parts.length === 0 ||
          found.aim)
      ) {
        [label, heading, text] = [name, found, text.slice(inline[0].length)];
      }
      if (heading.parts.length > 0 && /\p{L}/u.test(text) && !isBoilerplate(text)) {
        sentences.push({ text, heading, label });
      }
    }
  }
  const last = sentences.at(-1);
  if (sentences.length > 3 && last?.heading === NO_HEADING && isListOfNames(last.text))
    sentences.pop();
  findHiddenResults(sentences);
  return sentences;
}
