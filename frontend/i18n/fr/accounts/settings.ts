import type * as english from '../../en/accounts/settings';

export const settings: typeof english.settings = {
  profileTitle: 'Votre profil',
  editProfile: 'Modifier votre profil',
  sections: { school: 'École', review: 'À traiter', preferences: 'Préférences', account: 'Compte' },
  links: {
    Members: { title: 'Membres', description: 'Personnel, parents, invitations' },
    Calendar: { title: 'Calendrier', description: 'Trimestres et vacances' },
    RollMode: { title: 'Mode d’appel', description: 'À chaque cours ou à la journée' },
    AlertThresholds: { title: 'Seuils d’alerte', description: 'Quand une alerte s’ouvre' },
    SchoolDetails: { title: 'Fiche de l’école', description: 'Nom, ville et langue' },
    RollApprovals: { title: 'Appels à approuver', description: 'Tardifs ou en conflit' },
    ExcuseReview: { title: 'Mots d’excuse', description: 'Envoyés par les parents' },
    DeletionRequests: { title: 'Données à supprimer', description: 'Sur demande, sous 30 jours' },
  },
  syncQueue: 'Envoi des appels',
  queuedRollCount_zero: 'Aucun envoi en attente',
  queuedRollCount_one: '{{count, number}} appel pas encore envoyé',
  queuedRollCount_other: '{{count, number}} appels pas encore envoyés',
  queuedMessageCount_one: '{{count, number}} message pas encore envoyé',
  queuedMessageCount_other: '{{count, number}} messages pas encore envoyés',
  language: 'Langue',
  messageLanguage: {
    en: 'SMS et notifications en anglais',
    fr: 'SMS et notifications en français',
  },
  theme: 'Apparence',
  themes: { system: 'Comme le téléphone', light: 'Claire', dark: 'Sombre' },
  switchMembership: 'Changer d’école ou de rôle',
  joinAnother: 'Ajouter une école',
  joinAnotherDescription: 'Ou un enfant, ou un autre rôle',
  version: 'Nipo {{version}}',
  school: {
    title: 'Fiche de l’école',
    name: 'Nom de l’école',
    country: 'Pays',
    emisCode: 'Code SIGE',
    emisCodeHint: 'Le numéro de l’école au ministère. Il figure sur le relevé mensuel.',
    city: 'Ville',
    phone: 'Téléphone de l’école',
    phoneHint: 'Les messages d’absence invitent les familles à appeler ce numéro.',
    timezone: 'Fuseau horaire',
    timezoneHint: 'Choisissez une ville à la même heure que l’école.',
    language: 'Langue des SMS',
    languageHint: 'Pour les parents qui n’utilisent pas l’application.',
    saved: 'Fiche de l’école enregistrée',
  },
  signOut: {
    label: 'Se déconnecter',
    title: 'Se déconnecter ?',
    message:
      'Pour vous reconnecter, il vous faudra du réseau et un code reçu par e-mail ou par SMS.',
    queuedMessage:
      'Ce qui n’est pas envoyé reste sur ce téléphone et ne partira qu’à votre prochaine connexion ici.',
  },
  deletion: {
    label: 'Supprimer mes données',
    effects: {
      access: {
        title: 'Votre accès prend fin aussitôt',
        description: 'Vous ne recevrez plus d’alertes. C’est définitif.',
      },
      erasure: {
        title: 'Effacement sous 30 jours',
        description:
          'Votre nom, votre numéro, vos liens avec des élèves, vos messages et vos mots d’excuse.',
      },
      records: {
        title: 'Dossiers d’élèves conservés',
        description: 'Ils appartiennent à l’école et ne porteront plus votre nom.',
      },
    },
    lastMembership:
      'Votre compte sera aussi supprimé dès qu’aucune école ne détiendra plus vos données.',
    otherMemberships:
      'Vos autres écoles et rôles sont conservés. Refaites la demande depuis chacun d’eux.',
    lastAdmin: 'Personne d’autre n’administre l’école.',
    successorRequest: 'Choisissez qui la gérera sur Nipo après vous.',
    noCandidate:
      'Invitez d’abord quelqu’un. Sinon, seule l’équipe qui héberge Nipo pourra désigner la relève.',
    successor: 'Qui vous succède',
    noSuccessor: 'Personne pour l’instant',
    noSuccessorDescription: 'L’équipe qui héberge Nipo devra désigner quelqu’un',
    queuedMessage: 'Connectez-vous d’abord au réseau : l’école ne pourra plus les recevoir.',
    confirmTitle: 'Supprimer vos données ?',
    confirmMessage: 'Votre accès à {{school}} prend fin maintenant. C’est définitif.',
    confirm: 'Supprimer mes données',
    sent: 'Demande envoyée. Vos données seront effacées sous 30 jours.',
  },
  accountDeletion: {
    label: 'Supprimer mon compte',
    title: 'Supprimer votre compte ?',
    message:
      'Si une école a encore vos données, elle a 30 jours pour les effacer, ainsi que votre compte. C’est définitif.',
    sent: 'La suppression de votre compte est en cours.',
  },
};

export const settingsErrors: typeof english.settingsErrors = {
  successor_invalid: 'Cette personne n’a plus accès. Choisissez quelqu’un d’autre.',
};
