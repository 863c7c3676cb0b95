/** Namespaces that replace the texts about lessons in a school that marks registers. */

import type { english } from '..';

type DeepPartial<Node> = { [Key in keyof Node]?: DeepPartial<Node[Key]> };
export type Replacements = DeepPartial<typeof english>;

/** one and other name a missed record of the current term. The other texts hold in any mode. */
function buildNamespace(one: string, other: string): Replacements {
  return {
    alerts: {
      inbox: {
        empty: {
          unresolved: { message: 'An alert opens here as soon as a pupil is absent too often.' },
        },
      },
    },
    analysis: {
      outcomes: { chronicallyAbsentHint: 'Absent 10% of the time or more' },
      absences: {
        missedCount_one: '{{count, number}} absence',
        missedCount_other: '{{count, number}} absences',
      },
    },
    approvals: {
      missing: { emptyMessage: 'A roll appears here when it has not been taken in time.' },
      reason: { late: 'It arrived more than 7 days after its date.' },
    },
    classes: {
      lessons: { subtitle: 'Choose the roll.', noneOnDate: 'This class had no roll on {{date}}.' },
    },
    dashboard: {
      noLessons: 'No school',
      absences: {
        missedLessons_one: '{{count, number}} of {{total, number}} rolls missed',
        missedLessons_other: '{{count, number}} of {{total, number}} rolls missed',
      },
    },
    errors: {
      excuse_lesson_not_in_range: 'This roll is not taken on that date.',
      lesson_not_held:
        'This roll is marked as “No class”. If there was class, open it to undo that.',
      roll_slot_inactive: 'This roll was not scheduled on that date.',
      roll_too_old: 'This roll is more than 7 days old. Ask an administrator.',
      roll_weekday_mismatch: 'This roll is not taken on that day of the week.',
    },
    excuses: {
      form: {
        scope: { lesson: 'One roll' },
        lesson: 'Roll',
        lessonRequired: 'Choose a roll.',
        noLessons: 'There is no school on this day. Choose another date.',
      },
      oneLesson: 'One roll',
    },
    history: {
      noMissedLessons: 'No absences.',
      missedLessons_one: `{{count, number}} ${one} out of {{total}}.`,
      missedLessons_other: `{{count, number}} ${other} out of {{total}}.`,
      noAbsencesMessage: 'Absences and late arrivals will be listed here.',
      allDay: 'All day',
      allRecordedLessons_one: '{{count}} absence',
      allRecordedLessons_other: '{{count}} absences',
      partOfDay_one: 'Part of the day',
      partOfDay_other: 'Part of the day',
      lateLessons_one: 'Late',
      lateLessons_other: 'Late {{count}} times',
    },
    notifications: {
      explanation: {
        parent: 'Get a notification when the school writes, or if your child misses several days.',
      },
    },
    parents: {
      week: {
        missed_one: `{{count}} ${one} this week`,
        missed_other: `{{count}} ${other} this week`,
      },
      alerts: {
        lowRate: 'By that date, {{name}}’s attendance for the term was {{rate}}.',
        currentRate: '{{name}}’s attendance this term is {{rate}}.',
        noCurrentRate: '{{name}} often missed school last term.',
        excused_one: '{{count}} absence was excused in {{window}}.',
        excused_other: '{{count}} absences were excused in {{window}}.',
        empty: {
          unresolved: {
            message: 'The school will tell you here if your child misses several days.',
          },
        },
      },
    },
    printing: {
      csv: { record: { hint: 'One row per pupil and roll: a large file' } },
      registers: {
        totalsNote:
          'Empty box: no roll for this pupil. Totals count rolls; absences include excused ones.',
      },
    },
    pupils: {
      search: {
        descriptions: {
          chronically_absent: 'Pupils who were absent 10% of the time or more this term.',
        },
      },
    },
    rolls: {
      sameAbsences: 'Same absences as the last roll ({{pupilCount}})',
      lessonDate: 'Roll date',
      teacherDateLimit:
        'You can take a roll up to 7 days later. For an older one, ask an administrator.',
      otherTeacher: 'This is a colleague’s roll. Only they or an administrator can take it.',
      tooOld: 'This roll is more than 7 days old. Ask an administrator to take it.',
      laterEnrollments: 'Joined after this day',
      pendingMessage: 'This roll was sent. It will count once an administrator approves it.',
      notHeld: {
        title: 'No class',
        question: 'Why was there no class?',
        saved: 'Marked as “No class”',
        undo: 'There was class',
        emptyTitle: 'Nothing is marked as “No class”',
        emptyMessage: 'To mark a roll, open it and choose “No class” in the menu.',
      },
      home: {
        todaysLessons: 'Today’s rolls',
        noLessonsToday: 'No roll for you today',
        noLessonsOnDate: 'No roll on this day',
      },
    },
    supervisors: { home: { noLessons: 'No roll' } },
    sync: {
      explanation: {
        late: 'It arrived more than 7 days after its date. An administrator will decide.',
      },
    },
  };
}

export const registerNamespaces = {
  daily: buildNamespace('day missed', 'days missed'),
  twice_daily: buildNamespace('half-day missed', 'half-days missed'),
  mixed: buildNamespace('roll missed', 'rolls missed'),
};
