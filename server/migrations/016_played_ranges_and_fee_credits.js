const PLAYED_RANGES = `
  create function sum_range_lengths(ranges int4multirange) returns integer
    language sql immutable
    return (select coalesce(sum(upper(range) - lower(range)), 0) from unnest(ranges) as range);

  alter table playback_positions add played_ranges int4multirange not null default '{}';
  update playback_positions set played_ranges = int4multirange(int4range(0, furthest_seconds));
  alter table playback_positions
    drop furthest_seconds,
    add watched_seconds integer generated always as (sum_range_lengths(played_ranges)) stored;
`;

const INSTALMENT_CREDITS = `
  -- The part of an instalment that a moved student was already billed for in a former batch.
  create table instalment_credits (
    student_id uuid not null references users on delete cascade,
    instalment_id uuid not null references fee_instalments on delete cascade,
    credit_minor bigint not null check (credit_minor > 0),
    primary key (student_id, instalment_id)
  );
  create index instalment_credits_instalment_index on instalment_credits (instalment_id);
`;

export async function up(knex) {
  await knex.raw(PLAYED_RANGES + INSTALMENT_CREDITS);
}

export async function down(knex) {
  await knex.raw(`
    drop table instalment_credits;
    alter table playback_positions add furthest_seconds integer not null default 0;
    update playback_positions set furthest_seconds = coalesce(upper(played_ranges), 0);
    alter table playback_positions drop watched_seconds, drop played_ranges;
    drop function sum_range_lengths;
  `);
}
