import type * as english from '../../en/reports/parents';

export const parents: typeof english.parents = {
  greeting: 'Bonjour,',
  noChildrenTitle: 'Aucun enfant rattaché',
  noChildrenMessage:
    'Demandez à l’administration ({{school}}) de rattacher votre enfant à votre compte.',
  week: {
    withdrawn: 'A quitté l’école',
    noRolls: 'Pas encore d’appel cette semaine',
    noAbsences: 'Aucune absence cette semaine',
    missed_one: '{{count}} cours manqué cette semaine',
    missed_other: '{{count}} cours manqués cette semaine',
  },
  absentSince: { F: 'Absente depuis le {{date}}', M: 'Absent depuis le {{date}}' },
  missedDays: '{{dayCount}} jours manqués.',
  callSchool: 'Appeler l’école',
  write: 'Écrire',
  explain: 'Justifier',
  schoolWantsToTalk: 'L’école souhaite vous parler.',
  declinedNote: 'Votre mot ({{dates}}) a été refusé.',
  pendingNotes_one: 'Votre mot attend une réponse.',
  pendingNotes_other: 'Vos {{count}} mots attendent une réponse.',
  alerts: {
    tabs: { unresolved: 'En cours', resolved: 'Passées' },
    absences: {
      lesson_one: '{{name}} a manqué {{count}} cours sans justification en {{dayCount}} jours.',
      lesson_other: '{{name}} a manqué {{count}} cours sans justification en {{dayCount}} jours.',
      day_one: '{{name}} a manqué {{count}} journée sans justification en {{dayCount}} jours.',
      day_other: '{{name}} a manqué {{count}} journées sans justification en {{dayCount}} jours.',
    },
    lowRate: 'À cette date, {{name}} avait suivi {{rate}} des cours du trimestre.',
    currentRate: '{{name}} a suivi {{rate}} des cours de ce trimestre.',
    noCurrentRate: '{{name}} a manqué beaucoup de cours au trimestre précédent.',
    noAbsence: '{{name}} n’a eu aucune absence non justifiée en {{window}}.',
    excused_one: '{{count}} absence a été justifiée en {{window}}.',
    excused_other: '{{count}} absences ont été justifiées en {{window}}.',
    support:
      'Si votre enfant a du mal à venir en classe, parlez-en à l’école. Elle est là pour vous aider.',
    resolution: {
      manual: 'Clôturée par l’école',
      corrected: 'Absences justifiées ou corrigées',
      recovered: 'De retour en classe',
      withdrawn: 'Clôturée après un congé ou un départ',
    },
    seeAbsences: 'Voir ses absences',
    empty: {
      unresolved: {
        title: 'Aucune alerte',
        message: 'L’école vous préviendra ici si votre enfant manque plusieurs cours.',
      },
      resolved: { title: 'Aucune alerte passée', message: 'Les alertes clôturées resteront ici.' },
    },
  },
};
