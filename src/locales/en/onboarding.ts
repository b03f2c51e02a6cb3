export const onboarding = {
  progress: '{{stepNumber}} of {{stepCount}}',
  welcome: {
    title: 'Know when to ride',
    message:
      'Whitecap blends weather models with riders’ reports to find the best hours at your spots.',
    disclaimerTitle: 'A forecast is no guarantee',
    disclaimer:
      'It doesn’t replace official warnings. Check them, and the water, before you go out.',
    accept: 'I understand',
  },
  sport: {
    title: 'What do you ride?',
    message: 'It sets how much wind counts as a session.',
    threshold: 'From {{wind}}',
  },
  units: {
    title: 'Pick your units',
    message: 'You can change all of this later in Settings.',
    example: 'Example',
  },
  location: {
    title: 'Wind near you',
    message: 'Location is optional. Search works without it.',
    nearby: {
      title: 'Spots within reach',
      subtitle: 'See where it’s best around you, at home or on the road',
    },
    privacy: {
      title: 'Only in the app',
      subtitle: 'Approximate, never in the background, never shown to others',
    },
    allow: 'Use my location',
    skip: 'Not now',
  },
};
