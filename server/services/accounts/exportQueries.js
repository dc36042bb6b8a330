import { sql } from '../../db/index.js';

const getAccountQueries = (userId) => ({
  devices: sql`
    select device_name, created_at, last_used_at from auth_tokens where user_id = ${userId}`,
  parentLinks: sql`
    select parents.name as parent, students.name as student, links.created_at
    from parent_links as links
    join users as parents on parents.id = parent_id
    join users as students on students.id = student_id
    where status = 'active' and ${userId}::uuid in (parent_id, student_id)`,
  chatMessages: sql`
    select text, image_url, sent_at from chat_messages where sender_id = ${userId} order by sequence`,
  notifications: sql`
    select title, body, created_at, read_at from notifications
    where user_id = ${userId} order by created_at`,
  notificationSettings: sql`
    select kind, in_app, email from notification_settings where user_id = ${userId}`,
});

const getClassQueries = (userId) => ({
  batchesJoined: sql`
    select title as course, name as batch, joined_at, removed_at
    from enrollments join batches on batches.id = batch_id join courses on courses.id = course_id
    where student_id = ${userId}`,
  batchesTaught: sql`
    select title as course, name as batch
    from batch_teachers join batches on batches.id = batch_id join courses on courses.id = course_id
    where teacher_id = ${userId}`,
  attendance: sql`
    select title as class, start_at, is_present, connected_seconds
    from attendance join sessions on sessions.id = session_id
    where student_id = ${userId} order by start_at`,
  recordingsWatched: sql`
    select title as class, watched_seconds, updated_at
    from playback_positions join sessions on sessions.id = session_id where user_id = ${userId}`,
  classMessages: sql`
    select title as class, text, sent_at
    from class_messages join sessions on sessions.id = session_id
    where author_id = ${userId} order by sent_at`,
  pollVotes: sql`
    select question, option_index from poll_votes join polls on polls.id = poll_id
    where student_id = ${userId}`,
});

const getWorkQueries = (userId) => ({
  testAttempts: sql`
    select test_id, title as test, answers, started_at, submitted_at, score, rank, percentile
    from attempts join tests on tests.id = test_id
    where student_id = ${userId} order by started_at`,
  materialOpened: sql`
    select title from material_views join materials on materials.id = material_id
    where user_id = ${userId}`,
  peerGroups: sql`
    select name from peer_group_members join peer_groups on peer_groups.id = group_id
    where student_id = ${userId}`,
  submissions: sql`
    select title as assignment, submissions.file_urls, submitted_at, late, status, marks, comment
    from submissions join assignments on assignments.id = assignment_id
    where student_id = ${userId} order by submitted_at`,
  doubts: sql`
    select id, note, image_url, status, created_at from doubts
    where student_id = ${userId} order by created_at`,
  doubtReplies: sql`
    select doubt_id, text, image_url, created_at from doubt_replies
    where author_id = ${userId} order by id`,
});

const getFeeQueries = (userId) => ({
  scholarships: sql`select label, rate_bp from scholarships where student_id = ${userId}`,
  feeCredits: sql`
    select description, credit_minor
    from instalment_credits join fee_instalments on fee_instalments.id = instalment_id
    where student_id = ${userId} order by due_at`,
  invoices: sql`
    select description, amount_minor, currency, due_at, status, paid_at from invoices
    where student_id = ${userId} order by due_at`,
  payments: sql`
    select receipt_number, method, reference, payments.amount_minor, payments.currency,
      payments.paid_at
    from payments join invoices on invoices.id = invoice_id
    where student_id = ${userId} order by receipt_number`,
});

/** Maps each section of a user's data export to its query. */
export function getExportQueries(userId) {
  return {
    ...getAccountQueries(userId),
    ...getClassQueries(userId),
    ...getWorkQueries(userId),
    ...getFeeQueries(userId),
  };
}
