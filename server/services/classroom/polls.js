import { POLL_OPTIONS } from '@frontbench/rules/classroom';
import { sql, withTransaction } from '../../db/index.js';
import { ConflictError } from '../../errors.js';

/** The open or closed poll that the class is showing, with `voteCounts` by option, or null. */
export async function findVisiblePoll({ db }, sessionId) {
  const poll = await db.findOne(
    sql`
      select id, question, status, array(
        select count(student_id)::integer
        from generate_series(0, ${POLL_OPTIONS.length - 1}::integer) as options (position)
        left join poll_votes on poll_id = polls.id and option_index = position
        group by position order by position) as vote_counts
      from polls where session_id = ${sessionId} and status <> 'hidden'`,
    'findVisiblePoll',
  );
  return poll ?? null;
}

export async function findOwnVote({ db }, sessionId, studentId) {
  const vote = await db.findOne(
    sql`
      select poll_id, option_index from poll_votes join polls on polls.id = poll_id
      where session_id = ${sessionId} and status <> 'hidden' and student_id = ${studentId}`,
    'findOwnVote',
  );
  return vote ?? null;
}

/** Replaces the results of a closed poll. */
export function startPoll(context, { sessionId, question }) {
  return withTransaction(context, async ({ db }) => {
    await db.execute(
      sql`update polls set status = 'hidden' where session_id = ${sessionId} and status = 'closed'`,
    );
    const poll = await db.findOne(sql`
      insert into polls (session_id, question) values (${sessionId}, ${question})
      on conflict do nothing returning id`);
    if (!poll) throw new ConflictError('A poll is already open. Close it first.');
    return poll;
  });
}

/** A student may change their vote while the poll is open. */
export async function castVote({ db }, { sessionId, pollId, userId, optionIndex }) {
  const isAccepted = await db.hasRows(sql`
    insert into poll_votes (poll_id, student_id, option_index)
    select id, ${userId}, ${optionIndex} from polls
    where id = ${pollId} and session_id = ${sessionId} and status = 'open'
    on conflict (poll_id, student_id) do update set option_index = excluded.option_index`);
  if (!isAccepted) throw new ConflictError('This poll has closed.', 'poll_closed');
}

export async function closePoll({ db }, { sessionId, pollId }) {
  await db.execute(sql`
    update polls set status = 'closed'
    where id = ${pollId} and session_id = ${sessionId} and status = 'open'`);
}

export async function hidePoll({ db }, { sessionId, pollId }) {
  await db.execute(
    sql`update polls set status = 'hidden' where id = ${pollId} and session_id = ${sessionId}`,
  );
}
