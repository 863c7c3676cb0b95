export const supervisors = {
  title: 'Supervisors',
  count_one: 'Supervisor',
  count_other: 'Supervisors',
  menuDescription: 'The form teacher, or staff who follow attendance',
  explanation:
    'A supervisor can take any of this class’s rolls, excuse its absences, call its families and follow up its pupils.',
  add: 'Add a supervisor',
  remove: 'Remove {{name}}',
  first: 'Receives the new cases',
  added: 'Supervisor added',
  removed: 'Supervisor removed',
  home: {
    title_one: 'The class you supervise',
    title_other: 'Classes you supervise',
    takenCount: 'Rolls taken: {{takenCount}} of {{lessonCount}}',
    noLessons: 'No lessons',
    missingCount_one: '{{count}} missing',
    missingCount_other: '{{count}} missing',
    notesToReview: 'Parents are waiting for an answer',
  },
  rolls: { subtitle: 'Rolls', openClass: 'Open the class' },
};
