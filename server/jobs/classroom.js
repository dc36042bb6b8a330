import { sendAbsenceAlerts } from '../services/attendance/absenceAlerts.js';
import { endAbandonedSessions } from '../services/classroom/lifecycle.js';
import { deleteExpiredChunks } from '../services/recordings/chunks.js';
import { joinRecording, resumeRecordingJoins } from '../services/recordings/joining.js';

export const tasks = {
  deleteExpiredChunks,
  endAbandonedSessions,
  joinRecording,
  resumeRecordingJoins,
  sendAbsenceAlerts,
};

export const schedules = {
  deleteExpiredChunks: '43 * * * *',
  endAbandonedSessions: '* * * * *',
  resumeRecordingJoins: '* * * * *',
};
