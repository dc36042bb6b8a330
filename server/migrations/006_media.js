export async function up(knex) {
  await knex.raw(`
    -- Names the server node that forwards a live class. The node renews the lease while it does.
    create unlogged table media_leases (
      session_id uuid primary key references sessions on delete cascade,
      node_id text not null,
      expires_at timestamptz not null
    );
  `);
}

export async function down(knex) {
  await knex.raw('drop table media_leases');
}
