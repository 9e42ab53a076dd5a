import { defineStrings } from '../defineStrings';

export const picksStrings = defineStrings({
  en: {
    title: 'Top picks',
    span_one: 'The best of your feed in the last day',
    span_other: 'The best of your feed in the last {{count, number}} days',
    reasons: { saved: 'Like what you saved', opened: 'Like what you read', term: 'You follow' },
    merits: {
      trial: 'Major trial',
      guideline: 'Major guideline',
      journal: 'Leading journal',
      size: 'Large study',
      ofInterest: 'Ranks high in “{{name}}”',
      ofFeed: 'Ranks high in your feed',
    },
    less: 'Less like this',
    dismissed: 'You will get fewer picks like that one.',
    pickAgain: 'Pick again',
    learning:
      'Picks learn from what you save, open or want less of. They hide nothing from your feed.',
    reset: 'Reset Top picks',
    resetTitle: 'Reset Top picks?',
    resetMessage:
      'They forget all that they have learned. Your saved articles and read marks stay.',
    resetConfirm: 'Reset',
    wasReset: 'Top picks start afresh',
    notChanged: 'Nothing was changed.',
    notLoaded: 'Top picks could not be loaded',
    empty: 'Nothing to pick from',
    emptyHint_one: 'Picks come from your feed of the last day, less what you saved or turned down.',
    emptyHint_other:
      'Picks come from your feed of the last {{count, number}} days, less what you saved or turned down.',
  },
  nl: {
    title: 'Aanraders',
    span_one: 'Het beste uit uw overzicht van de afgelopen dag',
    span_other: 'Het beste uit uw overzicht van de afgelopen {{count, number}} dagen',
    reasons: { saved: 'Lijkt op wat u bewaarde', opened: 'Lijkt op wat u las', term: 'U volgt' },
    merits: {
      trial: 'Belangrijke trial',
      guideline: 'Belangrijke richtlijn',
      journal: 'Toonaangevend tijdschrift',
      size: 'Grote studie',
      ofInterest: 'Scoort hoog binnen “{{name}}”',
      ofFeed: 'Scoort hoog in uw overzicht',
    },
    less: 'Minder hiervan',
    dismissed: 'U krijgt minder van zulke aanraders.',
    pickAgain: 'Opnieuw kiezen',
    learning:
      'Aanraders leren van wat u bewaart, opent of minder wilt zien. Ze verbergen niets uit uw overzicht.',
    reset: 'Aanraders opnieuw laten beginnen',
    resetTitle: 'Aanraders opnieuw laten beginnen?',
    resetMessage:
      'Ze vergeten alles wat ze hebben geleerd. Wat u bewaard of gelezen hebt, blijft zo.',
    resetConfirm: 'Opnieuw beginnen',
    wasReset: 'Aanraders beginnen opnieuw',
    notChanged: 'Er is niets gewijzigd.',
    notLoaded: 'De aanraders konden niet worden geladen',
    empty: 'Niets om uit te kiezen',
    emptyHint_one:
      'Aanraders komen uit uw overzicht van de afgelopen dag, zonder wat u bewaarde of afwees.',
    emptyHint_other:
      'Aanraders komen uit uw overzicht van de afgelopen {{count, number}} dagen, zonder wat u bewaarde of afwees.',
  },
  es: {
    title: 'Lo mejor',
    span_one: 'Lo mejor de sus novedades del último día',
    span_other: 'Lo mejor de sus novedades de los últimos {{count, number}} días',
    reasons: {
      saved: 'Similar a lo que guardó',
      opened: 'Similar a lo que leyó',
      term: 'Usted sigue',
    },
    merits: {
      trial: 'Ensayo importante',
      guideline: 'Guía importante',
      journal: 'Revista de referencia',
      size: 'Estudio amplio',
      ofInterest: 'Destaca en «{{name}}»',
      ofFeed: 'Destaca en sus novedades',
    },
    less: 'Menos como este',
    dismissed: 'Verá menos recomendaciones como esa.',
    pickAgain: 'Volver a elegir',
    learning:
      'Las recomendaciones aprenden de lo que guarda, abre o descarta. No ocultan nada de sus novedades.',
    reset: 'Restablecer las recomendaciones',
    resetTitle: '¿Restablecer las recomendaciones?',
    resetMessage: 'Olvidarán todo lo aprendido. Sus artículos guardados y leídos se conservan.',
    resetConfirm: 'Restablecer',
    wasReset: 'Las recomendaciones empiezan de cero',
    notChanged: 'No se ha cambiado nada.',
    notLoaded: 'No se pudieron cargar las recomendaciones',
    empty: 'Nada entre lo que elegir',
    emptyHint_one: 'Se eligen entre sus novedades del último día, sin lo que guardó o descartó.',
    emptyHint_other:
      'Se eligen entre sus novedades de los últimos {{count, number}} días, sin lo que guardó o descartó.',
  },
});
