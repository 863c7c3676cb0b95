import type * as english from '../en/dashboard';

export const dashboard: typeof english.dashboard = {
  welcome: 'Bienvenue, {{name}}',
  switchSchool: 'Changer d’école',
  attendanceToday: 'Présence du jour',
  attendanceOn: 'Présence du {{date}}',
  openClasses: 'Voir chaque classe',
  absentPupils_zero: 'Aucun absent',
  absentPupils_one: '{{count, number}} élève absent',
  absentPupils_other: '{{count, number}} élèves absents',
  noRollYet: 'Pas encore d’appel',
  noLessons: 'Pas de cours',
  noRollDue: 'Appels à jour',
  rollsTaken_one: '{{count, number}} appel sur {{expectedCount, number}}',
  rollsTaken_other: '{{count, number}} appels sur {{expectedCount, number}}',
  openMissingRolls: 'Voir les appels manquants',
  attendance: 'Présence',
  alertThreshold: 'Seuil d’alerte {{rate}}',
  openAlerts: 'Alertes en cours',
  pupilsAtRisk: 'Élèves à risque',
  genderGap: 'Écart filles-garçons',
  noClassesTitle: 'Aucune classe',
  noClassesMessage: 'Les chiffres s’afficheront dès que l’école aura des classes et des élèves.',
  decisions: {
    title: 'À traiter',
    rolls_one: '{{count, number}} appel à approuver',
    rolls_other: '{{count, number}} appels à approuver',
    excuses_one: '{{count, number}} mot d’excuse à examiner',
    excuses_other: '{{count, number}} mots d’excuse à examiner',
    deletions_one: '{{count, number}} demande de suppression',
    deletions_other: '{{count, number}} demandes de suppression',
  },
  setup: {
    title: 'Votre école est prête',
    message: 'Les présences et les alertes s’afficheront ici après le premier appel.',
    done: 'Fait',
    createSchool: 'Créer l’école',
    takeFirstRoll: 'Faire le premier appel',
    classes: {
      title: 'Ajouter une classe',
      hint: 'Son nom et son niveau',
      action: 'Créer la première classe',
    },
    pupils: {
      title: 'Ajouter les élèves',
      hint: 'Un par un, ou depuis un tableur',
      action: 'Ajouter des élèves',
    },
    teachers: {
      title: 'Inviter les enseignants',
      hint: 'Chacun rejoint l’école avec un code',
      action: 'Inviter un enseignant',
    },
    timetable: {
      title: 'Remplir l’emploi du temps',
      hint: 'Les enseignants y verront leurs cours',
      action: 'Ajouter le premier cours',
    },
  },
};

export const dashboardErrors: typeof english.dashboardErrors = {};
