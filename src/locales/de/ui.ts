import type { ui as english } from '../en/ui';

export const ui: typeof english = {
  grades: { fair: 'Okay', good: 'Gut', great: 'Super', epic: 'Episch' },
  answers: { noWindow: 'Kein Fenster', ungraded: 'Noch offen', unsafe: 'Gefährlich' },
  clear: 'Leeren',
  dismiss: 'Ausblenden',
  loading: 'Lädt',
  errorTitle: 'Das hat nicht geklappt',
  offline: 'Du bist offline',
  slowDown: 'Nicht so schnell',
  updating: 'Wird aktualisiert',
  updateFailed: 'Nicht aktualisiert',
  lastUpdated: 'Stand: {{time}}',
  characterCount: '{{length}} von {{limit}} Zeichen',
  stars: '{{stars}} von 5 Sternen',
};
