export const parents = {
  greeting: 'Hello,',
  noChildrenTitle: 'No child is linked to you yet',
  noChildrenMessage: 'Ask the office at {{school}} to link your child to your account.',
  week: {
    withdrawn: 'Has left the school',
    noRolls: 'No roll taken yet this week',
    noAbsences: 'No absences this week',
    missed_one: '{{count}} lesson missed this week',
    missed_other: '{{count}} lessons missed this week',
  },
  schoolWantsToTalk: 'The school would like to talk with you.',
  declinedNote: 'Your note for {{dates}} was declined.',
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
    lowRate: 'By that date, {{name}} had attended {{rate}} of the term’s lessons.',
    currentRate: '{{name}} has attended {{rate}} of this term’s lessons.',
    noCurrentRate: '{{name}} missed many lessons last term.',
    noAbsence: '{{name}} has had no unexcused absence in {{window}}.',
    excused_one: '{{count}} missed lesson was excused in {{window}}.',
    excused_other: '{{count}} missed lessons were excused in {{window}}.',
    support:
      'If your child finds it hard to come to class, talk to the school. It is there to help.',
    resolution: {
      manual: 'Closed by the school',
      corrected: 'Absences excused or corrected',
      recovered: 'Attending again',
      withdrawn: 'Closed when your child left',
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
