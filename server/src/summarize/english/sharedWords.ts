/** Shorter words are mostly grammar, and longer ones differ mostly in their endings. */
const STEM = 5;

/** The first letters of each longer word, packed into a number, which spares making strings. */
function eachStem(text: string, visit: (stem: number) => void): void {
  let [stem, length] = [0, 0];
  for (let at = 0; at < text.length; at++) {
    const letter = (text.charCodeAt(at) | 32) - 96;
    if (letter < 1 || letter > 26) stem = length = 0;
    else if (++length <= STEM) {
      stem = stem * 32 + letter;
      if (length === STEM) visit(stem);
    }
  }
}

/** For each sentence, how much it shares with `subject`. A word that all of them use counts little. */
export function sharedWords(sentences: string[], subject: string[]): number[] {
  const users = new Map<number, number[]>();
  const wanted = new Set<number>();
  for (const text of subject) eachStem(text, (stem) => wanted.add(stem));
  sentences.forEach((text, i) =>
    eachStem(text, (stem) => {
      if (!wanted.has(stem)) return;
      const list = users.get(stem);
      if (!list) users.set(stem, [i]);
      else if (list.at(-1) !== i) list.push(i);
    }),
  );
  const scores = sentences.map(() => 0);
  for (const list of users.values()) for (const i of list) scores[i]! += 1 / list.length;
  return scores;
}
