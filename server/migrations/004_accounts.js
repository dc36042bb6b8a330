export async function up(knex) {
  await knex.raw(`
    -- key_hash covers the code's purpose and address, so that no address is stored.
    create table verification_codes (
      key_hash text primary key,
      code_hash text not null,
      failure_count integer not null default 0,
      expires_at timestamptz not null
    );

    -- rate-limiter-flexible fixes the names and the order of these columns.
    create unlogged table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );

    create index users_deletion_index on users (deletion_requested_at, id)
      where deletion_requested_at is not null;
  `);
}

export async function down(knex) {
  await knex.raw(`
    drop index users_deletion_index;
    drop table rate_limits, verification_codes;
  `);
}
