export const method = {
  title: 'How this forecast is made',
  percent: '{{percent}}%',
  variants: {
    prior: {
      name: 'Starter mix',
      description: 'The method every spot starts with, until another one proves better here.',
    },
    weighted: {
      name: 'Local mix',
      description: 'The weather models that have been right here count for more.',
    },
    linear: {
      name: 'Local correction',
      description: 'The models are blended, then corrected for what they usually miss here.',
    },
    nonlinear: {
      name: 'Local patterns',
      description:
        'The correction depends on the kind of day, such as a sunny afternoon with a thermal.',
    },
  },
  reportCount_one: 'Riders have sent {{count}} report.',
  reportCount_other: 'Riders have sent {{count}} reports.',
  stationHours: 'It also draws on {{hours}} h of weather station readings.',
  progress: '{{reportCount}} of {{requiredReportCount}} wind reports to get past the estimate',
  mix: {
    title: 'Model mix',
    equalCount_one: 'One weather model',
    equalCount_other: '{{count}} weather models, weighted equally',
    equal: '{{names}}. Reports and ratings show which to trust here.',
    others: '{{modelCount}} other models',
  },
  correction: {
    title: 'Correction',
    none: 'None worth noting in this forecast.',
    positive: {
      amount: 'Up to {{speed}} more than the models',
      reason: 'Local wind, such as a thermal, is too small for weather models to see.',
    },
    negative: {
      amount: 'Up to {{speed}} less than the models',
      reason: 'In weather like this, the models promise more than arrives here.',
    },
  },
  shelter: {
    title: 'Shelter by direction',
    keeps: '{{direction}} keeps {{percent}}%',
    open: 'The spot is open to wind from every side.',
    mostSheltered:
      'Shelter is strongest from {{direction}}, where {{percent}}% of the wind gets through.',
    withLandCover:
      'Longer wedges let more wind past mountains, forests and buildings. The blue half is the water.',
    withoutLandCover:
      'Longer wedges let more wind past the hills; forests and buildings aren’t counted here. The blue half is the water.',
    noData: 'No terrain data for this spot yet, so the forecast assumes no shelter.',
  },
  accuracy: {
    title: 'Average error',
    plainBlend: 'Plain model blend',
    note: 'Against the wind observed here, on days left out of the learning. Shorter is better.',
    tooFewReports: 'Too few reports to measure it yet. Yours will help.',
  },
};
