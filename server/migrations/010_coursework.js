export async function up(knex) {
  await knex.raw(`
    create table assignments (
      id uuid primary key default gen_random_uuid(),
      batch_id uuid not null references batches on delete cascade,
      client_id uuid,
      title text not null,
      instructions text not null default '',
      file_urls text[] not null default '{}',
      due_at timestamptz not null,
      max_marks integer not null check (max_marks > 0),
      created_at timestamptz not null default now(),
      is_reminder_pending boolean not null default true,
      unique (batch_id, client_id),
      unique (id, max_marks)
    );
    create index assignments_batch_index on assignments (batch_id, due_at, id);
    create index assignments_reminder_index on assignments (due_at) where is_reminder_pending;

    -- max_marks follows the assignment's through the foreign key, so that a check can bound marks.
    create table submissions (
      id uuid primary key default gen_random_uuid(),
      assignment_id uuid not null,
      max_marks integer not null,
      student_id uuid not null references users on delete cascade,
      file_urls text[] not null check (cardinality(file_urls) between 1 and 5),
      version integer not null default 1,
      viewed_version integer,
      submitted_at timestamptz not null default now(),
      late boolean not null default false,
      status text not null default 'submitted' check (status in ('submitted', 'graded', 'returned')),
      marks numeric(6, 2),
      comment text,
      previous_comment text,
      foreign key (assignment_id, max_marks) references assignments (id, max_marks)
        on update cascade on delete cascade,
      unique (assignment_id, student_id),
      check (marks between 0 and max_marks),
      check ((status = 'graded') = (marks is not null))
    );
    create index submissions_student_index on submissions (student_id);
    create index submissions_ungraded_index on submissions (assignment_id) where status = 'submitted';

    create index enrollments_removed_index on enrollments (batch_id) where removed_at is not null;

    create table marked_pages (
      submission_id uuid not null references submissions on delete cascade,
      file_url text not null,
      marked_url text not null,
      strokes jsonb not null,
      primary key (submission_id, file_url)
    );

    create table doubts (
      id uuid primary key default gen_random_uuid(),
      batch_id uuid not null references batches on delete cascade,
      student_id uuid not null references users on delete cascade,
      client_id uuid,
      image_url text not null,
      note text check (char_length(note) <= 500),
      status text not null default 'open' check (status in ('open', 'answered', 'closed')),
      created_at timestamptz not null default now(),
      status_changed_at timestamptz not null default now(),
      unique (student_id, client_id)
    );
    create index doubts_student_index on doubts (student_id, status_changed_at, id);
    create index doubts_batch_index on doubts (batch_id, status, status_changed_at, id);
    create index doubts_status_index on doubts (status, status_changed_at, id);

    create table doubt_replies (
      id bigint generated always as identity primary key,
      doubt_id uuid not null references doubts on delete cascade,
      author_id uuid not null references users on delete cascade,
      client_id uuid,
      text text not null default '',
      image_url text,
      created_at timestamptz not null default now(),
      unique (doubt_id, author_id, client_id),
      check (text <> '' or image_url is not null)
    );
    create index doubt_replies_author_index on doubt_replies (author_id);
  `);
}

export async function down(knex) {
  await knex.raw(`
    drop table doubt_replies, doubts, marked_pages, submissions, assignments;
    drop index enrollments_removed_index;
  `);
}
