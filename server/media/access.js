import { isStaff } from '@frontbench/rules/roles';
import { sql } from '../db/index.js';
import { ForbiddenError } from '../errors.js';
import { getSession } from '../services/batches/sessions.js';
import { createClassEndedError, createNotStartedError } from '../services/classroom/admission.js';
import { selectRemovedUserIds, selectSpeakerIds } from '../services/classroom/mediaAccess.js';

/** Returns those of `peers`, each `{ tokenId, role }`, that may not be connected to the class. */
export async function findForbiddenPeers({ db }, sessionId, peers) {
  const devices = await db.findAll(sql`
    select auth_tokens.id, users.role, users.id in (${selectSpeakerIds(sessionId)}) as is_speaker
    from auth_tokens
    join users on users.id = auth_tokens.user_id
    join sessions on sessions.id = ${sessionId} and sessions.status = 'live'
    where auth_tokens.id = any(${peers.map((peer) => peer.tokenId)})
      and users.suspended_at is null
      and users.id not in (${selectRemovedUserIds(sessionId)})
      and (users.role = 'admin'
        or exists (
          select from batch_students where batch_id = sessions.batch_id and student_id = users.id)
        or exists (
          select from batch_teachers where batch_id = sessions.batch_id and teacher_id = users.id))`);
  const devicesByTokenId = new Map(devices.map((device) => [device.id, device]));

  return peers.filter(({ tokenId, role }) => {
    const device = devicesByTokenId.get(tokenId);
    if (!device) return true;
    if (role === 'presenter') return !isStaff(device);
    return role === 'speaker' && !device.isSpeaker;
  });
}

export async function assertCanConnect(context, user, sessionId, role) {
  const forbiddenPeers = await findForbiddenPeers(context, sessionId, [
    { tokenId: user.tokenId, role },
  ]);
  if (forbiddenPeers.length === 0) return;

  const { status } = await getSession(context, user, sessionId);
  if (status === 'scheduled') throw createNotStartedError();
  if (status !== 'live') throw createClassEndedError();
  throw new ForbiddenError();
}
