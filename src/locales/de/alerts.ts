import type { alerts as english } from '../en/alerts';

export const alerts: typeof english = {
  title: 'Windalarme',
  minGrade: 'Sag mir Bescheid ab',
  switchLabel: 'Windalarm für {{name}}',
  ownGrade: 'Ab: {{grade}}',
  locked: 'Gesperrt. Mit Pro gibt es auch hier Alarme.',
  noFollows: {
    title: 'Folge zuerst einem Spot',
    subtitle: 'Dann schaltest du hier seinen Alarm ein.',
  },
  loadFailed: 'Deine Spots wurden nicht geladen',
  notSaved: 'Alarme nicht geändert. {{reason}}',
  note: 'Für Sessions heute und morgen, nie nachts. Ist Whitecap geschlossen, entscheidet dein Handy, wann es nachsieht. Alarme können sich also verspäten.',
  permission: {
    title: 'Mitteilungen sind aus',
    detail: 'Dieses Handy zeigt deine Alarme erst, wenn du sie erlaubst.',
    allow: 'Mitteilungen erlauben',
    openSettings: 'Einstellungen öffnen',
  },
  channelName: 'Windalarme',
  notification: {
    titles: {
      fair: '{{spot}}: Session möglich',
      good: '{{spot}}: gute Session',
      great: '{{spot}}: super Session',
      epic: '{{spot}}: epische Session',
    },
    time: '{{day}}, {{date}}, {{range}}',
    wind: '{{sport}}: {{wind}}, Böen bis {{gusts}}',
  },
};
