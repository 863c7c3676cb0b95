import type * as english from '../en/auth';

export const auth: typeof english.auth = {
  appName: 'Nipo',
  tagline: 'Chaque élève compte.\nChaque absence est suivie.',
  benefits: {
    roll: { title: 'L’appel en quelques secondes', description: 'Même sans réseau' },
    alerts: {
      title: 'Agir avant le décrochage',
      description: 'L’école et les parents alertés tôt',
    },
    girls: { title: 'Garder les filles à l’école', description: 'L’écart, classe par classe' },
  },
  continueWithAccount: 'Continuer avec un compte',
  dataUse: 'Les données des élèves ne servent qu’à l’éducation.',
  privacy: 'Confidentialité',
  emailTitle: 'Connexion',
  emailIntroduction: 'Vous recevrez un code à 6 chiffres par e-mail. Aucun mot de passe à retenir.',
  emailLabel: 'Adresse e-mail',
  emailInvalid: 'Saisissez une adresse comme awa@example.org.',
  sendCode: 'Envoyer le code',
  codeTitle: 'Consultez vos e-mails',
  codeIntroduction: 'Un code a été envoyé à {{email}}. Il est valable 10 minutes.',
  codeLabel: 'Code de connexion',
  codeIncomplete: 'Saisissez les 6 chiffres.',
  signIn: 'Se connecter',
  resendCode: 'Envoyer un nouveau code',
  codeResent: 'Un nouveau code vient d’être envoyé.',
};

export const authErrors: typeof english.authErrors = {
  code_invalid: 'Ce code est incorrect ou a expiré.',
  mail_unavailable: 'L’e-mail n’a pas pu être envoyé. Réessayez dans un instant.',
};
