import type { billing as english } from '../en/billing';

export const billing: typeof english = {
  title: 'Whitecap Pro',
  restore: 'Kauf wiederherstellen',
  restoring: 'Wird geprüft …',
  restored: 'Whitecap Pro ist freigeschaltet.',
  later: 'Später',
  terms: 'AGB',
  privacy: 'Datenschutz',
  offer: {
    title: 'Ohne Limit',
    message: 'Sammle all deine Reviere in einer Liste und sieh sofort, wo es am besten wird.',
    limitMessage:
      'Deine {{limit}} kostenlosen Plätze sind belegt. Mit Pro folgst du {{name}} und jedem weiteren Spot.',
    freeNote: 'Prognose und Chat bleiben für alle kostenlos.',
    price: 'Einmalig {{price}}',
    priceNote: 'Du zahlst nur einmal. Kein Abo.',
    priceLoading: 'Preis wird geladen …',
    priceFailed: 'Preis nicht geladen',
    action: 'Pro kaufen',
    stayFree: 'Kostenlos weiternutzen',
  },
  benefits: {
    spots: { title: 'Unbegrenzt Spots', detail: 'Hausrevier, Urlaub und mehr' },
    alerts: { title: 'Alarme für alle Spots', detail: 'Verpass nirgends eine Session' },
    noAds: { title: 'Keine Werbung', detail: 'Nur Wind und Wasser' },
  },
  active: {
    title: 'Du hast Pro',
    message: 'Danke! Pro gilt auf jedem Handy, auf dem du dich anmeldest.',
    alreadyPro: 'Dieses Konto hat schon Pro. Es wurde nichts abgebucht.',
    following: '{{name}} wird hinzugefügt …',
    followed: '{{name}} gehört jetzt zu deinen Spots.',
    followFailed: '{{name}} wurde nicht hinzugefügt',
    unnamedSpot: 'Der Spot',
  },
  problems: {
    cancelled: { title: 'Kauf abgebrochen', message: 'Es wurde nichts abgebucht.' },
    storeFailed: {
      title: 'Problem im Store',
      message: 'Prüfe Verbindung und Zahlungsart und versuch es noch einmal.',
    },
    unavailable: {
      title: 'Käufe nicht verfügbar',
      message:
        'Pro lässt sich hier gerade nicht kaufen oder wiederherstellen. Du kannst weiter jeden Spot öffnen und deine Spots tauschen.',
    },
    nothingToRestore: {
      title: 'Kein Kauf gefunden',
      message: 'Nutzt dieses Handy das Store-Konto, mit dem du Pro gekauft hast?',
    },
    revoked: {
      title: 'Kauf erstattet',
      message: 'Er schaltet Pro nicht mehr frei. Du kannst Pro erneut kaufen.',
    },
    pending: {
      title: 'Zahlung steht aus',
      message:
        'Der Store wartet auf deine Zahlung oder eine Freigabe. Danach kannst du den Kauf hier oder in den Einstellungen wiederherstellen.',
      action: 'Erneut prüfen',
    },
    unverified: {
      title: 'Fast geschafft',
      message:
        'Dein Kauf ist im Store gesichert, wir konnten ihn aber noch nicht bestätigen. Prüfe deine Verbindung und stell ihn wieder her. Du zahlst nicht doppelt.',
      action: 'Kauf wiederherstellen',
    },
    claimed: {
      title: 'Pro gehört zu einem anderen Konto',
      message:
        'Dieser Kauf schaltet schon ein anderes Whitecap-Konto frei. Melde dich dort an, um Pro zu nutzen.',
      action: 'Konto wechseln',
    },
    invalid: {
      title: 'Beleg abgelehnt',
      message:
        'Wir konnten den Kaufbeleg nicht bestätigen. Versuch es noch einmal oder bitte den Store um eine Erstattung, falls etwas abgebucht wurde.',
      action: 'Erneut versuchen',
    },
  },
  card: { title: 'Hol dir Pro', subtitle: 'Unbegrenzt Spots, keine Werbung' },
  plan: {
    title: 'Tarif',
    pro: 'Pro',
    free: 'Gratis',
    freeUsage: 'Gratis, {{followCount}} von {{followLimit}} Spots',
  },
  ad: {
    label: 'Anzeige',
    description: 'Anzeige: {{text}}',
    proPromotion: 'Mit Pro folgst du jedem Spot',
    remove: 'Werbefrei',
    report: 'Anzeige melden',
    reportSubject: 'Meldung zur Anzeige {{id}}: {{text}}',
  },
};
