import { alerts, alertsErrors } from './alerts';
import { analysis, analysisErrors } from './analysis';
import { approvals, approvalsErrors } from './approvals';
import { auth, authErrors } from './auth';
import { calendar, calendarErrors } from './calendar';
import { classes, classesErrors } from './classes';
import { common, commonErrors } from './common';
import { dashboard, dashboardErrors } from './dashboard';
import { excuses, excusesErrors } from './excuses';
import { history, historyErrors } from './history';
import { imports, importsErrors } from './imports';
import { members, membersErrors } from './members';
import { notifications, notificationsErrors } from './notifications';
import { parents, parentsErrors } from './parents';
import { printing, printingErrors } from './printing';
import { pupils, pupilsErrors } from './pupils';
import { rolls, rollsErrors } from './rolls';
import { settings, settingsErrors } from './settings';
import { sync, syncErrors } from './sync';
import { timetable, timetableErrors } from './timetable';

export const english = {
  alerts,
  analysis,
  approvals,
  auth,
  calendar,
  classes,
  common,
  dashboard,
  excuses,
  history,
  imports,
  members,
  notifications,
  parents,
  printing,
  pupils,
  rolls,
  settings,
  sync,
  timetable,
  errors: {
    ...alertsErrors,
    ...analysisErrors,
    ...approvalsErrors,
    ...authErrors,
    ...calendarErrors,
    ...classesErrors,
    ...commonErrors,
    ...dashboardErrors,
    ...excusesErrors,
    ...historyErrors,
    ...importsErrors,
    ...membersErrors,
    ...notificationsErrors,
    ...parentsErrors,
    ...printingErrors,
    ...pupilsErrors,
    ...rollsErrors,
    ...settingsErrors,
    ...syncErrors,
    ...timetableErrors,
  },
};
