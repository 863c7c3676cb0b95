import type * as english from '../en/cases';

export const cases: typeof english.cases = {
  list: {
    title: 'À suivre en priorité',
    ownTitle: 'Vos suivis',
    seeAll: 'Tout voir ({{total, number}})',
    openCount_one: '{{count, number}} dossier ouvert',
    openCount_other: '{{count, number}} dossiers ouverts',
    dueCount: '{{total, number}} à traiter',
    groups: { cases: 'Dossiers', watch: 'À surveiller', away: 'Hors école' },
    filters: { mine: 'Les miens', due: 'À traiter', none: 'Sans suivi' },
    empty: {
      cases: {
        title: 'Aucun dossier ouvert',
        message:
          'Un dossier s’ouvre quand un élève manque 5 des 10 derniers jours, ou quand un enseignant signale une inquiétude.',
      },
      watch: {
        title: 'Personne à surveiller',
        message:
          'Un élève apparaît ici après 3 jours d’absence d’affilée, ou sous {{rate}} de présence sur {{window}}.',
      },
      away: {
        title: 'Aucun élève hors école',
        message: 'Les élèves en congé ou ayant abandonné restent ici jusqu’à leur retour.',
      },
    },
    noOwnCases: 'Aucun dossier ne vous est confié.',
  },
  reasons: {
    notSeenSince: { F: 'Pas revue depuis le {{date}}', M: 'Pas revu depuis le {{date}}' },
    consecutive_absence: { F: 'Absente {{days}} d’affilée', M: 'Absent {{days}} d’affilée' },
    missed_days_one: '{{total}} jour manqué sur les 10 derniers',
    missed_days_other: '{{total}} jours manqués sur les 10 derniers',
    partial_days_one: '{{total}} journée incomplète sur les 10 dernières',
    partial_days_other: '{{total}} journées incomplètes sur les 10 dernières',
    excused_days_one: '{{total}} jour justifié',
    excused_days_other: '{{total}} jours justifiés',
    low_window_rate: '{{rate}} de présence sur {{window}}',
    rate_drop: 'Baisse de {{points}} points ce trimestre',
    over_age: '{{yearCount}} ans de plus que ses camarades',
  },
  triggers: {
    absence: 'Avait manqué 5 jours sur 10',
    concern: 'Inquiétude signalée par un enseignant',
    manual: 'Ouvert par l’établissement',
    leave: 'Ouvert pour un congé',
  },
  outcomes: {
    returned: 'De retour en classe',
    corrected: 'Absences corrigées ou justifiées',
    dropout: 'Abandon',
    transfer: 'Changement d’établissement',
    graduation: 'Fin d’études',
    other: 'Autre',
  },
  strip:
    'Jours relevés : {{total}}. Manqués : {{missed}}. Incomplets : {{partial}}. Justifiés : {{excused}}.',
  status: {
    noFollowUp: 'Pas encore de suivi',
    lastFollowUp: 'Dernier suivi le {{date}}',
    you: 'Vous',
  },
  nextStep: {
    title: 'Prochain suivi',
    none: 'Aucun suivi prévu',
    action: 'Démarche prévue',
    planned: '{{action}} le {{date}}',
    dueToday: '{{action}} aujourd’hui',
    overdue: '{{action}} à faire depuis le {{date}}',
    plan: 'Prévoir',
    date: 'Date',
    saved: 'Prochain suivi enregistré',
  },
  assignee: {
    title: 'Responsable du suivi',
    nobody: 'Personne',
    assign: 'Confier',
    change: 'Modifier',
    saved: 'Dossier mis à jour',
  },
  note: {
    confidential: 'Confidentiel',
    readers: {
      confidential: 'Seuls vous et l’administration pouvez la lire.',
      shared: 'L’administration et les responsables de la classe peuvent la lire.',
    },
    alwaysConfidential: 'Avec cette cause, seuls vous et l’administration pouvez lire la note.',
    delete: 'Supprimer la note',
    deleteTitle: 'Supprimer cette note ?',
    deleteMessage: 'La note et le suivi qu’elle prévoit seront effacés pour tout le monde.',
    deleted: 'Note supprimée',
  },
  timeline: {
    title: 'Suivi',
    description: 'Dossier, notes et messages',
    offline:
      'Ce téléphone ne garde pas les notes confidentielles. Il faut le réseau pour les lire.',
    openedOn: 'Dossier ouvert le {{date}}',
    closedOn: 'Dossier clos le {{date}}',
    empty:
      'Rien n’est encore noté. Ajoutez une note après un appel à la famille, un entretien ou une visite.',
    caseOpened: 'Dossier ouvert',
    caseClosed: 'Dossier clos',
    concern: 'Inquiétude signalée',
    stepPlanned: 'Suivi prévu',
    reminder: 'Rappel automatique',
    alertMessage: 'Alerte automatique',
  },
  progress: {
    returned: 'De retour à l’école',
    returning: 'De retour',
    absent: 'Absence en cours',
    recent: 'Derniers jours',
    leave: 'En congé',
    withdrawn: 'A quitté l’école',
    run_one: '{{count, number}} jour',
    run_other: '{{count, number}} jours d’affilée',
    noRolls: 'Aucun appel n’a encore été fait pour cet élève.',
    before: {
      call: 'Avant l’appel à la famille',
      meeting: 'Avant l’entretien',
      home_visit: 'Avant la visite',
      referral: 'Avant le signalement',
    },
    since: 'Depuis',
  },
  open: { action: 'Ouvrir un dossier', reopen: 'Rouvrir le dossier' },
  close: {
    action: 'Clore le dossier',
    outcome: 'Issue du suivi',
    hint: 'Les notes sont conservées et le suivi prévu est annulé.',
    staysWithdrawn:
      'Clore le dossier ne remet pas l’élève sur les listes d’appel. Un administrateur fait les deux en enregistrant son retour.',
    staysEnrolled:
      'Clore le dossier ne retire pas l’élève des listes d’appel. Un administrateur fait les deux en enregistrant son départ.',
  },
  concern: {
    title: 'Signaler une inquiétude',
    description: 'Si vous craignez que cet élève quitte l’école',
    text: 'Qu’avez-vous remarqué ?',
    submit: 'Signaler',
    done: 'Inquiétude signalée. L’établissement va y donner suite.',
  },
  leave: {
    title: 'Enregistrer un congé',
    description: 'Absence temporaire : maladie, grossesse ou frais de scolarité',
    startDate: 'Premier jour d’absence',
    hint: 'L’élève ne figure plus à l’appel et sa famille ne reçoit aucun message d’absence.',
    returnDate: 'Retour prévu',
    returnHint: 'Le dossier reste ouvert et sera à traiter une semaine avant cette date.',
    change: 'Modifier la date de retour',
    recordReturn: 'Enregistrer le retour',
    done: 'Congé enregistré',
    until: 'En congé jusqu’au {{date}}',
  },
  callList: {
    title: 'Familles à appeler',
    pupil: 'Élève',
    reason: 'Motif',
    phone: 'Famille',
    result: 'Résultat de l’appel',
    note: 'Cette page contient des données personnelles. Gardez-la dans l’établissement et détruisez-la après usage.',
  },
};

export const casesErrors: typeof english.casesErrors = {
  assignee_invalid: 'Choisissez un membre de l’administration ou un responsable de cette classe.',
  case_already_closed: 'Ce dossier a déjà été clos, avec une autre issue.',
  case_already_open: 'Cet élève a déjà un dossier ouvert.',
  return_date_invalid: 'Choisissez une date après le premier jour d’absence.',
};
