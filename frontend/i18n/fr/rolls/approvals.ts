import type * as english from '../../en/rolls/approvals';

export const approvals: typeof english.approvals = {
  missing: {
    title: 'Appels manquants',
    view: { day: 'Par jour', teacher: 'Par enseignant', notHeld: 'Non assurés' },
    period: { today: 'Ce jour', week: 'Semaine', term: 'Trimestre' },
    clearTeacher: 'Voir tous les enseignants, pas seulement {{name}}',
    addClosure: 'École fermée ?',
    count_one: '{{count, number}} appel',
    count_other: '{{count, number}} appels',
    emptyTitle: 'Aucun appel manquant',
    emptyMessage: 'Un cours apparaît ici lorsqu’il se termine sans appel.',
  },
  title: 'Appels à approuver',
  emptyTitle: 'Rien à approuver',
  emptyMessage:
    'Un appel attend ici s’il arrive avec plus de 7 jours de retard, ou si quelqu’un d’autre l’a modifié.',
  reason: {
    late: 'Il est arrivé plus de 7 jours après le cours.',
    conflict: 'Quelqu’un d’autre a modifié cet appel entre-temps.',
    unknown_revision: 'Il corrige une version que le serveur n’a plus.',
    reassigned: 'Le cours a été confié depuis à un autre enseignant.',
    unscheduled: 'Il a été fait hors ligne, d’après un emploi du temps qui avait déjà changé.',
  },
  sentBy: 'De {{name}} · {{time}}',
  proposedChanges: 'Si vous approuvez',
  noProposedChanges: 'Aucune absence ni aucun retard n’est ajouté ou retiré.',
  statusChange: '{{name}} : {{previousStatus}}, remplacé par {{status}}',
  approve: 'Approuver',
  reject: 'Rejeter',
  approveAll: 'Tout approuver ({{rollCount}})',
  approveAllTitle: 'Approuver ces {{rollCount}} appels ?',
  approveAllMessage: 'Ils compteront dans les taux et les alertes, dans leur ordre d’arrivée.',
  rejectTitle: 'Rejeter cet appel ?',
  rejectMessage: 'Il ne sera pas compté, et l’enseignant verra qu’il a été rejeté.',
  applied_one: 'Appel approuvé',
  applied_other: '{{count, number}} appels approuvés',
  rejected_one: 'Appel rejeté',
  rejected_other: '{{count, number}} appels rejetés',
  alreadyDecided_one: 'Un appel est resté inchangé : il était déjà traité ou remplacé.',
  alreadyDecided_other:
    '{{count, number}} appels sont restés inchangés : ils étaient déjà traités ou remplacés.',
  history: {
    title: 'Historique de l’appel',
    emptyTitle: 'Pas encore d’appel',
    emptyMessage: 'Une fois l’appel fait, chaque modification apparaîtra ici.',
    event: {
      taken: 'Appel fait',
      corrected: 'Appel corrigé',
      unchanged: 'Renvoyé sans modification',
      pending: 'En attente d’approbation',
      rejected: 'Rejeté, non compté',
      superseded: 'Remplacé par un envoi plus récent',
      record_deletion: 'Retrait de l’appel',
      roll_deletion: 'Appel supprimé',
    },
    approvedBy: 'Approuvé par {{name}} · {{time}}',
    rejectedBy: 'Rejeté par {{name}} · {{time}}',
  },
};

export const approvalsErrors: typeof english.approvalsErrors = {
  submission_already_decided: 'Cet appel a déjà été approuvé ou rejeté.',
};
