import type { alerts as english } from '../en/alerts';

export const alerts: typeof english = {
  title: 'Windalarme',
  minGrade: 'Sag mir Bescheid ab',
  switchLabel: 'Windalarm für {{name}}',
  ownGrade: 'Ab: {{grade}}',
  locked: 'Gesperrt. Alarme gibt es hier mit Pro.',
  noFollows: {
    title: 'Folge zuerst einem Spot',
    subtitle: 'Dann schaltest du hier seinen Alarm ein.',
  },
  loadFailed: 'Deine Spots wurden nicht geladen',
  notSaved: 'Deine Alarme wurden nicht geändert. {{reason}}',
  note: 'Pro Spot ein Alarm für heute und einer für morgen, und noch einer, wenn es besser wird. Nie nachts. Ist Whitecap geschlossen, entscheidet dein Handy, wann es nachsieht. Alarme können sich also verspäten.',
  permission: {
    title: 'Mitteilungen sind aus',
    detail: 'Dieses Handy zeigt deine Alarme erst, wenn du sie erlaubst.',
    allow: 'Mitteilungen erlauben',
    openSettings: 'Handy-Einstellungen öffnen',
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
