import type * as english from '../../en/accounts/auth';

export const auth: typeof english.auth = {
  appName: 'Nipo',
  tagline: 'Chaque élève compte.\nChaque absence est suivie.',
  benefits: {
    roll: { title: 'L’appel en quelques secondes', description: 'Même sans réseau' },
    alerts: {
      title: 'Agir avant le décrochage',
      description: 'École et parents alertés à temps',
    },
    girls: { title: 'Garder les filles à l’école', description: 'L’écart, classe par classe' },
  },
  continueWithAccount: 'Continuer avec un compte',
  dataUse: 'Les données des élèves ne servent qu’à l’éducation.',
  privacy: 'Confidentialité',
  server: {
    title: 'Serveur de l’école',
    invitation: 'Invitation d’une école',
    change: 'Modifier',
    introduction: 'Ouvrez le lien de votre invitation, ou saisissez l’adresse donnée par l’école.',
    label: 'Adresse du serveur',
    example: 'nipo.example.org',
    invalid: 'Saisissez une adresse comme nipo.example.org.',
    useDefault: 'Utiliser {{host}}',
    connect: 'Utiliser ce serveur',
    confirmTitle: 'Utiliser {{host}} ?',
    confirmMessage: 'Continuez seulement si cette invitation vient de votre école.',
    signOutWarning:
      'Votre session sur {{host}} sera fermée. Ce qui n’est pas encore envoyé reste sur ce téléphone jusqu’à ce que vous vous y reconnectiez.',
    signOutAndConnect: 'Se déconnecter et continuer',
    queueKept: 'Ce qui n’est pas encore envoyé reste sur ce téléphone.',
  },
  addressTitle: 'Connexion',
  addressIntroduction: 'Vous recevrez un code à 6 chiffres.',
  addressKinds: { email: 'E-mail', phone: 'Téléphone' },
  addressLabels: { email: 'Adresse e-mail', phone: 'Numéro de téléphone' },
  country: 'Indicatif du pays',
  emailInvalid: 'Saisissez une adresse comme awa@example.org.',
  sendCode: 'Envoyer le code',
  codeTitles: { email: 'Consultez vos e-mails', phone: 'Consultez vos SMS' },
  codeIntroduction: 'Un code à 6 chiffres a été envoyé à\n{{address}}',
  codeHint: 'Il est valable 10 minutes.',
  codeLabel: 'Code de connexion',
  codeIncomplete: 'Saisissez les 6 chiffres.',
  signIn: 'Se connecter',
  resendCode: 'Envoyer un nouveau code',
  codeResent: 'Un nouveau code vient d’être envoyé.',
  noSmsHelp:
    'Pas de SMS ? Le code n’est envoyé qu’à un numéro connu de l’école, ou avec une invitation valide. Vérifiez le numéro, ou demandez une nouvelle invitation. Les SMS peuvent aussi être indisponibles. Utilisez alors un e-mail, ou réessayez demain.',
  change: {
    titles: { email: 'E-mail de connexion', phone: 'Téléphone de connexion' },
    none: 'Pas encore ajouté',
    addIntroduction:
      'Ajoutez un second moyen de connexion. Vous recevrez un code pour le confirmer.',
    replaceIntroduction: 'Après confirmation par un code, il remplacera\n{{address}}',
    noSmsHelp: 'Pas de SMS ? Vérifiez le numéro. Si les SMS sont indisponibles, réessayez demain.',
    noSmsTitle: 'Pas de connexion par SMS',
    confirm: 'Confirmer',
    saved: 'Vous pouvez désormais vous connecter avec {{address}}.',
  },
  yourName: 'Votre nom',
  join: {
    title: 'Rejoindre une école',
    codeLabel: 'Code d’invitation',
    codeHint: 'L’administration de l’école vous remet ce code.',
    codeIncomplete: 'Saisissez les 6 caractères.',
    nameHint: 'Indiquez-le pour rejoindre l’école.',
    phoneHint: 'Parents : pour recevoir les alertes par SMS.',
    submit: 'Rejoindre',
    alternative: 'ou',
    createTitle: 'Créer une école',
    createDescription: 'Si elle n’est pas encore sur Nipo',
    creationDisabledTitle: 'Votre école n’est pas encore sur Nipo ?',
    creationDisabledMessage:
      'Demandez au responsable de ce serveur d’autoriser {{address}} à créer une école.',
    creationStillDisabled: 'Vous ne pouvez pas encore créer d’école.',
    joined: 'Bienvenue ! Vous avez rejoint {{school}}.',
  },
  create: {
    title: 'Créer une école',
    subtitle: 'Vous en assurerez l’administration',
    termTitle: 'Trimestre en cours',
    termStart: 'Premier jour du trimestre',
    termEnd: 'Dernier jour du trimestre',
    termEndInvalid: 'Le trimestre ne peut pas finir avant son début.',
    termHint: 'Vous ajouterez ensuite les autres trimestres et les vacances.',
    submit: 'Créer l’école',
  },
  privacyNotice: {
    purpose: {
      title: 'Pour l’éducation, rien d’autre',
      text: 'Votre école utilise Nipo pour suivre l’assiduité et aider les élèves à rester à l’école. Nipo n’affiche aucune publicité et ne vend aucune donnée.',
    },
    content: {
      title: 'Ce que l’école conserve',
      text: 'Sur vous : nom, e-mail, téléphone, langue et rôle. Sur un élève : nom, sexe, date de naissance, classe, téléphone d’un parent, présences, mots d’excuse, alertes et notes de suivi.',
    },
    access: {
      title: 'Qui y a accès',
      text: 'Les parents voient leurs enfants, les enseignants leurs classes, et l’inspection les écoles dont elle a la charge. Les responsables d’une classe voient aussi les numéros des parents et les notes de suivi. Les notes confidentielles sont réservées à l’administration.',
    },
    messages: {
      title: 'Messages',
      text: 'Une alerte automatique indique l’école, le prénom de l’enfant et les dates, jamais un motif. Vous pouvez désactiver les notifications dans les réglages, ou demander à l’école d’arrêter les SMS.',
    },
    device: {
      title: 'Sur ce téléphone',
      text: 'Pour fonctionner hors ligne, Nipo garde une copie de ce que vous consultez, sans les notes confidentielles. La déconnexion l’efface, sauf les appels et messages pas encore envoyés. Les rapports d’erreur ne contiennent ni nom ni numéro.',
    },
    deletion: {
      title: 'Supprimer vos données',
      text: 'Demandez-le dans les réglages ou au secrétariat. Votre accès prend fin aussitôt et l’école efface vos données sous 30 jours. Les dossiers des élèves restent jusqu’à ce que l’école les supprime.',
    },
  },
};

export const authErrors: typeof english.authErrors = {
  school_creation_disabled:
    'Demandez au responsable de ce serveur de vous autoriser à créer une école.',
  code_invalid: 'Ce code est incorrect, expiré ou déjà utilisé.',
  mail_unavailable: 'L’e-mail n’a pas pu être envoyé. Réessayez dans un instant.',
  sms_unavailable:
    'Aucun SMS ne peut partir pour le moment. Réessayez dans quelques minutes, ou utilisez un e-mail.',
  sms_not_configured: 'Ce serveur n’envoie pas de SMS. Utilisez une adresse e-mail.',
  phone_not_mobile: 'Saisissez un numéro de portable.',
  address_taken: 'Un autre compte utilise déjà cet e-mail ou ce numéro.',
  server_not_found:
    'Aucun serveur Nipo ne répond à cette adresse. Vérifiez-la, ainsi que votre réseau.',
  server_insecure: 'Cette adresse n’est pas sécurisée. Elle doit commencer par https.',
  app_outdated: 'L’application est trop ancienne pour le serveur de l’école. Mettez Nipo à jour.',
  server_outdated:
    'Le serveur de l’école est trop ancien pour l’application. Demandez à son responsable de le mettre à jour.',
  email_invalid: 'Saisissez l’adresse sans accents.',
  invite_invalid: 'Code invalide ou déjà utilisé',
  already_member: 'Vous avez déjà ce rôle dans cette école.',
  membership_revoked: 'Demandez à l’administration de l’école de rétablir votre accès.',
};
