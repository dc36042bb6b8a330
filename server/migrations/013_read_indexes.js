export async function up(knex) {
  await knex.raw(`
    -- An admin's timetable spans every batch.
    create index sessions_start_index on sessions (start_at, id);
    create index tests_opening_index on tests (opens_at, id);
    create index assignments_due_index on assignments (due_at, id);

    create index enrollments_current_index on enrollments (student_id, batch_id)
      where removed_at is null;
    create index fee_plans_created_index on fee_plans (created_at, id);
    create index invoices_student_unpaid_index on invoices (student_id, batch_id, due_at)
      where status in ('due', 'processing', 'failed');

    -- A search of invoices or payments by student reads only these two.
    create index invoices_student_search_index on invoices (student_id) include (id, due_at);
    create index payments_search_index on payments (invoice_id) include (receipt_number);

    -- Stored in lower case, because ILIKE would convert each matching row on every search.
    alter table users add column search_text text generated always as (
      lower(' ' || name || ' ' || coalesce(phone, '') || ' ' || coalesce(email, ''))) stored;
    create index users_search_text_index on users using gin (search_text gin_trgm_ops);

    -- A search for a common fragment scans these in name order, without reading the table.
    create index users_directory_index on users (lower(name), id)
      include (name, role, suspended_at, search_text);
    create index users_role_directory_index on users (role, lower(name), id)
      include (name, suspended_at, search_text);
  `);
}

export async function down(knex) {
  await knex.raw(`
    alter table users drop column search_text;
    drop index payments_search_index, invoices_student_search_index;
    drop index invoices_student_unpaid_index, fee_plans_created_index, enrollments_current_index,
      assignments_due_index, tests_opening_index, sessions_start_index;
  `);
}
