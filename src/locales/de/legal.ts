import type { legal as english } from '../en/legal';

export const legal: typeof english = {
  contact: 'Kontakt',
  operator: 'Whitecap wird betrieben von {{operatorName}}.',
  safety: {
    title: 'Sicherheit',
    sections: [
      {
        title: 'Eine Prognose ist keine Garantie',
        body: 'Wind, Böen, Gewitter und Gezeiten können von dem abweichen, was Whitecap zeigt, vor allem in den Bergen und mehrere Tage im Voraus. Auch ein Tag ohne Warnung kann gefährlich sein.',
      },
      {
        title: 'Amtliche Warnungen gehen vor',
        body: 'Whitecap ersetzt weder die Warnungen von Wetterdiensten und Küstenwache noch die Sturmwarnleuchten an Seen. Halte dich immer daran und an die Regeln vor Ort. Die Gezeitenkurven eignen sich nicht zur Navigation.',
      },
      {
        title: 'Du entscheidest',
        body: 'Einstufungen und Materialgrößen sind Richtwerte und kennen dein Können nicht. Beurteile die Lage am Wasser, fahr bei ablandigem Wind nie allein und komm an Land, sobald es donnert.',
      },
      {
        title: 'Niemand überwacht Check-ins',
        body: 'Ein Check-in oder eine Nachricht im Chat ruft keine Hilfe. Sag jemandem an Land, wann du zurück bist. Wähle im Notfall die 112.',
      },
    ],
  },
  privacy: {
    title: 'Datenschutz',
    sections: [
      {
        title: 'Ohne Konto',
        body: 'Die App erzeugt eine zufällige Geräte-ID. Unser Server speichert sie mit den Spots, denen du folgst. Deine IP-Adresse wird verarbeitet, um Anfragen zu beantworten und Missbrauch zu begrenzen.',
      },
      {
        title: 'Mit Konto',
        body: 'Wir speichern deine E-Mail-Adresse oder deine Anmelde-ID von Apple oder Google, deinen Anzeigenamen, deine Einstellungen, Spots, Alarme, Check-ins, gemeldete Nachrichten und Blockierungen sowie den Nachweis eines Pro-Kaufs. Das brauchen wir, um den Dienst anzubieten.',
      },
      {
        title: 'Was andere sehen',
        body: 'Deine Nachrichten, Windmeldungen und Änderungen an Spot-Infos sind mit deinem Anzeigenamen öffentlich. Meldungen und Bewertungen verbessern die Prognose für alle. Check-ins erscheinen nur als Anzahl. Deine E-Mail-Adresse sehen andere nie.',
      },
      {
        title: 'Standort und Gewicht',
        body: 'Der Standort ist freiwillig. Er geht an unseren Server, um Spots in deiner Nähe zu finden, und wird nicht in deinem Profil gespeichert. Dein Handy prüft außerdem, ob du an einem Spot bist, um nach dem Wind zu fragen; dabei wird nichts gesendet. Dein Körpergewicht bleibt auf deinem Handy.',
      },
      {
        title: 'Andere Unternehmen',
        body: 'Die Karten kommen von Google. Google erhält dabei deine IP-Adresse und den Kartenausschnitt. Apple und Google wickeln ihre Anmeldung und Zahlungen selbst ab. Werbung kommt von unserem eigenen Server und verfolgt dich nicht. Die KI für die Zusammenfassungen erhält nur Prognosedaten.',
      },
      {
        title: 'Deine Daten löschen',
        body: '„Meine Daten löschen“ in den Einstellungen entfernt sofort dein Profil, deine Spots und Check-ins, mit oder ohne Konto. Nachrichten, Meldungen, Bewertungen und Änderungen bleiben ohne deinen Namen erhalten. Du kannst außerdem Auskunft oder Berichtigung verlangen und dich bei deiner Datenschutzbehörde beschweren.',
      },
    ],
  },
  terms: {
    title: 'AGB und Regeln',
    sections: [
      {
        title: 'Whitecap nutzen',
        body: 'Whitecap bietet Prognosen und Infos aus der Community für den privaten Gebrauch. Wir können nicht zusichern, dass sie richtig oder immer verfügbar sind. Du gehst auf eigene Gefahr aufs Wasser.',
      },
      {
        title: 'Community-Regeln',
        body: 'Sei respektvoll und melde nur Wind, den du selbst gesehen hast. Belästigung, Hass, Drohungen, sexuelle oder rechtswidrige Inhalte, Spam und persönliche Daten anderer dulden wir nicht. Mit der Anmeldung akzeptierst du diese Regeln.',
      },
      {
        title: 'Moderation',
        body: 'Du kannst jede Nachricht im Chat melden und die Person dahinter blockieren. Die Moderation blendet Nachrichten aus und nimmt Änderungen zurück, die gegen die Regeln verstoßen. Wer sie bricht, kann sein Konto verlieren.',
      },
      {
        title: 'Deine Beiträge',
        body: 'Was du postest, bleibt deins. Du erlaubst uns, es in Whitecap zu zeigen und mit Meldungen und Bewertungen die Prognosen zu verbessern, nach dem Löschen deiner Daten ohne deinen Namen.',
      },
      {
        title: 'Whitecap Pro',
        body: 'Pro ist ein einmaliger Kauf für ein Konto. Damit entfallen die Werbung und das Limit für deine Spots. Zahlung und Erstattung laufen über den App Store oder Google Play. Deine gesetzlichen Rechte bleiben unberührt.',
      },
    ],
  },
  credits: {
    title: 'Quellen und Lizenzen',
    message:
      'Whitecap mischt und korrigiert Daten aus diesen Quellen und leitet eigene Werte ab. Sie weichen deshalb von den Originalen ab.',
    groups: {
      weather: 'Wetter',
      measurements: 'Windmessungen',
      terrain: 'Gelände',
      coast: 'Gezeiten und Ufer',
      software: 'Schrift und Symbole',
      licenses: 'Lizenztexte',
    },
  },
};
