import type * as english from '../../en/rolls/daySheet';

export const daySheet: typeof english.daySheet = {
  title: 'Toute la journée',
  open: 'Saisir toute la journée',
  hint: 'Touchez un élève absent à tous les appels choisis, ou la flèche pour n’en noter que certains.',
  noSelection: 'Choisissez les appels à saisir.',
  omitted_one:
    '{{count}} appel est écarté : non assuré, en attente d’approbation ou encore sans élèves.',
  omitted_other:
    '{{count}} appels sont écartés : non assurés, en attente d’approbation ou encore sans élèves.',
  partOfDay: '{{absentCount}} sur {{lessonCount}}',
  showLessons: 'Afficher chaque appel de {{name}}',
  hideLessons: 'Masquer les appels de {{name}}',
  submit_one: 'Valider {{count}} appel',
  submit_other: 'Valider {{count}} appels',
  submitted_one: 'Appel validé',
  submitted_other: '{{count}} appels validés',
  submittedOffline_one: 'Appel enregistré. Il partira au retour du réseau.',
  submittedOffline_other: '{{count}} appels enregistrés. Ils partiront au retour du réseau.',
};
