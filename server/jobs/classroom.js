import { sendAbsenceAlerts } from '../services/attendance/absenceAlerts.js';
import { endAbandonedSessions } from '../services/classroom/lifecycle.js';
import { deleteExpiredChunks } from '../services/recordings/chunks.js';
import { joinRecording, resumeRecordingJoins } from '../services/recordings/joining.js';
import { discardUnattachedRecording } from '../services/recordings/storedRecordings.js';

export const tasks = {
  deleteExpiredChunks,
  discardUnattachedRecording,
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
