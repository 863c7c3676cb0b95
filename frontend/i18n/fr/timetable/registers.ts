import type * as english from '../../en/timetable/registers';

export const registers: typeof english.registers = {
  title: 'Mode d’appel',
  mode: {
    lesson: {
      title: 'À chaque cours',
      description: 'Par l’enseignant. Il faut un emploi du temps.',
    },
    daily: { title: 'Une fois par jour', description: 'Par le responsable de la classe' },
    twice_daily: { title: 'Matin et après-midi', description: 'Par le responsable de la classe' },
  },
  kind: { daily: 'Appel du jour', morning: 'Appel du matin', afternoon: 'Appel de l’après-midi' },
  shortKind: { morning: 'mat.', afternoon: 'a.-m.' },
  weekOf: 'Semaine du',
  startDate: 'À partir du',
  startDateHint:
    'Par défaut aujourd’hui, ou demain si les appels du jour ont commencé. Les appels passés ne changent pas.',
  explanation:
    'Un appel est noté manquant une heure après son horaire. Les alertes comptent des journées et l’emploi du temps est facultatif.',
  saved: 'Mode d’appel enregistré',
  savedFrom: 'Enregistré. Ce mode s’applique à partir du {{date}}.',
  absentYesterday_one: '{{count}} absent hier',
  absentYesterday_other: '{{count}} absents hier',
  noSupervisor: 'Sans responsable',
  supervisors: {
    title: 'Responsables de classe',
    hint: 'Qui fait chaque appel',
    explanation:
      'Un responsable trouve l’appel de sa classe sur son accueil. À défaut, l’appel revient à l’administration.',
  },
};

export const registersErrors: typeof english.registersErrors = {
  roll_mode_mismatch:
    'À cette date, l’appel est fait par le responsable de la classe, et non à chaque cours.',
  roll_mode_date_has_rolls: 'Choisissez une date postérieure au dernier appel de l’école.',
  register_times_invalid:
    'L’appel de l’après-midi doit suivre celui du matin, et chacun doit commencer avant 23 h.',
};
