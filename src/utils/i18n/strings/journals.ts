import { defineStrings } from '../defineStrings';

export const journalsStrings = defineStrings({
  en: {
    title: 'Journals we read',
    intro_one: 'Every night we check {{count}} journal in PubMed and Europe PMC.',
    intro_other: 'Every night we check {{count}} journals in PubMed and Europe PMC.',
    search: 'Search journals',
    searchHint: 'Title, abbreviation or ISSN',
    notListed: 'We read no journal by that name. Your server’s curator can add it.',
    leading: 'Leading',
    neurologyOnly: 'Neurology articles only',
    chosen: 'In your selection',
    muted: 'Muted',
    inactive: 'No longer read',
  },
  nl: {
    title: 'Tijdschriften die we lezen',
    intro_one: 'Elke nacht controleren we {{count}} tijdschrift in PubMed en Europe PMC.',
    intro_other: 'Elke nacht controleren we {{count}} tijdschriften in PubMed en Europe PMC.',
    search: 'Tijdschriften zoeken',
    searchHint: 'Titel, afkorting of ISSN',
    notListed:
      'We lezen geen tijdschrift met die naam. De beheerder van uw server kan het toevoegen.',
    leading: 'Toonaangevend',
    neurologyOnly: 'Alleen neurologische artikelen',
    chosen: 'In uw selectie',
    muted: 'Gedempt',
    inactive: 'Niet meer gevolgd',
  },
  es: {
    title: 'Revistas que leemos',
    intro_one: 'Cada noche revisamos {{count}} revista en PubMed y Europe PMC.',
    intro_other: 'Cada noche revisamos {{count}} revistas en PubMed y Europe PMC.',
    search: 'Buscar revistas',
    searchHint: 'Título, abreviatura o ISSN',
    notListed:
      'No leemos ninguna revista con ese nombre. El responsable de su servidor puede añadirla.',
    leading: 'De referencia',
    neurologyOnly: 'Solo artículos de neurología',
    chosen: 'En su selección',
    muted: 'Silenciada',
    inactive: 'Ya no se sigue',
  },
});
