import type { ui as englishUi } from '../en/ui';

export const ui: typeof englishUi = {
  grades: { fair: 'Okay', good: 'Gut', great: 'Super', epic: 'Episch' },
  answers: { noWindow: 'Kein Fenster', unsafe: 'Gefährlich' },
  back: 'Zurück',
  cancel: 'Abbrechen',
  clear: 'Leeren',
  close: 'Schließen',
  dismiss: 'Ausblenden',
  loading: 'Lädt',
  retry: 'Erneut versuchen',
  errorTitle: 'Das hat nicht geklappt',
  offline: 'Du bist offline',
  slowDown: 'Nicht so schnell',
  characterCount: '{{length}} von {{limit}} Zeichen',
  stars: '{{stars}} von 5 Sternen',
};
