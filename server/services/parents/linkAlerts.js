import { sql } from '../../db/index.js';
import { notifyEach } from '../notifications/notify.js';

function buildAlert(eventName, link, content) {
  return {
    eventKey: `link-${eventName}:${link.id}`,
    kind: 'account',
    target: { type: 'parentLink', id: link.id },
    ...content,
  };
}

function notifyAllButActor(context, actor, alerts) {
  return notifyEach(
    context,
    alerts.filter(({ userId }) => userId !== actor.id),
  );
}

export function notifyLinkRequested(context, link) {
  return notifyEach(context, [
    buildAlert('requested', link, {
      userId: link.studentId,
      subjectUserId: link.parentId,
      title: `${link.parentName} wants to link as your parent`,
      body: 'Approve it only if you gave them your code.',
    }),
  ]);
}

export function notifyLinkActive(context, actor, link) {
  return notifyAllButActor(context, actor, [
    buildAlert('active', link, {
      userId: link.parentId,
      subjectUserId: link.studentId,
      title: `You are now linked to ${link.studentName}`,
      body: 'You can see their scores, attendance and fees, and chat with their teachers.',
      target: { type: 'child', id: link.studentId },
    }),
    buildAlert('active', link, {
      userId: link.studentId,
      subjectUserId: link.parentId,
      title: `The office linked ${link.parentName} as your parent`,
      body: 'They can see your scores, attendance and fees.',
    }),
  ]);
}

export function notifyLinkRemoved(context, actor, link) {
  const wasActive = link.status === 'active';
  return notifyAllButActor(context, actor, [
    buildAlert('removed', link, {
      userId: link.parentId,
      title: wasActive ? 'Your link to a child was removed' : 'Your link request was declined',
      body: 'If this is a mistake, ask for a new code or talk to the office.',
    }),
    buildAlert('removed', link, {
      userId: link.studentId,
      subjectUserId: link.parentId,
      title: wasActive
        ? `${link.parentName} is no longer linked to you`
        : `The link request from ${link.parentName} was withdrawn`,
      body: 'They cannot see your scores, attendance or fees.',
    }),
  ]);
}

/** Call it before the student is deleted. The alert outlives them, so it holds no name. */
export async function notifyParentsOfErasure(context, studentId) {
  const links = await context.db.findAll(sql`
    select id, parent_id from parent_links where student_id = ${studentId} and status = 'active'`);
  const alerts = links.map((link) =>
    buildAlert('erased', link, {
      userId: link.parentId,
      title: 'A child’s account was deleted',
      body: 'They asked for their data to be deleted, so your link to them has ended.',
    }),
  );
  await notifyEach(context, alerts);
}
