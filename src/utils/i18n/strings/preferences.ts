import { defineStrings } from '../defineStrings';

export const preferencesStrings = defineStrings({
  en: {
    title: 'Preferences',
    saved: 'Preferences saved',
    savedOffline: 'Saved on this device. It syncs when you are back online.',
    overruled: 'A change made here was replaced by a later one from another device.',
    refused: 'The server did not accept your last change, so your earlier preferences stand.',
    unknownIds: 'Not saved, because the server no longer knows it: {{names}}.',
    dismiss: 'OK',
  },
  nl: {
    title: 'Voorkeuren',
    saved: 'Voorkeuren opgeslagen',
    savedOffline: 'Opgeslagen op dit apparaat. Synchronisatie volgt zodra u weer online bent.',
    overruled: 'Een wijziging van hier is vervangen door een latere van een ander apparaat.',
    refused:
      'De server heeft uw laatste wijziging geweigerd; uw eerdere voorkeuren blijven gelden.',
    unknownIds: 'Niet opgeslagen, omdat de server het niet meer kent: {{names}}.',
    dismiss: 'OK',
  },
  es: {
    title: 'Preferencias',
    saved: 'Preferencias guardadas',
    savedOffline: 'Guardado en este dispositivo. Se sincronizará cuando vuelva la conexión.',
    overruled: 'Un cambio hecho aquí fue sustituido por otro posterior de otro dispositivo.',
    refused: 'El servidor no aceptó su último cambio, así que siguen sus preferencias anteriores.',
    unknownIds: 'No se guardó porque el servidor ya no lo reconoce: {{names}}.',
    dismiss: 'Entendido',
  },
});
