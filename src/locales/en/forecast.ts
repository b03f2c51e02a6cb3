export const forecast = {
  tabs: { index: 'Forecast', report: 'Report', chat: 'Chat', info: 'Info', occupancy: 'Boardies' },
  notFound: {
    title: 'Spot not found',
    message: 'This link leads to no spot in our catalogue. It may be incomplete or out of date.',
    action: 'Search spots',
  },
  shoreAngles: {
    onshore: 'Onshore',
    side_onshore: 'Side-onshore',
    side_shore: 'Side-shore',
    side_offshore: 'Side-offshore',
    offshore: 'Offshore',
  },
  steadiness: { steady: 'Steady', gusty: 'Gusty' },
  reasons: {
    too_light: 'Too light',
    too_gusty: 'Too gusty',
    too_short: 'Too brief',
    after_dark: 'After dark',
    no_data: 'No data',
  },
  warnings: {
    thunderstorm: 'Thunderstorms',
    strong_gusts: 'Strong gusts',
    offshore: 'Offshore wind',
    rapid_rise: 'Sudden rise',
  },
};
