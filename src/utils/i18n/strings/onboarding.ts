import { defineStrings } from '../defineStrings';

export const onboardingStrings = defineStrings({
  en: {
    step: 'Step {{step}} of {{steps}}',
    continue: 'Continue',
    signOut: 'Sign out',
    signOutTitle: 'Sign out before finishing?',
    signOutMessage: 'Your choices are saved only at the last step. Signing out now loses them.',
    titles: {
      language: 'Summary language',
      choices: 'Your interests',
      notifications: 'Notifications',
    },
    languageIntro:
      'Summaries and the app itself use this language. Dutch and Spanish summaries are translated by machine.',
    changeLater: 'You can change this later in Settings.',
    notificationsIntro: 'At most one a day, and only when new articles match your filters.',
    sample: '3 new articles match your filters',
    example: 'Example',
    yourFeed: 'Your feed',
    cannotArrive: {
      unsupported: 'Notifications arrive in the phone app, not in this browser.',
      noBackgroundTasks:
        'No notification can arrive in Expo Go or a simulator. They need an installed build of the app.',
    },
    enable: 'Turn on notifications',
    notNow: 'Not now',
    blocked: 'Notifications blocked in system settings',
    openSettings: 'Open settings',
  },
  nl: {
    step: 'Stap {{step}} van {{steps}}',
    continue: 'Verder',
    signOut: 'Uitloggen',
    signOutTitle: 'Uitloggen voordat u klaar bent?',
    signOutMessage:
      'Uw keuzes worden pas bij de laatste stap opgeslagen. Ze gaan verloren als u nu uitlogt.',
    titles: {
      language: 'Uw taal',
      choices: 'Uw interesses',
      notifications: 'Meldingen',
    },
    languageIntro:
      'De samenvattingen en de app zelf gebruiken deze taal. Nederlandse en Spaanse samenvattingen zijn automatisch vertaald.',
    changeLater: 'U kunt dit later wijzigen in Instellingen.',
    notificationsIntro:
      'Hooguit één per dag, en alleen als nieuwe artikelen bij uw filters passen.',
    sample: '3 nieuwe artikelen passen bij uw filters',
    example: 'Voorbeeld',
    yourFeed: 'Uw overzicht',
    cannotArrive: {
      unsupported: 'Meldingen komen in de app op uw telefoon, niet in deze browser.',
      noBackgroundTasks:
        'In Expo Go of een simulator komen geen meldingen aan. Daarvoor moet de app zelf geïnstalleerd zijn.',
    },
    enable: 'Meldingen aanzetten',
    notNow: 'Niet nu',
    blocked: 'Meldingen geblokkeerd in de systeeminstellingen',
    openSettings: 'Instellingen openen',
  },
  es: {
    step: 'Paso {{step}} de {{steps}}',
    continue: 'Continuar',
    signOut: 'Cerrar sesión',
    signOutTitle: '¿Cerrar la sesión sin terminar?',
    signOutMessage:
      'Lo que elija solo se guarda en el último paso. Si cierra la sesión ahora, se perderá.',
    titles: {
      language: 'Su idioma',
      choices: 'Sus intereses',
      notifications: 'Notificaciones',
    },
    languageIntro:
      'Los resúmenes y la propia aplicación usan este idioma. Los resúmenes en español y neerlandés se traducen automáticamente.',
    changeLater: 'Puede cambiarlo más tarde en Ajustes.',
    notificationsIntro:
      'Una al día como máximo, y solo si hay artículos nuevos que coincidan con sus filtros.',
    sample: '3 artículos nuevos coinciden con sus filtros',
    example: 'Ejemplo',
    yourFeed: 'Sus novedades',
    cannotArrive: {
      unsupported: 'Las notificaciones llegan a la aplicación del teléfono, no a este navegador.',
      noBackgroundTasks:
        'En Expo Go o en un simulador no llegan notificaciones. Hace falta instalar la propia aplicación.',
    },
    enable: 'Activar notificaciones',
    notNow: 'Ahora no',
    blocked: 'Notificaciones bloqueadas en los ajustes del sistema',
    openSettings: 'Abrir ajustes',
  },
});
