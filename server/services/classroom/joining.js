import { isStaff } from '@frontbench/rules/roles';
import { createRecorderTarget } from '../recordings/chunks.js';
import { getJoinableSession } from './admission.js';

/** The room page's address and, for staff in a recorded class, the recorder's upload target. */
export async function joinSession(context, user, sessionId) {
  const session = await getJoinableSession(context, user, sessionId);
  const canRecord = isStaff(user) && session.isRecordingEnabled;
  return {
    roomUrl: context.media.createRoomUrl(user, session),
    recorder: canRecord ? createRecorderTarget(context, user, sessionId) : null,
  };
}
