export const excuses = {
  form: {
    admin: {
      open: 'Add excuse',
      title: 'Excuse an absence',
      noteLabel: 'Reason',
      submit: 'Mark as excused',
    },
    parent: {
      open: 'Send a note',
      title: 'Explain an absence',
      noteLabel: 'Your note',
      submit: 'Send to the school',
    },
    readers: {
      office: 'Only the school office can read this.',
      supervisors: 'Only the school office and the class’s supervisors can read this.',
    },
    unexplained: 'Not explained yet',
    scopeLabel: 'Absent for',
    scope: { lesson: 'A lesson', day: 'A day', range: 'Longer' },
    date: 'Date',
    startDate: 'First day',
    endDate: 'Last day',
    lesson: 'Lesson',
    lessonRequired: 'Choose a lesson.',
    noLessons: 'There are no lessons on this day. Choose another date.',
    noteRequired: 'Choose a reason or write a few words.',
    parentNotice: 'The absence is excused once the school accepts your note.',
  },
  reasons: {
    illness: 'Illness',
    appointment: 'Medical visit',
    family: 'Family event',
    transport: 'No transport',
    fees: 'School fees',
    work: 'Work or chores',
  },
  toast: {
    pending: 'Your note was sent to the school.',
    accepted: 'Absence excused.',
    declined: 'Note declined',
    undone: 'Excuse undone',
  },
  state: { pending: 'Waiting', accepted: 'Accepted', declined: 'Declined', undone: 'Undone' },
  parentStateHint: {
    pending: 'The school has not answered yet.',
    accepted: 'The school has excused this absence.',
    declined: 'The school office can tell you why.',
  },
  author: {
    self: 'Your note',
    parent: 'Note from the parent',
    admin: 'From the school office',
    teacher: 'From the class supervisor',
  },
  oneLesson: 'One lesson',
  accept: 'Accept',
  longDates: '{{dates}} ({{dayCount}} days)',
  acceptLongTitle: 'Excuse this long period?',
  acceptLongMessage:
    'The note covers {{dates}}. No absence that it covers will count as unexcused.',
  acceptLong: 'Excuse the whole period',
  acceptAgain: 'Excuse after all',
  decline: 'Decline',
  undo: 'Undo excuse',
  keep: 'Keep it',
  undoTitle: 'Undo this excuse?',
  undoMessage: 'It covers {{dates}}. It will no longer excuse any of those days.',
  sectionTitle: 'Notes and excuses',
  reviewTitle: 'Excuse notes',
  reviewTabs: { pending: 'To review', decided: 'Answered' },
  empty: {
    pending: { title: 'No notes to review', message: 'Notes that parents send will appear here.' },
    decided: {
      title: 'Nothing answered yet',
      message: 'The notes you accept or decline, and the excuses you add, will appear here.',
    },
    family: {
      title: 'No notes yet',
      message: 'Notes from the family and the excuses you add will appear here.',
    },
    notes: {
      title: 'No notes sent',
      message: 'Send a note to explain a past absence, or one that is coming.',
    },
  },
};

export const excusesErrors = {
  excuse_already_decided:
    'A colleague has just given this note another answer. Nothing was changed.',
  excuse_dates_reversed: 'The last day cannot be before the first day.',
  excuse_range_too_long: 'An excuse covers {{max_day_count}} days at most.',
  excuse_lesson_not_in_range: 'This lesson does not take place on that date.',
};
