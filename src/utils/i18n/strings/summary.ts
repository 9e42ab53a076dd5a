import { defineStrings } from '../defineStrings';

export const summaryStrings = defineStrings({
  en: {
    language: 'Summary language',
    parts: {
      objective: 'Objective',
      methods: 'Methods',
      results: 'Results',
      conclusion: 'Conclusion',
    },
    seeAbstract: 'See the original abstract below.',
    abbreviations: 'Abbreviations',
    machineTranslated: 'Machine-translated from English',
    partlyEnglish: 'What is marked [EN] could not be translated reliably, and is in English.',
    notTranslated: 'Not yet available in your language.',
    noSummary: 'Summary unavailable.',
    noAbstract: 'This article has no abstract.',
    abstract: 'Original abstract',
    abridged: 'Says more than this summary',
  },
  nl: {
    language: 'Taal van de samenvatting',
    parts: {
      objective: 'Doel',
      methods: 'Methoden',
      results: 'Resultaten',
      conclusion: 'Conclusie',
    },
    seeAbstract: 'Zie het oorspronkelijke abstract hieronder.',
    abbreviations: 'Afkortingen',
    machineTranslated: 'Automatisch vertaald uit het Engels',
    partlyEnglish:
      'Zinnen met [EN] konden niet betrouwbaar worden vertaald en staan in het Engels.',
    notTranslated: 'Nog niet beschikbaar in uw taal.',
    noSummary: 'Samenvatting niet beschikbaar.',
    noAbstract: 'Dit artikel heeft geen abstract.',
    abstract: 'Oorspronkelijk abstract',
    abridged: 'Bevat meer dan deze samenvatting',
  },
  es: {
    language: 'Idioma del resumen',
    parts: {
      objective: 'Objetivo',
      methods: 'Métodos',
      results: 'Resultados',
      conclusion: 'Conclusión',
    },
    seeAbstract: 'Consulte el resumen original más abajo.',
    abbreviations: 'Abreviaturas',
    machineTranslated: 'Traducción automática del inglés',
    partlyEnglish: 'Las frases con [EN] no se pudieron traducir con fiabilidad y están en inglés.',
    notTranslated: 'Aún no disponible en su idioma.',
    noSummary: 'Resumen no disponible.',
    noAbstract: 'Este artículo no tiene resumen original.',
    abstract: 'Resumen original',
    abridged: 'Contiene más información que esta síntesis',
  },
});
