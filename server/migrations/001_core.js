export async function up(knex) {
  await knex.raw(`
    create table institute (
      is_singleton boolean primary key default true check (is_singleton),
      name text not null default 'Frontbench',
      logo_url text,
      address text not null default '',
      tax_number text not null default '',
      time_zone text not null default 'Asia/Kolkata',
      currency char(3) not null default 'INR',
      phone_country char(2) not null default 'IN',
      configured_at timestamptz,
      signing_secret text not null default gen_random_uuid()::text || gen_random_uuid()::text
    );
    insert into institute default values;

    create table users (
      id uuid primary key default gen_random_uuid(),
      role text not null check (role in ('student', 'parent', 'teacher', 'admin')),
      name text not null,
      phone text unique,
      email text unique check (email = lower(email)),
      password_hash text,
      photo_url text,
      created_at timestamptz not null default now(),
      suspended_at timestamptz,
      deletion_requested_at timestamptz
    );
    create index users_role_name_index on users (role, name, id);

    create table auth_tokens (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      token_hash bytea not null unique,
      device_name text not null,
      created_at timestamptz not null,
      last_used_at timestamptz not null
    );
    create index auth_tokens_user_index on auth_tokens (user_id);

    create table parent_links (
      id uuid primary key default gen_random_uuid(),
      student_id uuid not null references users on delete cascade,
      parent_id uuid references users on delete cascade,
      status text not null default 'pending' check (status in ('pending', 'active')),
      invite_code char(8) unique,
      invite_expires_at timestamptz,
      created_at timestamptz not null default now(),
      unique (parent_id, student_id),
      check (status = 'pending' or parent_id is not null)
    );
    create index parent_links_student_index on parent_links (student_id);

    create table files (
      id uuid primary key,
      owner_id uuid references users on delete set null,
      name text not null,
      content_type text not null,
      size bigint not null,
      width integer,
      height integer,
      thumbnail_size integer,
      created_at timestamptz not null
    );
    create index files_owner_index on files (owner_id);

    create table file_attachments (
      file_id uuid not null references files on delete cascade,
      record_type text not null,
      record_id uuid not null,
      primary key (record_id, record_type, file_id)
    );
    create index file_attachments_file_index on file_attachments (file_id);

    create table audit_entries (
      id bigint generated always as identity primary key,
      actor_id uuid references users on delete set null,
      subject_user_id uuid references users on delete set null,
      category text not null check (category in ('roles', 'marks', 'money', 'erasures')),
      summary text not null,
      created_at timestamptz not null
    );
    create index audit_entries_category_index on audit_entries (category, id);
    create index audit_entries_actor_index on audit_entries (actor_id);
    create index audit_entries_subject_index on audit_entries (subject_user_id);

    create table job_runners (
      id text primary key,
      seen_at timestamptz not null default now()
    );

    -- Holds Socket.IO broadcasts between nodes that are too large for a NOTIFY payload.
    create unlogged table socket_io_attachments (
      id bigserial primary key,
      created_at timestamptz not null default now(),
      payload bytea
    );
  `);
}

export async function down(knex) {
  await knex.raw(`
    drop table socket_io_attachments, audit_entries, file_attachments, files, parent_links,
      job_runners, auth_tokens, users, institute
  `);
}
