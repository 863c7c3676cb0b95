/** The files of a school of 24 classes, 1,700 pupils, 45 teachers and 700 lessons. */

import { buildPupilIdentity } from './factories';

const CLASS_NAMES = ['6e', '5e', '4e', '3e'].flatMap((level) =>
  [...'ABCDEF'].map((letter) => `${level} ${letter}`),
);
const WEEKDAYS = ['Lundi', 'Mardi', 'Mercredi', 'Jeudi', 'Vendredi'];
const PERIODS = ['8h-9h', '9h-10h', '10h-11h', '11h-12h', '15h-16h', '16h-17h'].flatMap((hours) =>
  WEEKDAYS.map((weekday) => `${weekday};${hours}`),
);
const SUBJECTS = ['Mathématiques', 'Français', 'Anglais', 'Histoire', 'SVT', 'Physique', 'EPS'];
const LANGUAGES = ['Espagnol', 'Allemand'];
const LESSON_COUNT = 700;
const TEACHER_NAMES = Array.from({ length: 45 }, (_, index) => {
  const { first_name, last_name } = buildPupilIdentity(index);
  return `${first_name} ${last_name}`;
});

export const PUPIL_LINES = [
  'Matricule;Classe;Nom;Prénom;Sexe;Né(e) le;Téléphone du tuteur',
  ...Array.from({ length: 1700 }, (_, index) => {
    const className = CLASS_NAMES[index % CLASS_NAMES.length];
    const { last_name, first_name, gender } = buildPupilIdentity(
      Math.floor(index / CLASS_NAMES.length),
    );
    return [
      `27-${index}`,
      className,
      last_name,
      first_name,
      gender,
      '21/11/2013',
      771_000_000 + index,
    ].join(';');
  }),
];

export const STAFF_LINES = [
  'Nom;Téléphone',
  ...TEACHER_NAMES.map((name, index) => `${name};${781_000_000 + index}`),
];

/** In each period, one class is split into language groups. */
function listPeriodLines(period: string, periodIndex: number) {
  const lessons = CLASS_NAMES.flatMap((className, classIndex) =>
    classIndex === periodIndex
      ? LANGUAGES.map((language) => `${className};${language};${language}`)
      : [`${className};;${SUBJECTS[(classIndex + periodIndex) % SUBJECTS.length]}`],
  );
  return lessons.map(
    (lesson, index) =>
      `${lesson};${period};${TEACHER_NAMES[(index + periodIndex) % TEACHER_NAMES.length]}`,
  );
}

export const TIMETABLE_LINES = [
  'Classe;Groupe;Matière;Jour;Horaire;Professeur',
  ...PERIODS.flatMap(listPeriodLines).slice(0, LESSON_COUNT),
];
