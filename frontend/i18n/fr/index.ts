import { auth, authErrors } from './accounts/auth';
import { settings, settingsErrors } from './accounts/settings';
import { alerts, alertsErrors } from './alerts';
import { cases, casesErrors } from './cases';
import { common, commonErrors } from './common';
import { excuses, excusesErrors } from './excuses';
import { imports, importsErrors } from './imports';
import { members, membersErrors } from './members';
import { announcements, messages, messagesErrors } from './messages';
import { notifications } from './notifications';
import { pupils, pupilsErrors } from './pupils';
import { classes, classesErrors } from './pupils/classes';
import { supervisors } from './pupils/supervisors';
import { analysis } from './reports/analysis';
import { dashboard } from './reports/dashboard';
import { history } from './reports/history';
import { parents } from './reports/parents';
import { printing, printingErrors } from './reports/printing';
import { rolls, rollsErrors } from './rolls';
import { approvals, approvalsErrors } from './rolls/approvals';
import { daySheet } from './rolls/daySheet';
import { sync } from './rolls/sync';
import { calendar, calendarErrors } from './schools/calendar';
import { timetable, timetableErrors } from './timetable';
import { groups, groupsErrors } from './timetable/groups';
import { registers, registersErrors } from './timetable/registers';

export const french = {
  alerts,
  analysis,
  announcements,
  approvals,
  auth,
  calendar,
  cases,
  classes,
  common,
  dashboard,
  daySheet,
  excuses,
  groups,
  history,
  imports,
  members,
  messages,
  notifications,
  parents,
  printing,
  pupils,
  registers,
  rolls,
  settings,
  supervisors,
  sync,
  timetable,
  errors: {
    ...alertsErrors,
    ...approvalsErrors,
    ...authErrors,
    ...calendarErrors,
    ...casesErrors,
    ...classesErrors,
    ...commonErrors,
    ...excusesErrors,
    ...groupsErrors,
    ...importsErrors,
    ...membersErrors,
    ...messagesErrors,
    ...printingErrors,
    ...pupilsErrors,
    ...registersErrors,
    ...rollsErrors,
    ...settingsErrors,
    ...timetableErrors,
  },
};
