import type * as english from '../../en/rolls/sync';

export const sync: typeof english.sync = {
  title: 'Envoi des appels',
  neverSynced: 'Pas encore de mise à jour',
  syncNow: 'Envoyer maintenant',
  offline: 'Vous êtes hors ligne. Ces appels partiront au retour du réseau.',
  retrying: 'Le serveur est injoignable. Nipo réessaie automatiquement.',
  emptyTitle: 'Tout a été envoyé',
  emptyMessage: 'Les appels faits sans réseau attendent ici d’être transmis à l’école.',
  state: {
    draft: 'Non validé',
    queued: 'À envoyer',
    refused: 'Refusé',
    pending_approval: 'À approuver',
    approved: 'Approuvé',
    rejected: 'Rejeté',
    partly_saved: 'Incomplet',
  },
  chip: {
    queued_one: '{{count}} à envoyer',
    queued_other: '{{count}} à envoyer',
    refused_one: '{{count}} appel refusé',
    refused_other: '{{count}} appels refusés',
    pending_approval_one: '{{count}} à approuver',
    pending_approval_other: '{{count}} à approuver',
    approved_one: '{{count}} approuvé',
    approved_other: '{{count}} approuvés',
    rejected_one: '{{count}} appel rejeté',
    rejected_other: '{{count}} appels rejetés',
    partly_saved_one: '{{count}} incomplet',
    partly_saved_other: '{{count}} incomplets',
  },
  toast: {
    refused: 'L’appel en {{className}} a été refusé. Il reste sur ce téléphone.',
    pending_approval: 'L’appel en {{className}} attend l’accord de l’administration.',
    approved: 'L’appel en {{className}} a été approuvé.',
    rejected: 'L’appel en {{className}} a été rejeté.',
    partly_saved: 'L’appel en {{className}} est enregistré sans les élèves partis.',
  },
  explanation: {
    draft: 'Votre saisie est conservée. Ouvrez l’appel pour le valider.',
    queued: 'Conservé ici jusqu’à son envoi.',
    late: 'Il est arrivé plus de 7 jours après le cours. L’administration décidera.',
    conflict: 'Quelqu’un a modifié cet appel avant vous. L’administration décidera.',
    approved: 'L’administration l’a approuvé. Il est pris en compte.',
    rejected: 'Votre saisie n’a pas été retenue. Renseignez-vous auprès de l’administration.',
    aheadOfServer:
      'Le serveur n’est pas encore à cette date. Nipo réessaie. Vérifiez la date de votre téléphone.',
    unknown_revision:
      'Le serveur n’a plus la version que vous avez corrigée. L’administration décidera.',
    reassigned: 'Ce cours a été confié à un autre enseignant. L’administration décidera.',
    unscheduled: 'L’emploi du temps a changé avant ce jour-là. L’administration décidera.',
    reassignedDraft:
      'Ce cours a été confié à un autre enseignant. Validez votre saisie, et l’administration décidera.',
    skipped_one:
      '{{count}} élève ne faisait pas partie de la classe ce jour-là et n’a pas été compté.',
    skipped_other:
      '{{count}} élèves ne faisaient pas partie de la classe ce jour-là et n’ont pas été comptés.',
  },
  unsentTitle_one: 'Un appel n’a pas été envoyé.',
  unsentTitle_other: '{{count}} appels n’ont pas été envoyés.',
  unsentMessage:
    'Votre accès a pris fin avant l’envoi. Prévenez l’école : {{lessons}}. Votre saisie reste sur ce téléphone et pourra être envoyée si votre accès est rétabli.',
  openRoll: 'Ouvrir l’appel',
  otherMembership: 'Pour l’ouvrir, changez d’école ou de rôle dans les Réglages.',
  resend: 'Renvoyer',
  copyToLesson: 'Copier vers le cours de {{time}}',
  dismiss: 'Masquer',
  dismissAll: 'Masquer les appels traités',
  deleteTitle: 'Supprimer cette saisie ?',
  deleteMessage: 'Elle n’existe que sur ce téléphone et l’école ne la recevra jamais.',
};
