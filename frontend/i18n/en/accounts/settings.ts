export const settings = {
  profileTitle: 'Your profile',
  editProfile: 'Edit your profile',
  sections: {
    school: 'School',
    review: 'To review',
    preferences: 'Preferences',
    account: 'Account',
  },
  links: {
    Members: { title: 'Members', description: 'Staff, parents and invites' },
    Calendar: { title: 'Calendar', description: 'Terms and holidays' },
    RollMode: { title: 'How the roll is taken', description: 'In each lesson, or by the day' },
    AlertThresholds: { title: 'Alert thresholds', description: 'When an alert opens' },
    SchoolDetails: { title: 'School details', description: 'Name, city and language' },
    RollApprovals: { title: 'Rolls to approve', description: 'Sent late or in conflict' },
    ExcuseReview: { title: 'Excuse notes', description: 'Sent by parents' },
    DeletionRequests: { title: 'Deletion requests', description: 'To finish within 30 days' },
  },
  syncQueue: 'Rolls on this phone',
  queuedRollCount_zero: 'Nothing is waiting to be sent',
  queuedRollCount_one: '{{count, number}} roll is not sent yet',
  queuedRollCount_other: '{{count, number}} rolls are not sent yet',
  language: 'Language',
  messageLanguage: {
    en: 'SMS and notifications in English',
    fr: 'SMS and notifications in French',
  },
  theme: 'Appearance',
  themes: { system: 'Same as the phone', light: 'Light', dark: 'Dark' },
  switchMembership: 'Switch school or role',
  joinAnother: 'Join or create a school',
  joinAnotherDescription: 'Or add a child or a role',
  version: 'Nipo {{version}}',
  school: {
    title: 'School details',
    name: 'School name',
    country: 'Country',
    emisCode: 'EMIS code',
    emisCodeHint: 'The ministry’s number for this school. It appears on the monthly return.',
    city: 'City',
    phone: 'School phone',
    phoneHint: 'Messages about absences ask families to call this number.',
    timezone: 'Time zone',
    timezoneHint: 'Choose a city that has the same time as the school.',
    language: 'SMS language',
    languageHint: 'For parents who do not use the app.',
    saved: 'School details saved',
  },
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    message: 'To sign in again, you will need a connection and a code sent by email or SMS.',
    queuedMessage:
      'Unsent rolls stay on this phone. The school gets them only when you sign in here again.',
  },
  deletion: {
    label: 'Request data deletion',
    effects: {
      access: {
        title: 'Your access ends at once',
        description: 'You also stop getting alerts. This cannot be undone.',
      },
      erasure: {
        title: 'Erased within 30 days',
        description: 'Your name, phone, links to children and excuse notes.',
      },
      records: {
        title: 'Pupil records stay',
        description: 'They belong to the school, and no longer show your name.',
      },
    },
    lastMembership: 'Your account is deleted too, once no school holds your data.',
    otherMemberships: 'Your other schools and roles stay. Switch to each one to ask there too.',
    lastAdmin: 'You are the only administrator.',
    successorRequest: 'Choose who runs the school on Nipo after you.',
    noCandidate:
      'Invite another one first. Otherwise, only the team that hosts Nipo can appoint one.',
    successor: 'Next administrator',
    noSuccessor: 'Nobody for now',
    noSuccessorDescription: 'The team that hosts Nipo will have to appoint one',
    queuedMessage: 'Connect first: the school cannot accept your rolls afterwards.',
    confirmTitle: 'Delete your data?',
    confirmMessage: 'Your access to {{school}} ends now. This cannot be undone.',
    confirm: 'Delete my data',
    sent: 'Request sent. Your data will be erased within 30 days.',
  },
  accountDeletion: {
    label: 'Delete my account',
    title: 'Delete your account?',
    message:
      'If a school still holds your data, it has 30 days to erase it, and your account with it. This cannot be undone.',
    sent: 'Your account is being deleted.',
  },
};

export const settingsErrors = {
  successor_invalid: 'This person no longer has access. Choose someone else.',
};
