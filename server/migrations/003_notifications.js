export async function up(knex) {
  await knex.raw(`
    create table notifications (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      subject_user_id uuid references users on delete cascade,
      event_key text not null,
      kind text not null,
      title text not null,
      body text not null,
      target jsonb not null,
      shows_alert boolean not null,
      is_email_pending boolean not null,
      created_at timestamptz not null,
      read_at timestamptz,
      unique (user_id, event_key)
    );
    create index notifications_inbox_index on notifications (user_id, created_at, id);
    create index notifications_unread_index on notifications (user_id) where read_at is null;
    create index notifications_email_index on notifications (created_at) where is_email_pending;
    create index notifications_subject_index on notifications (subject_user_id)
      where subject_user_id is not null;

    create table notification_settings (
      user_id uuid not null references users on delete cascade,
      kind text not null,
      in_app boolean not null,
      email boolean not null,
      primary key (user_id, kind)
    );

    create table announcements (
      id uuid primary key default gen_random_uuid(),
      batch_id uuid references batches on delete cascade,
      author_id uuid references users on delete set null,
      title text not null,
      body text not null,
      kind text not null check (kind in ('exam', 'special_class', 'event', 'general')),
      created_at timestamptz not null,
      edited_at timestamptz
    );
    create index announcements_batch_index on announcements (batch_id, created_at, id);
    create index announcements_created_index on announcements (created_at, id);

    create table calendar_feeds (
      user_id uuid primary key references users on delete cascade,
      token_hash bytea not null unique,
      created_at timestamptz not null
    );
  `);
}

export async function down(knex) {
  await knex.raw('drop table calendar_feeds, announcements, notification_settings, notifications');
}
