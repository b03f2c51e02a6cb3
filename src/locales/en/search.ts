export const search = {
  label: 'Search spots',
  placeholder: 'Spot, lake, island or country',
  following: '{{region}} · Following',
  statuses: {
    ready: 'Ready',
    learning: 'Learning',
    estimating: 'Estimating',
    catalogue: 'Catalogue',
  },
  showAll: 'Show all spots',
  locate: 'Use my location',
  area: {
    action: 'Search this area',
    reset: 'Show all',
    count_one: '{{count}} spot in this area',
    count_other: '{{count}} spots in this area',
  },
  location: {
    denied: {
      title: 'Location access is off',
      detail: 'Move the map instead, or allow it in your phone’s settings.',
    },
    unavailable: {
      title: 'We couldn’t find you',
      detail: 'Move the map instead, or turn on location services.',
    },
  },
  empty: {
    text: {
      title: 'No spots found',
      message:
        'Nothing matches “{{query}}”. Check the spelling, or try the lake, island or country.',
    },
    area: {
      title: 'No spots in this area',
      message: 'Zoom out or move the map to a coast or lake.',
    },
  },
  add: {
    title: 'Be first at {{name}}',
    message:
      'So far this spot has a rough estimate at most. Add it for hourly updates and a forecast that learns from every wind report.',
    action: 'Add spot',
    cancel: 'Not now',
  },
};
