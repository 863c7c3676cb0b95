import type * as english from '../../en/pupils/supervisors';

export const supervisors: typeof english.supervisors = {
  title: 'Responsables de la classe',
  count_one: 'Responsable de la classe',
  count_other: 'Responsables de la classe',
  menuDescription: 'Professeur principal ou surveillant',
  explanation:
    'Un responsable peut faire tous les appels de la classe, justifier ses absences, appeler les familles et suivre les élèves.',
  add: 'Ajouter un responsable',
  remove: 'Retirer {{name}}',
  first: 'Reçoit les nouveaux dossiers',
  added: 'Responsable ajouté',
  removed: 'Responsable retiré',
  home: {
    title_one: 'La classe que vous suivez',
    title_other: 'Les classes que vous suivez',
    takenCount: 'Appels faits : {{takenCount}} sur {{lessonCount}}',
    noLessons: 'Pas de cours',
    missingCount_one: '{{count}} manquant',
    missingCount_other: '{{count}} manquants',
    notesToReview: 'Des parents attendent une réponse',
  },
  rolls: { subtitle: 'Appels', openClass: 'Ouvrir la classe' },
};
