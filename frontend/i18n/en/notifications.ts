export const notifications = {
  title: 'Alert notifications',
  status: {
    enabled: 'On for this phone',
    disabled: 'Off',
    disabledWithSms: 'Off. Alerts come by SMS.',
    denied: 'Blocked in this phone’s settings',
  },
  optInTitle: 'Know straight away',
  explanation: {
    staff: 'Get a notification when a pupil’s absences open an alert.',
    parent: 'Get a notification if your child misses several lessons.',
  },
  contentNotice: 'It shows only the school, a first name and the dates.',
  turnOn: 'Turn on',
  turnOnLabel: 'Turn on notifications',
  turnedOn: 'Notifications are on.',
  turnedOff: 'Notifications are off.',
  deniedTitle: 'Notifications are blocked',
  deniedMessage: 'Allow notifications for Nipo in this phone’s settings, then come back.',
  openSettings: 'Open phone settings',
  malformedLink: 'This link is incomplete. Ask for it to be sent again.',
};
