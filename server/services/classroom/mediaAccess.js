import { sql } from '../../db/index.js';

/** A subquery of the students whose microphones the media server may forward. */
export function selectSpeakerIds(sessionId) {
  return sql`select student_id from hand_raises where session_id = ${sessionId} and state = 'allowed'`;
}

/** A subquery of the students whom a teacher has removed from the class. */
export function selectRemovedUserIds(sessionId) {
  return sql`select student_id from class_removals where session_id = ${sessionId}`;
}
