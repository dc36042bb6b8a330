import * as accounts from './accounts.js';
import * as admin from './admin.js';
import * as batches from './batches.js';
import * as classroom from './classroom.js';
import * as coursework from './coursework.js';
import * as exams from './exams.js';
import * as fees from './fees.js';
import * as files from './files.js';
import * as notifications from './notifications.js';
import * as parents from './parents.js';

const areas = [
  accounts,
  admin,
  batches,
  classroom,
  coursework,
  exams,
  fees,
  files,
  notifications,
  parents,
];

/** Maps a task name to a service function of `(context, payload)`. */
export const tasks = Object.assign({}, ...areas.map((area) => area.tasks));

/** Maps the name of a periodic task to its cron pattern, in UTC. */
export const schedules = Object.assign({}, ...areas.map((area) => area.schedules));
