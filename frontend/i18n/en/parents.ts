export const parents = {
  greeting: 'Hello,',
  noChildrenTitle: 'No child is linked to you yet',
  noChildrenMessage: 'Ask the office at {{school}} to link your child to your account.',
  checkAgain: 'Check again',
  week: {
    withdrawn: 'Has left the school',
    noRolls: 'No roll taken yet this week',
    noAbsences: 'No absences this week',
    missed_one: '{{count}} lesson missed this week',
    missed_other: '{{count}} lessons missed this week',
  },
  alertKind: { repeated_absence: 'Repeated absences', low_rate: 'Low attendance' },
  schoolWantsToTalk: 'The school would like to talk with you.',
  pendingNotes_one: 'Your note awaits an answer.',
  pendingNotes_other: 'Your {{count}} notes await an answer.',
  alerts: {
    tabs: { unresolved: 'Current', resolved: 'Past' },
    absences: {
      lesson_one: '{{name}} missed {{count}} lesson without an excuse in {{dayCount}} days.',
      lesson_other: '{{name}} missed {{count}} lessons without an excuse in {{dayCount}} days.',
      day_one: '{{name}} missed {{count}} day of school without an excuse in {{dayCount}} days.',
      day_other: '{{name}} missed {{count}} days of school without an excuse in {{dayCount}} days.',
    },
    lowRate: '{{name}} had attended {{rate}} of the term’s lessons on that date.',
    support:
      'If something makes it hard to come to school, please tell the school office. They are there to help.',
    resolution: {
      manual: 'Closed by the school',
      corrected: 'Absences excused or corrected',
      withdrawn: 'Closed on leaving the school',
    },
    seeAbsences: 'See the absences',
    empty: {
      unresolved: {
        title: 'No alerts',
        message: 'The school will tell you here if your child misses several lessons.',
      },
      resolved: { title: 'No past alerts', message: 'Alerts that are closed will be kept here.' },
    },
  },
};

export const parentsErrors = {};
