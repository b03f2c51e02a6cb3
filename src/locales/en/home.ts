export const home = {
  title: 'My spots',
  follow: 'Follow {{name}}',
  unfollow: 'Unfollow {{name}}',
  search: 'Search',
  recommend: 'Recommend',
  findMore: 'Find more spots',
  empty: {
    title: 'Follow your first spot',
    message: 'Pick the places you ride. We’ll show you which one is best, and when to be there.',
    popular: 'Popular with riders',
  },
  best: { today: 'Best today', onDay: 'Best: {{day}}', warnings: 'Watch out: {{warnings}}' },
  noWindow: {
    tag: 'Next 7 days',
    title: 'No session in sight',
    message: 'None of your spots has a safe window coming up. There may be wind somewhere else.',
    action: 'Find wind elsewhere',
  },
  pending: {
    title: 'Estimating the wind',
    message: 'The first forecast is on its way. It will appear here by itself.',
    card: 'The first forecast is on its way.',
  },
  ungraded: {
    title: 'Not graded yet',
    message: 'The wind is the same for your new sport. Its windows come with the next update.',
  },
  expired: {
    title: 'Your forecasts have expired',
    message: 'They’re more than 48 hours old, too old to plan by. Update them to see the grades.',
    card: 'Forecast expired',
  },
  locked: {
    title: 'Locked',
    action: 'Get Pro',
    message: 'The free plan shows three spots. Unfollow one or go Pro to unlock the rest.',
  },
};
