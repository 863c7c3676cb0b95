import type * as english from '../en/notifications';

export const notifications: typeof english.notifications = {
  title: 'Notifications',
  channel: 'Alertes et messages',
  status: {
    enabled: 'Activées sur ce téléphone',
    disabled: 'Désactivées',
    disabledWithSms: 'Désactivées. Les alertes arrivent par SMS.',
    denied: 'Bloquées dans les réglages du téléphone',
  },
  optInTitle: 'Ne manquez rien',
  explanation: {
    staff:
      'Recevez une notification quand une famille écrit ou que les absences d’un élève déclenchent une alerte.',
    parent:
      'Recevez une notification quand l’école écrit ou si votre enfant manque plusieurs cours.',
    teacher: 'Recevez une notification quand une famille ou l’administration vous écrit.',
  },
  contentNotice: 'Elle indique l’école, un prénom, et les dates ou le message.',
  turnOn: 'Activer',
  turnOnLabel: 'Activer les notifications',
  turnedOn: 'Les notifications sont activées.',
  turnedOff: 'Les notifications sont désactivées.',
  deniedTitle: 'Notifications bloquées',
  deniedMessage:
    'Autorisez les notifications de Nipo dans les réglages du téléphone, puis revenez ici.',
  openSettings: 'Ouvrir les réglages',
  malformedLink: 'Ce lien est incomplet. Demandez qu’on vous le renvoie.',
};
