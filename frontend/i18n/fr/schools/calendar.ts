import type * as english from '../../en/schools/calendar';

export const calendar: typeof english.calendar = {
  title: 'Calendrier scolaire',
  name: 'Nom',
  startDate: 'Premier jour',
  endDate: 'Dernier jour',
  current: 'En cours',
  weekOfTerm: 'Semaine {{weekNumber}} sur {{weekCount}}',
  showEarlier: 'Voir les dates passées ({{periodCount}})',
  nonePlanned: 'Rien n’est prévu.',
  deleteTitle: 'Supprimer « {{name}} » ?',
  closedToday: 'L’école est fermée aujourd’hui.',
  closedUntil: 'L’école est fermée jusqu’au {{date}} inclus.',
  betweenTerms: 'Aucun trimestre en cours. « {{name}} » commence le {{date}}.',
  termEndedTitle: 'Le trimestre est terminé',
  termEndedMessage:
    'Ajoutez le suivant pour continuer à suivre la présence et les appels manquants.',
  addNextTerm: 'Ajouter le trimestre suivant',
  closedClasses: 'Classes concernées',
  wholeSchool: 'Toute l’école',
  classCount_one: '{{count}} classe',
  classCount_other: '{{count}} classes',
  coveredRolls: {
    title_one: 'Supprimer l’appel fait à ces dates ?',
    title_other: 'Supprimer les {{count, number}} appels faits à ces dates ?',
    rollCount_one: '{{count, number}} appel',
    rollCount_other: '{{count, number}} appels',
    otherClasses_one: 'et {{count}} autre classe',
    otherClasses_other: 'et {{count}} autres classes',
    effect_one: 'Une absence ne compterait plus dans les taux ni dans les alertes.',
    effect_other:
      '{{count, number}} absences ne compteraient plus dans les taux ni dans les alertes.',
    keep: 'Conserver',
  },
  terms: {
    title: 'Trimestres',
    add: 'Ajouter un trimestre',
    empty: 'Aucun trimestre n’est prévu. Ajoutez le suivant.',
    newTitle: 'Nouveau trimestre',
    editTitle: 'Modifier le trimestre',
    namePlaceholder: 'Par exemple, 2e trimestre',
    explanation:
      'Le taux de présence de chaque élève est calculé à partir du premier jour du trimestre.',
    saved: 'Trimestre enregistré',
    delete: 'Supprimer ce trimestre',
    deleteMessage: 'Ses appels sont conservés, mais ne compteront plus dans aucun trimestre.',
    deleted: 'Trimestre supprimé',
  },
  closures: {
    title: 'Vacances et fermetures',
    add: 'Ajouter une fermeture',
    empty:
      'Ajoutez les vacances, les examens et les grèves pour qu’aucun appel ne soit compté manquant.',
    newTitle: 'Nouvelle fermeture',
    editTitle: 'Modifier la fermeture',
    namePlaceholder: 'Par exemple, vacances de Pâques',
    explanation:
      'Aucun appel n’est attendu ni possible ces jours-là. Si des appels sont déjà faits, Nipo propose de les supprimer.',
    saved: 'Fermeture enregistrée',
    delete: 'Supprimer cette fermeture',
    deleteMessage: 'Les appels seront de nouveau attendus ces jours-là.',
    deleted: 'Fermeture supprimée',
  },
};

export const calendarErrors: typeof english.calendarErrors = {
  period_dates_invalid: 'Le dernier jour ne peut pas précéder le premier.',
  term_overlap: 'Ces dates chevauchent « {{name}} ».',
  last_term: 'Il faut au moins un trimestre. Ajoutez-en d’abord un autre.',
};
