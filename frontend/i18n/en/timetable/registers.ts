export const registers = {
  title: 'How the roll is taken',
  mode: {
    lesson: { title: 'In each lesson', description: 'By its teacher. Needs a timetable.' },
    daily: { title: 'Once a day', description: 'By the class supervisor' },
    twice_daily: { title: 'Morning and afternoon', description: 'By the class supervisor' },
  },
  kind: { daily: 'Daily register', morning: 'Morning register', afternoon: 'Afternoon register' },
  shortKind: { morning: 'am', afternoon: 'pm' },
  weekOf: 'Week of',
  startDate: 'From',
  startDateHint:
    'By default today, or tomorrow once today’s rolls have begun. Earlier rolls stay as they are.',
  explanation:
    'A register counts as missing an hour after its time. Alerts count days, and the timetable is optional.',
  saved: 'Saved',
  savedFrom: 'Saved. It applies from {{date}}.',
  absentYesterday_one: '{{count}} absent yesterday',
  absentYesterday_other: '{{count}} absent yesterday',
  noSupervisor: 'No supervisor',
  supervisors: {
    title: 'Class supervisors',
    hint: 'Who takes each register',
    explanation:
      'A supervisor finds their class’s register on their Home. Without one, the office takes it.',
  },
};

export const registersErrors = {
  roll_mode_mismatch:
    'On that date, the class supervisor takes a register instead of a roll in each lesson.',
  roll_mode_date_has_rolls: 'Choose a date after the school’s last roll.',
  register_times_invalid:
    'The afternoon register must follow the morning’s, and each must start before 23:00.',
};
