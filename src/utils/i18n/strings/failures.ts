import type { FailureKind } from '../../../types/client';
import { defineStrings } from '../defineStrings';

export const failuresStrings = defineStrings({
  en: {
    offline: 'The server cannot be reached. Check your connection.',
    timeout: 'The server took too long to answer. Please try again.',
    unauthorized: 'Your session has ended. Please sign in again.',
    notFound: 'This is no longer on the server.',
    rejected: 'The server did not accept this request.',
    server: 'The server has a problem. Please try again.',
    badData: 'The server’s answer could not be read. The app may need an update.',
    cancelled: 'Cancelled.',
  } as const satisfies Record<FailureKind, string>,
  nl: {
    offline: 'De server is niet bereikbaar. Controleer uw verbinding.',
    timeout: 'De server antwoordde niet op tijd. Probeer het opnieuw.',
    unauthorized: 'Uw sessie is verlopen. Log opnieuw in.',
    notFound: 'Dit staat niet meer op de server.',
    rejected: 'De server heeft dit verzoek geweigerd.',
    server: 'De server heeft een storing. Probeer het opnieuw.',
    badData: 'Het antwoord van de server was onleesbaar. Mogelijk moet u de app bijwerken.',
    cancelled: 'Geannuleerd.',
  },
  es: {
    offline: 'No se puede conectar con el servidor. Compruebe su conexión.',
    timeout: 'El servidor tardó demasiado en responder. Inténtelo de nuevo.',
    unauthorized: 'Su sesión ha terminado. Vuelva a iniciar sesión.',
    notFound: 'Esto ya no está en el servidor.',
    rejected: 'El servidor no aceptó esta solicitud.',
    server: 'El servidor tiene un problema. Inténtelo de nuevo.',
    badData: 'No se pudo leer la respuesta del servidor. Quizá deba actualizar la aplicación.',
    cancelled: 'Cancelado.',
  },
});
