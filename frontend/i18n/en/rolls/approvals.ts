export const approvals = {
  missing: {
    title: 'Missing rolls',
    view: { day: 'By day', teacher: 'By teacher' },
    period: { today: 'Today', week: 'Week', term: 'Term' },
    clearTeacher: 'Show all teachers, not only {{name}}',
    count_one: '{{count, number}} missing',
    count_other: '{{count, number}} missing',
    emptyTitle: 'No roll is missing',
    emptyMessage: 'A lesson appears here when it ends without a roll.',
  },
  title: 'Rolls to approve',
  emptyTitle: 'Nothing to approve',
  emptyMessage:
    'A roll waits here when it arrives over 7 days late, or after someone else has changed it.',
  reason: {
    late: 'It arrived more than 7 days after the lesson.',
    conflict: 'Someone else changed this roll in the meantime.',
  },
  sentBy: 'From {{name}} · {{time}}',
  proposedChanges: 'If you approve',
  noProposedChanges: 'No absence or late arrival is added or removed.',
  statusChange: '{{name}}: {{previousStatus}}, changed to {{status}}',
  approve: 'Approve',
  reject: 'Reject',
  approveAll: 'Approve all ({{rollCount}})',
  approveAllTitle: 'Approve these {{rollCount}} rolls?',
  approveAllMessage: 'They will count in rates and alerts, in the order in which they arrived.',
  rejectTitle: 'Reject this roll?',
  rejectMessage: 'It will not be counted, and the teacher will see that it was rejected.',
  applied_one: 'Roll approved',
  applied_other: '{{count, number}} rolls approved',
  rejected_one: 'Roll rejected',
  rejected_other: '{{count, number}} rolls rejected',
  history: {
    title: 'Roll history',
    emptyTitle: 'No roll yet',
    emptyMessage: 'Once this roll is taken, every change to it appears here.',
    event: {
      taken: 'Roll taken',
      corrected: 'Roll corrected',
      unchanged: 'Sent again with no change',
      pending: 'Awaiting approval',
      rejected: 'Rejected, not counted',
    },
    approvedBy: 'Approved by {{name}} · {{time}}',
    rejectedBy: 'Rejected by {{name}} · {{time}}',
  },
};

export const approvalsErrors = {
  submission_already_decided: 'This roll has already been approved or rejected.',
};
