import type * as english from '../../en/pupils';

export const pupils: typeof english.pupils = {
  find: 'Chercher un élève',
  age: '{{age}} ans',
  newPupil: { F: 'Nouvelle', M: 'Nouveau' },
  leftOn: { F: 'Partie le {{date}}', M: 'Parti le {{date}}' },
  exitReasons: {
    dropout: 'Abandon',
    transfer: 'Transfert',
    leave: 'En congé',
    graduation: 'Fin d’études',
    other: 'Autre départ',
  },
  search: {
    title: 'Élèves',
    filters: {
      all: 'Tous les élèves',
      at_risk: 'À risque',
      chronically_absent: 'Souvent absents',
      dropouts: 'Abandons',
      withdrawn: 'Anciens élèves',
    },
    descriptions: {
      all: 'Élèves et anciens élèves de toutes les classes.',
      at_risk: 'Élèves qui ont une alerte en cours.',
      chronically_absent: 'Élèves qui ont manqué au moins 10 % des cours du trimestre.',
      dropouts: 'Élèves qui ont abandonné ce trimestre et ne sont pas revenus.',
      withdrawn: 'Élèves qui ont quitté l’école, quel qu’en soit le motif.',
    },
    emptyTitle: 'Aucun élève pour l’instant',
    emptyMessage: 'Les élèves s’affichent ici dès leur inscription dans une classe.',
  },
  form: {
    createTitle: 'Nouvel élève',
    editTitle: 'Modifier la fiche',
    firstName: 'Prénom',
    lastName: 'Nom',
    gender: 'Sexe',
    birthDate: 'Date de naissance',
    birthYear: 'Année de naissance',
    isBirthYearOnly: 'Seule l’année est connue',
    registrationNumber: 'Matricule',
    duplicate: {
      title: 'Élève déjà dans l’école ?',
      message: '{{name}}, de {{className}}, a le même nom et la même date de naissance.',
      confirm: 'Ajouter quand même',
    },
    parentPhone: 'Téléphone du parent',
    phoneHint:
      'Si ce numéro change, ses alertes SMS iront au nouveau. Les autres parents sont dans l’onglet Famille.',
    siblings: {
      changeTitle: 'Le modifier aussi pour la fratrie ?',
      removeTitle: 'Le retirer aussi pour la fratrie ?',
      message: 'Le {{phone}} est aussi le numéro du parent pour : {{names}}.',
      changeAll: 'Modifier pour tous',
      removeAll: 'Retirer pour tous',
      onlyPupil: 'Seulement pour {{name}}',
    },
    moveHint: 'L’élève rejoint cette classe dès aujourd’hui.',
    saveAndAddAnother: 'Enregistrer et saisir le suivant',
    saved: 'Fiche enregistrée : {{name}}',
  },
  actions: { open: 'Gérer la fiche de l’élève' },
  move: {
    title: 'Changer de classe',
    message:
      'Les appels passés restent en {{className}}. Le taux de présence et les alertes suivent l’élève.',
    newClass: 'Nouvelle classe',
    noOtherClass: 'L’école n’a pas d’autre classe. Ajoutez-en d’abord une dans Classes.',
    submit: 'Changer de classe',
    done: '{{name}} est maintenant en {{className}}',
  },
  conflictingRecords: {
    title: 'Retirer {{name}} de ces appels ?',
    message:
      '{{name}} figure dans ces appels en {{classNames}} sans faire partie de la classe. Ils comptent dans son taux et ses alertes.',
    rollCount_one: '{{count, number}} appel',
    rollCount_other: '{{count, number}} appels',
    absenceCount_one: '{{count, number}} abs.',
    absenceCount_other: '{{count, number}} abs.',
    delete: 'Retirer de ces appels',
    keep: 'Ne rien retirer',
  },
  enrollmentDate: {
    title: 'Corriger la date d’arrivée',
    label: 'Premier jour dans la classe',
    hint: 'L’élève figure dans les appels de la classe à partir de ce jour.',
    done: 'Date d’arrivée enregistrée',
  },
  withdrawal: {
    title: 'Déclarer un départ',
    description: 'Abandon, transfert ou fin d’études',
    reason: 'Motif',
    date: 'Date du départ',
    hint: 'Dès ce jour, l’élève ne figure plus dans les appels. Ses alertes sont clôturées et son historique est conservé.',
    submit: 'Enregistrer le départ',
    done: 'Départ enregistré : {{name}}',
  },
  reenrollment: {
    title: 'Réinscrire',
    date: 'Jour du retour',
    hint: 'Pour annuler un départ saisi par erreur, choisissez le {{date}}.',
  },
  deletion: {
    action: 'Supprimer la fiche',
    title: 'Supprimer cette fiche ?',
    message:
      'La fiche sera définitivement effacée avec ses présences, justifications et alertes. Les chiffres passés de la classe changeront.',
    withdrawalHint: 'Si l’élève a quitté l’école, déclarez son départ pour garder son historique.',
    withdrawInstead: 'Déclarer plutôt un départ',
    confirm: 'Supprimer définitivement',
    done: 'Fiche supprimée',
  },
};

export const pupilsErrors: typeof english.pupilsErrors = {
  registration_number_taken: '{{pupil_name}} a déjà ce matricule.',
  age_out_of_range: 'L’élève doit avoir entre 9 et 25 ans.',
  enrollment_date_in_future: 'Choisissez aujourd’hui ou une date passée.',
  enrollment_date_too_early:
    'Cette date précède la dernière arrivée ou le dernier départ de l’élève.',
  enrollment_date_after_withdrawal: 'À cette date, l’élève avait déjà quitté l’école.',
  pupil_withdrawn: 'L’élève a déjà quitté l’école.',
  pupil_deletion_pending: 'La suppression de l’élève est déjà en cours. Elle est définitive.',
  pupil_not_withdrawn: 'L’élève fait déjà partie d’une classe.',
};
