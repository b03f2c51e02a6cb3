export const alerts = {
  title: 'Alerts',
  minGrade: 'Tell me when it is at least',
  switchLabel: 'Alerts for {{name}}',
  ownGrade: 'At least: {{grade}}',
  locked: 'Locked. Get Pro for alerts here.',
  noFollows: { title: 'Follow a spot first', subtitle: 'Then switch on its alerts here.' },
  loadFailed: 'Your spots didn’t load',
  notSaved: 'Your alerts weren’t changed. {{reason}}',
  note: 'For sessions today and tomorrow, and never at night. While Whitecap is closed, your phone decides when it checks, so an alert can come late.',
  permission: {
    title: 'Notifications are off',
    detail: 'This phone can’t show your alerts until you allow them.',
    allow: 'Allow',
    openSettings: 'Open settings',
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
