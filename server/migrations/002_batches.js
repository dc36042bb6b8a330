export async function up(knex) {
  await knex.raw(`
    create table courses (
      id uuid primary key default gen_random_uuid(),
      title text not null,
      description text not null default '',
      created_by uuid references users on delete set null,
      updated_at timestamptz not null default now()
    );

    create table batches (
      id uuid primary key default gen_random_uuid(),
      course_id uuid not null references courses,
      name text not null,
      join_code char(6) unique,
      created_at timestamptz not null default now(),
      archived_at timestamptz
    );
    create index batches_course_index on batches (course_id);

    create table batch_teachers (
      batch_id uuid not null references batches on delete cascade,
      teacher_id uuid not null references users on delete cascade,
      primary key (batch_id, teacher_id)
    );
    create index batch_teachers_teacher_index on batch_teachers (teacher_id);

    create table enrollments (
      batch_id uuid not null references batches on delete cascade,
      student_id uuid not null references users on delete cascade,
      joined_at timestamptz not null default now(),
      removed_at timestamptz,
      primary key (batch_id, student_id)
    );
    create index enrollments_student_index on enrollments (student_id);

    create view batch_students as
      select batch_id, student_id, joined_at from enrollments where removed_at is null;

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      batch_id uuid not null references batches on delete cascade,
      series_id uuid,
      title text not null,
      start_at timestamptz not null,
      duration_min integer not null check (duration_min > 0),
      status text not null default 'scheduled'
        check (status in ('scheduled', 'live', 'ended', 'recorded')),
      is_recording_enabled boolean not null default true,
      recording_url text,
      recording_seconds integer,
      started_at timestamptz,
      ended_at timestamptz,
      cancelled_at timestamptz,
      revision integer not null default 0,
      check (cancelled_at is null or status = 'scheduled')
    );
    create index sessions_batch_index on sessions (batch_id, start_at, id);
    create index sessions_series_index on sessions (series_id) where series_id is not null;
    create index sessions_scheduled_index on sessions (start_at) where status = 'scheduled';
    create index sessions_live_index on sessions (batch_id) where status = 'live';

    create table playback_positions (
      user_id uuid not null references users on delete cascade,
      session_id uuid not null references sessions on delete cascade,
      seconds integer not null check (seconds >= 0),
      furthest_seconds integer not null default 0,
      updated_at timestamptz not null default now(),
      primary key (user_id, session_id)
    );
    create index playback_positions_session_index on playback_positions (session_id);
  `);
}

export async function down(knex) {
  await knex.raw(`
    drop view batch_students;
    drop table playback_positions, sessions, enrollments, batch_teachers, batches, courses;
  `);
}
