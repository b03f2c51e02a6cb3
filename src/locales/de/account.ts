import type { account as english } from '../en/account';

export const account: typeof english = {
  title: 'Konto',
  signIn: 'Anmelden',
  signOut: 'Abmelden',
  signedOut: 'Abgemeldet. Deine Spots bleiben in deinem Konto.',
  guestSubtitle: 'Chatten, Wind melden, Alarme erhalten',
  welcome: 'Hallo, {{displayName}}!',
  intros: {
    signIn: {
      title: 'Sei dabei',
      message:
        'Melde dich für Chat, Windmeldungen und Alarme an. Neu hier? Dein Konto entsteht dabei gleich mit.',
    },
    expired: { title: 'Erneut anmelden', message: 'Du wurdest auf diesem Handy abgemeldet.' },
    link: {
      title: 'E-Mail bestätigen',
      message:
        'Wir prüfen einmalig, ob die Adresse dir gehört. Beim nächsten Mal reicht ein Fingertipp.',
    },
  },
  resume: {
    addSpot: 'Danach wird der Spot hinzugefügt.',
    alerts: 'Danach werden deine Alarme aktiviert.',
    chat: 'Danach geht deine Nachricht raus.',
    checkIn: 'Danach wirst du eingecheckt.',
    details: 'Danach geht es mit deiner Änderung weiter.',
    expired: 'Danach machst du einfach weiter.',
    moderation: 'Danach kannst du melden oder blockieren.',
    purchase: 'Danach geht es mit Whitecap Pro weiter.',
    rating: 'Danach wird deine Bewertung gespeichert.',
    report: 'Danach geht deine Windmeldung raus.',
  },
  email: {
    label: 'E-Mail-Adresse',
    hint: 'Andere sehen deine Adresse nie.',
    invalid: 'Gib eine vollständige Adresse ein, etwa nina@example.com.',
    submit: 'Code senden',
    enterCode: 'Code eingeben',
    or: 'oder',
    terms: 'Mit der Anmeldung akzeptierst du unsere AGB und Community-Regeln.',
  },
  code: {
    title: 'Du hast Post',
    message: 'Wir haben einen Code geschickt an',
    label: 'Sechsstelliger Code',
    incomplete: 'Gib alle sechs Ziffern ein.',
    incorrect: '{{code}} stimmt nicht. Nimm den Code aus unserer neuesten E-Mail.',
    expired: 'Der Code ist abgelaufen oder wurde zu oft probiert. Fordere einen neuen an.',
    resend: 'Neuen Code senden',
    resent: 'Neuer Code gesendet. Schau auch im Spam-Ordner nach.',
  },
  name: {
    title: 'Wie heißt du?',
    message: 'Dein Name steht bei deinen Nachrichten und Meldungen. Ein Spitzname reicht.',
    label: 'Anzeigename',
    change: 'Namen ändern',
    missing: 'Noch kein Name',
    invalid: 'Gib einen Namen mit Buchstaben oder Ziffern ein, keine E-Mail-Adresse.',
    tooLong: 'Verwende höchstens {{limit}} Zeichen.',
  },
  errors: {
    title: 'Noch nicht angemeldet',
    rateLimited: 'Zu viele Versuche. Versuch es später noch einmal.',
    mailTitle: 'E-Mail nicht gesendet',
    mail: 'Prüfe die Adresse und versuch es gleich noch einmal.',
    platform: 'Das hat nicht geklappt. Versuch es noch einmal oder nimm deine E-Mail-Adresse.',
  },
  deletion: {
    action: 'Meine Daten löschen',
    title: 'Daten löschen?',
    userMessage:
      'Dein Konto, deine Spots, Alarme und Check-ins werden endgültig gelöscht, und die App beginnt von vorn.',
    guestMessage:
      'Deine Spots und Einstellungen werden endgültig gelöscht, und die App beginnt von vorn. Um ein Konto zu löschen, melde dich zuerst an.',
    anonymised:
      'Nachrichten, Meldungen, Bewertungen und Spot-Infos bleiben ohne deinen Namen erhalten.',
    pro: 'Deinen Pro-Kauf kannst du in einem neuen Konto wiederherstellen.',
    apple:
      'Falls du „Mit Apple anmelden“ genutzt hast, entferne Whitecap auch in den Einstellungen deines Apple Accounts.',
    confirm: 'Endgültig löschen',
    done: 'Deine Daten wurden gelöscht.',
  },
};
