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
};

export const authErrors = {
  code_invalid: 'This code is wrong or has expired.',
  mail_unavailable: 'The email could not be sent. Try again in a moment.',
};
