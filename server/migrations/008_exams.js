export async function up(knex) {
  await knex.raw(`
    create table tests (
      id uuid primary key default gen_random_uuid(),
      batch_id uuid not null references batches on delete cascade,
      title text not null,
      opens_at timestamptz not null,
      closes_at timestamptz not null,
      duration_min integer not null check (duration_min > 0),
      created_at timestamptz not null default now(),
      formulae json,
      -- Separate from formulae, because it is withheld until the key is released.
      explanation_formulae json,
      -- Counts the author's edits.
      revision integer not null default 0,
      -- Null for a draft.
      published_at timestamptz,
      -- Set when a teacher releases the key before its automatic release.
      key_released_at timestamptz,
      -- The remaining columns are derived by syncTest and settleTest.
      version uuid not null default gen_random_uuid(),
      question_count integer not null default 0,
      max_score integer not null default 0,
      ranked_at timestamptz,
      ranked_count integer,
      check (closes_at >= opens_at)
    );
    create index tests_batch_index on tests (batch_id, closes_at, id);

    create table questions (
      test_id uuid not null references tests on delete cascade,
      -- Zero-based and without gaps: the index into an attempt's answers.
      position smallint not null check (position >= 0),
      text text not null,
      options text[] not null check (cardinality(options) between 2 and 6),
      correct_index smallint not null,
      marks integer not null check (marks > 0),
      negative_marks numeric(7, 4) not null default 0 check (negative_marks >= 0),
      image_url text,
      topic text not null default '',
      explanation text not null default '',
      is_dropped boolean not null default false,
      primary key (test_id, position),
      check (correct_index >= 0 and correct_index < cardinality(options))
    );

    -- The free space in each page lets a save update its row without touching an index.
    create table attempts (
      id uuid primary key default gen_random_uuid(),
      test_id uuid not null references tests on delete cascade,
      student_id uuid references users on delete set null,
      answers smallint[] not null,
      -- When each answer was last changed, counted from started_at.
      answer_times_ms integer[] not null default '{}',
      revision bigint not null default 0,
      started_at timestamptz not null,
      deadline timestamptz not null,
      submitted_at timestamptz check (submitted_at <= deadline),
      score numeric(9, 4) check (score >= 0),
      rank integer,
      percentile double precision,
      is_closed_by_server boolean not null default false,
      -- Tracked only while is_closed_by_server, where it decides the fate of a late submission.
      is_result_seen boolean not null default false,
      late_status text check (late_status in ('pending', 'accepted', 'declined')),
      late_answers smallint[],
      late_arrived_at timestamptz,
      unique (student_id, test_id),
      check ((submitted_at is null) = (score is null)),
      check ((late_status is null) = (late_arrived_at is null))
    ) with (fillfactor = 70);
    create index attempts_test_index on attempts (test_id);
    create index attempts_running_index on attempts (deadline) where submitted_at is null;

    create table peer_groups (
      id uuid primary key default gen_random_uuid(),
      batch_id uuid not null references batches on delete cascade,
      name text not null,
      constraint peer_groups_name_unique unique (batch_id, name)
    );

    create table peer_group_members (
      group_id uuid not null references peer_groups on delete cascade,
      student_id uuid not null references users on delete cascade,
      primary key (group_id, student_id)
    );
    create index peer_group_members_student_index on peer_group_members (student_id);
  `);
}

export async function down(knex) {
  await knex.raw('drop table peer_group_members, peer_groups, attempts, questions, tests');
}
