export async function up(knex) {
  await knex.raw(`
    create extension if not exists pg_trgm;

    create index users_suspended_index on users (lower(name), id) where suspended_at is not null;

    create index audit_entries_time_index on audit_entries (created_at, id);
    create index audit_entries_category_time_index on audit_entries (category, created_at, id);
    create index doubts_created_index on doubts (created_at);

    -- Derived by refreshConcerns. A pair of figures is null unless it is a reason for concern.
    create table student_concerns (
      batch_id uuid not null,
      student_id uuid not null,
      recent_attendance integer,
      earlier_attendance integer,
      recent_score integer,
      earlier_score integer,
      missing_assignment_count integer not null,
      missed_test_count integer not null,
      severity integer not null check (severity > 0),
      primary key (batch_id, student_id),
      foreign key (batch_id, student_id) references enrollments on delete cascade
    );
    create index student_concerns_severity_index on student_concerns (severity, student_id, batch_id);

    alter table institute add column concerns_refreshed_at timestamptz;
  `);
}

export async function down(knex) {
  await knex.raw(`
    alter table institute drop column concerns_refreshed_at;
    drop table student_concerns;
    drop index doubts_created_index, audit_entries_category_time_index, audit_entries_time_index,
      users_suspended_index;
  `);
}
