import type { onboarding as english } from '../en/onboarding';

export const onboarding: typeof english = {
  progress: '{{stepNumber}} von {{stepCount}}',
  welcome: {
    title: 'Wissen, wann’s weht',
    message:
      'Whitecap ermittelt aus Wettermodellen und Meldungen vom Wasser die besten Stunden an deinen Spots.',
    disclaimerTitle: 'Eine Prognose ist keine Garantie',
    disclaimer:
      'Sie ersetzt keine amtlichen Warnungen. Prüfe diese und die Lage vor Ort, bevor du rausgehst.',
    accept: 'Verstanden',
  },
  sport: {
    title: 'Was fährst du?',
    message: 'Davon hängt ab, wie viel Wind für eine Session reicht.',
    threshold: 'Ab {{wind}}',
  },
  units: {
    title: 'Deine Einheiten',
    message: 'Du kannst das alles später ändern.',
    example: 'Beispiel',
  },
  location: {
    title: 'Wind in deiner Nähe',
    message: 'Der Standort ist freiwillig. Die Suche geht auch ohne.',
    nearby: { title: 'Spots in Reichweite', subtitle: 'Zu Hause und unterwegs' },
    privacy: {
      title: 'Nur in der App',
      subtitle: 'Ungefähr, nie im Hintergrund, für andere unsichtbar',
    },
    allow: 'Standort verwenden',
    skip: 'Jetzt nicht',
  },
};
