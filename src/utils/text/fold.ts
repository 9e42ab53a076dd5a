// Letters that Unicode does not split into a base letter and an accent.
const PLAIN_LETTERS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  ß: 'ss',
  ı: 'i',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  æ: 'ae',
  œ: 'oe',
};
const UNSPLIT = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');
const BEYOND_ASCII = /[\u0080-\uffff]+/g;

/** Lower case without accents, so that "Muller" finds "Müller" in every search box. */
export function fold(text: string): string {
  return text.toLowerCase().replace(BEYOND_ASCII, (run) =>
    run
      .normalize('NFD')
      .replace(/[\u0300-\u036f]/g, '')
      .replace(UNSPLIT, (letter) => PLAIN_LETTERS[letter] ?? letter),
  );
}
