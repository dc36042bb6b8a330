export async function up(knex) {
  await knex.raw(`
    create table chat_threads (
      id uuid primary key default gen_random_uuid(),
      parent_id uuid not null references users on delete cascade,
      teacher_id uuid not null references users on delete cascade,
      student_id uuid not null references users on delete cascade,
      last_message_at timestamptz,
      unique (parent_id, teacher_id, student_id)
    );
    create index chat_threads_teacher_index on chat_threads (teacher_id, last_message_at, id);
    create index chat_threads_student_index on chat_threads (student_id);

    create table chat_messages (
      id uuid primary key default gen_random_uuid(),
      sequence bigint generated always as identity,
      thread_id uuid not null references chat_threads on delete cascade,
      sender_id uuid not null references users on delete cascade,
      client_id uuid,
      text text,
      image_url text,
      sent_at timestamptz not null,
      read_at timestamptz,
      unique (sender_id, thread_id, client_id),
      check (text is not null or image_url is not null)
    );
    create index chat_messages_thread_index on chat_messages (thread_id, sequence);
    create index chat_messages_unread_index on chat_messages (thread_id, sequence)
      where read_at is null;

    create table weekly_summaries (
      parent_id uuid primary key references users on delete cascade,
      last_week_ending date not null
    );
  `);
}

export async function down(knex) {
  await knex.raw('drop table weekly_summaries, chat_messages, chat_threads');
}
