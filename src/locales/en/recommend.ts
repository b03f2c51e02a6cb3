export const recommend = {
  day: 'Day',
  radius: 'Radius',
  distance: '{{distance}} km',
  centers: {
    position: 'Around your location',
    map: 'In the chosen map area',
    spot: 'Around {{name}}',
  },
  start: {
    title: 'Where are you headed?',
    withMap: 'Move the map to an area or tap a spot, and we’ll rank the spots around it.',
    withoutMap: 'Name a spot, and we’ll rank the spots around it.',
  },
  locationHints: {
    denied: 'You can allow it in your phone’s settings.',
    unavailable: 'Check that location services are on.',
  },
  picker: { open: 'Search around a spot', title: 'Search around…' },
  reasons: {
    tide_usable: 'The tide fits the whole window',
    tide_partial: 'Tide fits only {{times}}',
  },
  estimate: 'Estimate',
  empty: {
    no_spots: {
      title: 'No spots in this area',
      message: 'Our catalogue has no spot within {{radius}}.',
    },
    no_forecast: {
      title: 'No current forecast',
      message: 'We have no recent weather data for the spots within {{radius}}.',
    },
    no_window: {
      title: 'Nothing to ride',
      message: 'No spot within {{radius}} has a safe window on this day.',
    },
  },
  nextDate: 'Wind ahead: {{day}}',
  widen: 'Widen to {{radius}}',
  footnote: 'Ranked by wind and tide. Distances are as the crow flies.',
};
