import type * as english from '../../en/timetable/registerWording';

function buildNamespace(one: string, other: string): english.Replacements {
  return {
    alerts: {
      inbox: {
        empty: {
          unresolved: {
            message: 'Une alerte s’ouvre ici dès qu’un élève est trop souvent absent.',
          },
        },
      },
    },
    analysis: {
      outcomes: { chronicallyAbsentHint: 'Au moins 10 % d’absences' },
      absences: {
        missedCount_one: '{{count, number}} absence',
        missedCount_other: '{{count, number}} absences',
      },
    },
    approvals: {
      missing: { emptyMessage: 'Un appel apparaît ici lorsqu’il n’a pas été fait à temps.' },
      reason: { late: 'Il est arrivé plus de 7 jours après sa date.' },
    },
    classes: {
      lessons: {
        subtitle: 'Choisissez l’appel.',
        noneOnDate: 'Cette classe n’avait pas d’appel le {{date}}.',
      },
    },
    dashboard: {
      noLessons: 'Pas de classe',
      absences: {
        missedLessons_one: '{{count, number}} appel manqué sur {{total, number}}',
        missedLessons_other: '{{count, number}} appels manqués sur {{total, number}}',
      },
    },
    errors: {
      excuse_lesson_not_in_range: 'Cet appel n’a pas lieu à cette date.',
      lesson_not_held:
        'Cet appel est noté « Pas de classe ». S’il y a eu classe, ouvrez-le pour le rétablir.',
      roll_slot_inactive: 'Cet appel n’était pas prévu à cette date.',
      roll_too_old: 'Cet appel date de plus de 7 jours. Adressez-vous à l’administration.',
      roll_weekday_mismatch: 'Cet appel n’a pas lieu ce jour de la semaine.',
    },
    excuses: {
      form: {
        scope: { lesson: 'Un appel' },
        lesson: 'Appel',
        lessonRequired: 'Choisissez un appel.',
        noLessons: 'Il n’y a pas classe ce jour-là. Choisissez une autre date.',
      },
      oneLesson: 'Un appel',
    },
    history: {
      noMissedLessons: 'Aucune absence.',
      missedLessons_one: `{{count, number}} ${one} sur {{total}}.`,
      missedLessons_other: `{{count, number}} ${other} sur {{total}}.`,
      noAbsencesMessage: 'Les absences et les retards s’afficheront ici.',
      allDay: 'Toute la journée',
      allRecordedLessons_one: '{{count}} absence',
      allRecordedLessons_other: '{{count}} absences',
      partOfDay_one: 'Une partie de la journée',
      partOfDay_other: 'Une partie de la journée',
      lateLessons_one: 'En retard',
      lateLessons_other: '{{count}} retards',
    },
    notifications: {
      explanation: {
        parent:
          'Recevez une notification quand l’école écrit ou si votre enfant manque plusieurs jours.',
      },
    },
    parents: {
      week: {
        missed_one: `{{count}} ${one} cette semaine`,
        missed_other: `{{count}} ${other} cette semaine`,
      },
      alerts: {
        lowRate: 'À cette date, {{name}} avait {{rate}} de présence sur le trimestre.',
        currentRate: '{{name}} a {{rate}} de présence ce trimestre.',
        noCurrentRate: '{{name}} a souvent manqué l’école au trimestre précédent.',
        excused_one: '{{count}} absence a été justifiée en {{window}}.',
        excused_other: '{{count}} absences ont été justifiées en {{window}}.',
        empty: {
          unresolved: {
            message: 'L’école vous préviendra ici si votre enfant manque plusieurs jours.',
          },
        },
      },
    },
    printing: {
      csv: { record: { hint: 'Une ligne par élève et par appel : fichier volumineux' } },
      registers: {
        totalsNote:
          'Case vide : pas d’appel pour cet élève. Les totaux comptent des appels, absences justifiées comprises.',
      },
    },
    pupils: {
      search: {
        descriptions: {
          chronically_absent: 'Élèves qui ont au moins 10 % d’absences ce trimestre.',
        },
      },
    },
    rolls: {
      sameAbsences: 'Mêmes absents qu’au dernier appel ({{pupilCount}})',
      lessonDate: 'Date de l’appel',
      teacherDateLimit:
        'Vous pouvez faire un appel jusqu’à 7 jours après. Au-delà, adressez-vous à l’administration.',
      otherTeacher: 'Cet appel revient à un collègue ou à l’administration.',
      tooOld: 'Cet appel date de plus de 7 jours. Demandez à l’administration de le faire.',
      laterEnrollments: 'Inscrits après ce jour',
      pendingMessage:
        'Cet appel a été envoyé. Il comptera dès que l’administration l’aura approuvé.',
      notHeld: {
        title: 'Pas de classe',
        question: 'Pourquoi n’y a-t-il pas eu classe ?',
        saved: 'Noté « Pas de classe »',
        undo: 'Il y a eu classe',
        emptyTitle: 'Rien n’est noté « Pas de classe »',
        emptyMessage:
          'Pour le signaler, ouvrez l’appel et choisissez « Pas de classe » dans le menu.',
      },
      home: {
        todaysLessons: 'Appels du jour',
        noLessonsToday: 'Pas d’appel pour vous aujourd’hui',
        noLessonsOnDate: 'Pas d’appel ce jour-là',
      },
    },
    supervisors: { home: { noLessons: 'Pas d’appel' } },
    sync: {
      explanation: {
        late: 'Il est arrivé plus de 7 jours après sa date. L’administration décidera.',
      },
    },
  };
}

export const registerNamespaces: typeof english.registerNamespaces = {
  daily: buildNamespace('jour manqué', 'jours manqués'),
  twice_daily: buildNamespace('demi-journée manquée', 'demi-journées manquées'),
  mixed: buildNamespace('appel manqué', 'appels manqués'),
};
