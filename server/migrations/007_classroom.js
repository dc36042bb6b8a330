export async function up(knex) {
  await knex.raw(`
    -- One row per enrolled student, written when a session ends or its register is saved.
    create table attendance (
      session_id uuid not null references sessions on delete cascade,
      student_id uuid not null references users on delete cascade,
      is_present boolean not null,
      connected_seconds integer check (connected_seconds >= 0),
      marked_at timestamptz,
      primary key (session_id, student_id)
    );
    create index attendance_student_index on attendance (student_id) include (session_id, is_present);

    alter table sessions add column chat_mode text not null default 'open'
      check (chat_mode in ('open', 'slow', 'closed'));

    -- A row stays open after its node is killed, so readers also check last_seen_at.
    create table class_connections (
      id uuid primary key,
      session_id uuid not null references sessions on delete cascade,
      user_id uuid not null references users on delete cascade,
      token_id uuid not null,
      is_teacher boolean not null,
      is_open boolean not null default true,
      joined_at timestamptz not null,
      last_seen_at timestamptz not null
    ) with (fillfactor = 70);
    create index class_connections_session_index on class_connections (session_id, user_id);
    create index class_connections_user_index on class_connections (user_id);

    create table class_removals (
      session_id uuid not null references sessions on delete cascade,
      student_id uuid not null references users on delete cascade,
      primary key (session_id, student_id)
    );
    create index class_removals_student_index on class_removals (student_id);

    create table hand_raises (
      id uuid primary key default gen_random_uuid(),
      session_id uuid not null references sessions on delete cascade,
      student_id uuid not null references users on delete cascade,
      raised_at timestamptz not null,
      state text not null default 'raised' check (state in ('raised', 'allowed', 'dismissed'))
    );
    create unique index hand_raises_active_index on hand_raises (session_id, student_id)
      where state <> 'dismissed';
    create index hand_raises_session_index on hand_raises (session_id);
    create index hand_raises_student_index on hand_raises (student_id);

    create table class_messages (
      id uuid primary key,
      session_id uuid not null references sessions on delete cascade,
      author_id uuid not null references users on delete cascade,
      text text not null,
      sent_at timestamptz not null,
      deleted_at timestamptz
    );
    create index class_messages_session_index on class_messages (session_id, sent_at);
    create index class_messages_author_index on class_messages (author_id, sent_at);

    create table polls (
      id uuid primary key default gen_random_uuid(),
      session_id uuid not null references sessions on delete cascade,
      question text not null,
      status text not null default 'open' check (status in ('open', 'closed', 'hidden'))
    );
    create unique index polls_visible_index on polls (session_id) where status <> 'hidden';
    create index polls_session_index on polls (session_id);

    create table poll_votes (
      poll_id uuid not null references polls on delete cascade,
      student_id uuid not null references users on delete cascade,
      option_index smallint not null check (option_index between 0 and 3),
      primary key (poll_id, student_id)
    );
    create index poll_votes_student_index on poll_votes (student_id);

    create table recording_chunks (
      session_id uuid not null references sessions on delete cascade,
      segment_id uuid not null,
      chunk_index integer not null check (chunk_index >= 0),
      size integer not null check (size > 0),
      captured_at timestamptz not null,
      is_joined boolean not null default false,
      primary key (session_id, segment_id, chunk_index)
    );
    create index recording_chunks_pending_index on recording_chunks (session_id) where not is_joined;

    create table recordings (
      id uuid primary key,
      session_id uuid not null unique references sessions on delete cascade,
      video_type text not null,
      video_size bigint not null,
      audio_size bigint
    );

    -- Set once a teacher uploads or deletes a recording, so that a late chunk cannot undo that.
    alter table sessions add column is_capture_closed boolean not null default false;
  `);
}

export async function down(knex) {
  await knex.raw(`
    alter table sessions drop column chat_mode, drop column is_capture_closed;
    drop table recordings, recording_chunks, poll_votes, polls, class_messages, hand_raises,
      class_removals, class_connections, attendance;
  `);
}
