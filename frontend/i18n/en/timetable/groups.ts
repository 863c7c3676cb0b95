export const groups = {
  title: 'Groups',
  menuDescription: 'Languages, options and half classes',
  emptyTitle: 'No groups',
  emptyMessage:
    'A group is a part of the class that has its own lessons, such as a language. Its roll lists only its pupils.',
  add: 'Add a group',
  addFirst: 'Only for part of the class?',
  newTitle: 'New group',
  editTitle: 'Edit group',
  name: 'Group name',
  namePlaceholder: 'Spanish',
  named: 'Group: {{name}}',
  noPupils: 'No pupils picked yet',
  emptyHint: 'If the group is empty, its teacher picks the pupils at the first roll.',
  editHint: 'A change applies from today. Saved rolls stay as they are.',
  selectAll: 'Tick all',
  selectOthers: 'Tick all the others',
  selectNone: 'Untick all',
  inOtherGroup: 'With {{name}} at the same time',
  saved: 'Group saved',
  deletion: {
    label: 'Delete the group',
    title: 'Delete the group {{name}}?',
    message: 'Its pupils stay in the class, and its past rolls are kept.',
    done: 'Group deleted',
  },
  field: 'Pupils',
  wholeClass: 'The whole class',
  combined: 'Combined with another class',
  combinedHint: 'The teacher has both at the same time',
  simultaneousLessons: 'Lessons at this time',
  submitAndContinue: 'Submit, then {{name}}',
  ungrouped: {
    title_one: '{{count, number}} pupil has no group at this time:',
    title_other: '{{count, number}} pupils have no group at this time:',
    askOffice: '{{names}}. The office can add a pupil to your group.',
  },
  picker: {
    title: 'Who is in the group {{name}}?',
    message: 'Tick all its pupils, even those who are absent today. You do this only once.',
    edit: 'Change the group’s pupils',
  },
};

export const groupsErrors = {
  group_name_taken: 'This class already has a group with this name.',
  group_has_slots: 'This group still has lessons. Remove them from the timetable first.',
  group_invalid: 'This group no longer exists in this class. Choose another one.',
  group_overlap:
    '{{first_name}} {{last_name}} is in the group {{group_name}}, which has a lesson at the same time.',
  pupil_not_in_class: '{{first_name}} {{last_name}} is no longer in this class.',
};
