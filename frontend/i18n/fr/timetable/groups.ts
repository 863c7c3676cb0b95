import type * as english from '../../en/timetable/groups';

export const groups: typeof english.groups = {
  title: 'Groupes',
  menuDescription: 'Langues, options et demi-classes',
  emptyTitle: 'Aucun groupe',
  emptyMessage:
    'Un groupe est une partie de la classe qui a ses propres cours, de langue par exemple. Son appel ne liste que ses élèves.',
  add: 'Ajouter un groupe',
  addFirst: 'Pour une partie de la classe ?',
  newTitle: 'Nouveau groupe',
  editTitle: 'Modifier le groupe',
  name: 'Nom du groupe',
  namePlaceholder: 'Espagnol',
  named: 'Groupe : {{name}}',
  noPupils: 'Élèves encore à choisir',
  emptyHint: 'Si le groupe est vide, son enseignant choisit les élèves au premier appel.',
  editHint: 'Le changement s’applique dès aujourd’hui. Les appels déjà faits ne changent pas.',
  selectAll: 'Tout cocher',
  selectOthers: 'Cocher les autres',
  selectNone: 'Tout décocher',
  inOtherGroup: 'En {{name}} à la même heure',
  saved: 'Groupe enregistré',
  deletion: {
    label: 'Supprimer le groupe',
    title: 'Supprimer le groupe {{name}} ?',
    message: 'Ses élèves restent dans la classe et ses appels passés sont conservés.',
    done: 'Groupe supprimé',
  },
  field: 'Élèves',
  wholeClass: 'Toute la classe',
  combined: 'Cours commun avec une autre classe',
  combinedHint: 'L’enseignant a les deux en même temps',
  simultaneousLessons: 'Cours à cette heure',
  submitAndContinue: 'Valider, puis {{name}}',
  ungrouped: {
    title_one: '{{count, number}} élève sans groupe à cette heure :',
    title_other: '{{count, number}} élèves sans groupe à cette heure :',
    askOffice: '{{names}}. L’administration peut ajouter un élève à votre groupe.',
  },
  picker: {
    title: 'Qui est dans le groupe {{name}} ?',
    message:
      'Cochez tous ses élèves, même ceux qui sont absents aujourd’hui. Vous ne le ferez qu’une fois.',
    edit: 'Modifier les élèves du groupe',
  },
};

export const groupsErrors: typeof english.groupsErrors = {
  group_name_taken: 'Cette classe a déjà un groupe de ce nom.',
  group_has_slots: 'Ce groupe a encore des cours. Retirez-les d’abord de l’emploi du temps.',
  group_invalid: 'Ce groupe n’existe plus dans cette classe. Choisissez-en un autre.',
  group_overlap:
    '{{first_name}} {{last_name}} est dans le groupe {{group_name}}, qui a cours à la même heure.',
  pupil_not_in_class: '{{first_name}} {{last_name}} n’est plus dans cette classe.',
};
