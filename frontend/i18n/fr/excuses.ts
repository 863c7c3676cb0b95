import type * as english from '../en/excuses';

export const excuses: typeof english.excuses = {
  form: {
    admin: {
      open: 'Justifier',
      title: 'Justifier une absence',
      noteLabel: 'Motif',
      submit: 'Justifier l’absence',
    },
    parent: {
      open: 'Écrire un mot',
      title: 'Justifier une absence',
      noteLabel: 'Votre mot',
      submit: 'Envoyer à l’école',
    },
    readers: {
      office: 'Seule l’administration peut le lire.',
      supervisors: 'Seuls l’administration et les responsables de la classe peuvent le lire.',
    },
    unexplained: 'Absences à justifier',
    scopeLabel: 'Durée de l’absence',
    scope: { lesson: 'Cours', day: 'Journée', range: 'Période' },
    date: 'Date',
    startDate: 'Premier jour',
    endDate: 'Dernier jour',
    lesson: 'Cours',
    lessonRequired: 'Choisissez un cours.',
    noLessons: 'Il n’y a pas cours ce jour-là. Choisissez une autre date.',
    noteRequired: 'Choisissez un motif ou écrivez quelques mots.',
    parentNotice: 'L’absence sera justifiée quand l’école aura accepté votre mot.',
  },
  reasons: {
    illness: 'Maladie',
    appointment: 'Visite médicale',
    family: 'Événement familial',
    transport: 'Pas de transport',
    fees: 'Frais de scolarité',
    work: 'Travail ou tâches ménagères',
  },
  toast: {
    pending: 'Votre mot a été envoyé à l’école.',
    accepted: 'Absence justifiée',
    declined: 'Mot refusé',
    undone: 'Justification annulée',
  },
  state: { pending: 'En attente', accepted: 'Accepté', declined: 'Refusé', undone: 'Annulé' },
  parentStateHint: {
    pending: 'L’école n’a pas encore répondu.',
    accepted: 'L’absence est justifiée.',
    declined: 'L’administration peut vous en donner la raison.',
  },
  author: {
    self: 'Votre mot',
    parent: 'Mot du parent',
    admin: 'Saisi par l’administration',
    teacher: 'Saisi par le responsable de classe',
  },
  oneLesson: 'Un cours',
  accept: 'Accepter',
  longDates: '{{dates}} ({{dayCount}} jours)',
  acceptLongTitle: 'Justifier une si longue période ?',
  acceptLongMessage:
    'Ce mot couvre la période {{dates}}. Toutes les absences concernées seront justifiées.',
  acceptLong: 'Justifier toute la période',
  acceptAgain: 'Justifier finalement',
  decline: 'Refuser',
  undo: 'Annuler la justification',
  keep: 'La conserver',
  undoTitle: 'Annuler cette justification ?',
  undoMessage: 'Elle porte sur plusieurs jours ({{dates}}) et n’en couvrira plus aucun.',
  sectionTitle: 'Mots et justifications',
  reviewTitle: 'Mots d’excuse',
  reviewTabs: { pending: 'À traiter', decided: 'Traités' },
  empty: {
    pending: {
      title: 'Aucun mot à traiter',
      message: 'Les mots envoyés par les parents s’afficheront ici.',
    },
    decided: {
      title: 'Aucun mot traité',
      message: 'Les mots acceptés ou refusés et vos propres justifications s’afficheront ici.',
    },
    family: {
      title: 'Aucun mot pour l’instant',
      message: 'Les mots de la famille et vos justifications s’afficheront ici.',
    },
    notes: {
      title: 'Aucun mot envoyé',
      message: 'Écrivez un mot pour expliquer une absence passée ou à venir.',
    },
  },
};

export const excusesErrors: typeof english.excusesErrors = {
  excuse_already_decided: 'Un collègue vient de répondre autrement à ce mot. Rien n’a été modifié.',
  excuse_dates_reversed: 'Le dernier jour ne peut pas précéder le premier.',
  excuse_range_too_long: 'Une justification couvre {{max_day_count}} jours au maximum.',
  excuse_lesson_not_in_range: 'Ce cours n’a pas lieu à cette date.',
};
