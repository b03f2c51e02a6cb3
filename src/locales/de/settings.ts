import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Einstellungen',
  sport: 'Sport',
  windUnit: 'Wind',
  tempUnit: 'Luft',
  theme: 'Darstellung',
  themes: { system: 'Automatisch', light: 'Hell', dark: 'Dunkel' },
  bodyWeight: {
    title: 'Körpergewicht',
    subtitle: 'Für Materialtipps',
    message:
      'Damit schlägt dir Whitecap eine Segel-, Kite- oder Winggröße vor. Die Angabe bleibt auf deinem Handy.',
    label: 'Gewicht',
    unit: 'kg',
    value: '{{weight}} kg',
    notSet: 'Optional',
    remove: 'Gewicht entfernen',
    invalid: 'Gib ein Gewicht von {{minKg}} bis {{maxKg}} kg ein.',
  },
  about: 'Über Whitecap',
  version: 'Whitecap {{version}}',
};
