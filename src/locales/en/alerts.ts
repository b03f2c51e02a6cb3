export const alerts = {
  title: 'Alerts',
  minGrade: 'Tell me when it is at least',
  switchLabel: 'Alerts for {{name}}',
  ownGrade: 'At least: {{grade}}',
  locked: 'Locked. Get Pro for alerts here.',
  noFollows: { title: 'Follow a spot first', subtitle: 'Then switch on its alerts here.' },
  loadFailed: 'Your spots didn’t load',
  notSaved: 'Your alerts weren’t changed. {{reason}}',
  note: 'One alert per spot for today and one for tomorrow, and another if it gets better. Never at night. While Whitecap is closed, your phone decides when it checks, so alerts can be late.',
  permission: {
    title: 'Notifications are off',
    detail: 'This phone can’t show your alerts until you allow them.',
    allow: 'Allow notifications',
    openSettings: 'Open phone settings',
  },
  channelName: 'Session alerts',
  notification: {
    titles: {
      fair: 'Fair session at {{spot}}',
      good: 'Good session at {{spot}}',
      great: 'Great session at {{spot}}',
      epic: 'Epic session at {{spot}}',
    },
    time: '{{day}}, {{date}}, {{range}}',
    wind: '{{sport}}: {{wind}}, gusts to {{gusts}}',
  },
};
