import type { errors as english } from '../en/errors';

export const errors: typeof english = {
  network: 'Whitecap ist nicht erreichbar. Prüfe deine Verbindung und versuch es noch einmal.',
  invalid: 'Das wurde nicht angenommen. Prüfe deine Eingabe und versuch es noch einmal.',
  unauthorized: 'Bitte melde dich an, um weiterzumachen.',
  forbidden: 'Dafür fehlt deinem Konto die Berechtigung.',
  notFound: 'Das ist nicht mehr verfügbar.',
  conflict: 'Jemand hat das inzwischen geändert. Lade neu und versuch es noch einmal.',
  tooLarge: 'Das ist zu lang zum Senden. Kürze es und versuch es noch einmal.',
  rateLimited: 'Etwas langsamer, bitte. Versuch es gleich noch einmal.',
  server: 'Unser Server hat ein Problem. Versuch es gleich noch einmal.',
  storage: 'Dein Handy konnte das nicht speichern. Gib Speicher frei und versuch es noch einmal.',
  unknown: 'Etwas ist schiefgegangen. Bitte versuch es noch einmal.',
  crash: {
    title: 'Das war ein Schleudersturz',
    message:
      'Auf dieser Seite ist ein Fehler aufgetreten. Deine Spots und Einstellungen bleiben erhalten.',
  },
  unknownLink: {
    title: 'Vom Kurs abgekommen',
    message: 'Dieser Link führt in Whitecap nirgendwohin. Vielleicht ist er veraltet.',
    action: 'Zu meinen Spots',
  },
};
