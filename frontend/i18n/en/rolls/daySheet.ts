export const daySheet = {
  title: 'Whole day',
  open: 'Enter the whole day',
  hint: 'Tap a pupil who missed every selected roll, or the arrow to mark only some.',
  noSelection: 'Select the rolls to enter.',
  omitted_one: '{{count}} roll is left out: not held, awaiting approval, or with no pupils yet.',
  omitted_other:
    '{{count}} rolls are left out: not held, awaiting approval, or with no pupils yet.',
  partOfDay: '{{absentCount}} of {{lessonCount}}',
  showLessons: 'Show each roll of {{name}}',
  hideLessons: 'Hide the rolls of {{name}}',
  submit_one: 'Submit {{count}} roll',
  submit_other: 'Submit {{count}} rolls',
  submitted_one: 'Roll submitted',
  submitted_other: '{{count}} rolls submitted',
  submittedOffline_one: 'Roll saved. It will be sent when the network is back.',
  submittedOffline_other: '{{count}} rolls saved. They will be sent when the network is back.',
};
