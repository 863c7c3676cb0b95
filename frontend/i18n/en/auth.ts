export const auth = {
  appName: 'Nipo',
  tagline: 'Every pupil counted.\nEvery absence followed up.',
  benefits: {
    roll: { title: 'Take the roll in seconds', description: 'Even with no network' },
    alerts: {
      title: 'Act before a pupil drops out',
      description: 'Early alerts for staff and parents',
    },
    girls: { title: 'Keep girls in school', description: 'See the gap, class by class' },
  },
  continueWithAccount: 'Continue with account',
  dataUse: 'Pupil data is used for education only.',
  privacy: 'Privacy',
  emailTitle: 'Sign in',
  emailIntroduction: 'We will email you a 6-digit code. There is no password to remember.',
  emailLabel: 'Email address',
  emailInvalid: 'Enter an address such as awa@example.org.',
  sendCode: 'Send code',
  codeTitle: 'Check your email',
  codeIntroduction: 'We sent a code to {{email}}. It works for 10 minutes.',
  codeLabel: 'Sign-in code',
  codeIncomplete: 'Enter the 6 digits.',
  signIn: 'Sign in',
  resendCode: 'Send a new code',
  codeResent: 'A new code is on its way.',
  yourName: 'Your name',
  join: {
    title: 'Join school',
    codeLabel: 'Invite code',
    codeHint: 'Your school’s administrator gives you this code.',
    codeIncomplete: 'Enter the 6 characters.',
    phoneHint: 'For parents: alerts can reach you by SMS.',
    submit: 'Join',
    createTitle: 'Create school',
    createDescription: 'If your school is not on Nipo yet',
    joined: 'Welcome to {{school}}.',
  },
  create: {
    title: 'Create school',
    subtitle: 'You will be its administrator',
    termTitle: 'Current term',
    termStart: 'First day of term',
    termEnd: 'Last day of term',
    termEndInvalid: 'The term cannot end before it starts.',
    termHint: 'You can add other terms and holidays later.',
    submit: 'Create school',
  },
  privacyNotice: {
    purpose: {
      title: 'For education only',
      text: 'Your school uses Nipo to follow attendance and help pupils stay in school. Nipo shows no advertising and sells no data.',
    },
    content: {
      title: 'What your school keeps',
      text: 'About you: your name, email, phone, language and role. About a pupil: name, gender, birth date, class, a parent’s phone, attendance, excuse notes, alerts and follow-up notes.',
    },
    access: {
      title: 'Who sees it',
      text: 'Parents see their own children, teachers their own classes, and officials the schools they are assigned to. Only the school’s administrators read follow-up notes.',
    },
    messages: {
      title: 'Messages',
      text: 'A notification or SMS gives the school, the child’s first name and the dates, never a reason. You can turn them off in Settings, or ask the school to stop SMS.',
    },
    device: {
      title: 'On this phone',
      text: 'Nipo keeps a copy of what you see so that it works offline. Signing out erases it, except for rolls that are not sent yet. Crash reports hold no name or phone number.',
    },
    deletion: {
      title: 'Deleting your data',
      text: 'Ask in Settings or at the school office. Your access ends at once and the school erases your data within 30 days. Pupil records stay until the school deletes them.',
    },
  },
};

export const authErrors = {
  code_invalid: 'This code is wrong or has expired.',
  mail_unavailable: 'The email could not be sent. Try again in a moment.',
  email_invalid: 'Type the address without accents.',
  invite_invalid: 'Code invalid or used',
  already_member: 'You already have this role in this school.',
  membership_revoked: 'Ask the school’s administrator to restore your access.',
};
