import { alerts, alertsErrors } from './alerts';
import { analysis } from './analysis';
import { approvals, approvalsErrors } from './approvals';
import { auth, authErrors } from './auth';
import { calendar, calendarErrors } from './calendar';
import { classes, classesErrors } from './classes';
import { common, commonErrors } from './common';
import { dashboard } from './dashboard';
import { excuses, excusesErrors } from './excuses';
import { history } from './history';
import { imports, importsErrors } from './imports';
import { members, membersErrors } from './members';
import { notifications } from './notifications';
import { parents } from './parents';
import { printing, printingErrors } from './printing';
import { pupils, pupilsErrors } from './pupils';
import { rolls, rollsErrors } from './rolls';
import { settings, settingsErrors } from './settings';
import { sync } from './sync';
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
    ...approvalsErrors,
    ...authErrors,
    ...calendarErrors,
    ...classesErrors,
    ...commonErrors,
    ...excusesErrors,
    ...importsErrors,
    ...membersErrors,
    ...printingErrors,
    ...pupilsErrors,
    ...rollsErrors,
    ...settingsErrors,
    ...timetableErrors,
  },
};
