import type { Language } from '../../../src/types/api/common';

const WORDS = {
  en: { one: 'new article matches your filters', other: 'new articles match your filters' },
  nl: { one: 'nieuw artikel past bij uw filters', other: 'nieuwe artikelen passen bij uw filters' },
  es: {
    one: 'artículo nuevo coincide con sus filtros',
    other: 'artículos nuevos coinciden con sus filtros',
  },
};

export function messageText(count: number, language: Language): string {
  return `${count.toLocaleString(language)} ${WORDS[language][count === 1 ? 'one' : 'other']}`;
}
