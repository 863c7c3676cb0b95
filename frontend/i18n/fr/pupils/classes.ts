import type * as english from '../../en/pupils/classes';

export const classes: typeof english.classes = {
  title: 'Classe',
  classCount_one: '{{count, number}} classe',
  classCount_other: '{{count, number}} classes',
  atRiskCount: '{{count, number}} à risque',
  list: {
    add: 'Ajouter une classe',
    current: 'En cours',
    archived: 'Archivées',
    emptyTitle: 'Aucune classe pour l’instant',
    emptyMessage: 'Ajoutez une classe, puis ses élèves et son emploi du temps.',
    teacherEmptyMessage:
      'Vos classes s’afficheront ici dès que vous figurerez dans l’emploi du temps.',
  },
  form: {
    createTitle: 'Nouvelle classe',
    editTitle: 'Modifier la classe',
    name: 'Nom',
    namePlaceholder: '6e A',
    level: 'Niveau',
    levelPlaceholder: '6e',
    year: 'Année scolaire',
    saved: 'Classe {{name}} enregistrée',
  },
  detail: {
    pupils: 'Élèves',
    atRisk: 'À risque',
    timetable: 'Horaires',
    importPupils: 'Importer',
    addPupil: 'Ajouter un élève',
    archivedNotice: 'Cette classe est archivée. Son historique est conservé.',
    emptyTitle: 'Aucun élève dans cette classe',
    emptyMessage: 'Ajoutez-les un par un ou importez la liste de la classe depuis un tableur.',
    readOnlyEmptyMessage: 'Les élèves s’affichent ici tant qu’ils y sont inscrits.',
  },
  lessons: {
    subtitle: 'Choisissez le cours.',
    emptyTitle: 'Aucun cours pour l’instant',
    emptyMessage: 'Pour faire l’appel, il faut un cours dans l’emploi du temps de la classe.',
    noneOnDate: 'Cette classe n’avait pas cours le {{date}}.',
    formerTimetable: 'Ancien emploi du temps',
    pastRolls: 'Appels passés',
    openTimetable: 'Ouvrir l’emploi du temps',
  },
  actions: {
    absences: 'Absences',
    newYearDescription: 'Passages, redoublements et départs',
    archive: 'Archiver la classe',
    archiveTitle: 'Archiver la classe {{name}} ?',
    archiveMessage:
      'Ses cours seront définitivement retirés de l’emploi du temps. Ses élèves et son historique sont conservés.',
    archived: 'Classe {{name}} archivée',
    restore: 'Restaurer la classe',
    restored: 'Classe {{name}} restaurée. Son emploi du temps est à ressaisir.',
    delete: 'Supprimer la classe',
    deleteTitle: 'Supprimer la classe {{name}} ?',
    deleteMessage: 'La classe et son emploi du temps seront effacés définitivement.',
    deleted: 'Classe {{name}} supprimée',
  },
  newYear: {
    title: 'Nouvelle année',
    classOutcome: 'Ce que devient la classe',
    classOutcomes: { promotion: 'Passage', graduation: 'Fin d’études' },
    nextClass: 'Classe de l’année suivante',
    repeatClass: 'Classe des redoublants',
    createClass: 'Créer une classe…',
    pupilsTitle: 'Qui redouble ou s’en va ?',
    pupilsHint: 'Touchez un nom pour changer la décision.',
    outcomes: {
      promotion: 'Passage',
      repetition: 'Redoublement',
      dropout: 'Abandon',
      transfer: 'Transfert',
      graduation: 'Fin d’études',
      other: 'Autre départ',
    },
    counts: { promotion: 'Passages', repetition: 'Redoublants', withdrawal: 'Départs' },
    confirmTitle: 'Clore l’année en {{name}} ?',
    confirmMessage:
      'Dès aujourd’hui, ses élèves changent de classe ou partent selon vos choix. La classe est archivée avec son historique. Vous pourrez revenir en arrière jusqu’au premier appel dans leurs nouvelles classes.',
    midTermTitle: 'Le trimestre dure jusqu’au {{date}}.',
    midTermMessage: 'Clore l’année arrête dès aujourd’hui les cours et les appels de cette classe.',
    confirm: 'Clore l’année',
    done: 'Élèves répartis et classe {{name}} archivée',
    undo: {
      action: 'Annuler la nouvelle année',
      title: 'Rétablir la classe {{name}} ?',
      message:
        'Ses élèves y reviennent, y compris ceux déclarés partis, et son emploi du temps est rétabli.',
      confirm: 'Rétablir la classe',
      done: 'Classe {{name}} rétablie.',
      skippedPupils_one: '{{count}} élève a changé de situation depuis et n’y revient pas.',
      skippedPupils_other: '{{count}} élèves ont changé de situation depuis et n’y reviennent pas.',
      skippedSlots_one: '{{count}} cours en chevauche un autre et reste à ressaisir.',
      skippedSlots_other: '{{count}} cours en chevauchent d’autres et restent à ressaisir.',
    },
  },
};

export const classesErrors: typeof english.classesErrors = {
  class_archived: 'Cette classe est archivée. Restaurez-la ou choisissez-en une autre.',
  class_name_taken:
    'Une autre classe de la même année s’appelle déjà {{name}}. Choisissez un autre nom.',
  class_has_records: 'Des appels ont été faits dans cette classe. Archivez-la plutôt.',
  class_has_pupils:
    'Cette classe compte encore des élèves ou d’anciens élèves. Archivez-la plutôt.',
  class_not_promoted: 'La nouvelle année a déjà été annulée pour cette classe.',
  new_class_has_roll:
    'Un appel a été fait dans la nouvelle classe. Il n’est plus possible d’annuler.',
  class_pupils_changed: 'La liste de la classe a changé. Vérifiez-la, puis réessayez.',
};
