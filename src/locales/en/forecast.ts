export const forecast = {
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
