export async function up(knex) {
  await knex.raw(`
    -- The totals of payments for each date in the institute's time zone, kept by triggers.
    create table daily_collections (
      paid_on date not null,
      method text not null,
      payment_count integer not null,
      amount_minor bigint not null,
      primary key (paid_on, method)
    );

    create function rebuild_daily_collections() returns void language plpgsql as $$
    begin
      lock table daily_collections in exclusive mode;
      delete from daily_collections;
      insert into daily_collections
        select (paid_at at time zone time_zone)::date, method, count(*), sum(amount_minor)
        from payments, institute group by 1, 2;
    end $$;

    create function apply_payment_change() returns trigger language plpgsql as $$
    declare
      payment payments := coalesce(new, old);
      sign integer := case tg_op when 'INSERT' then 1 else -1 end;
    begin
      -- Waits for a rebuild to commit, so that the insert reads the new time zone.
      lock table daily_collections in row exclusive mode;
      insert into daily_collections as totals
        select (payment.paid_at at time zone time_zone)::date, payment.method, sign,
          sign * payment.amount_minor
        from institute
      on conflict (paid_on, method) do update set
        payment_count = totals.payment_count + excluded.payment_count,
        amount_minor = totals.amount_minor + excluded.amount_minor;
      return null;
    end $$;

    create function apply_time_zone_change() returns trigger language plpgsql as $$
    begin
      perform rebuild_daily_collections();
      return null;
    end $$;

    create trigger payments_daily_collections after insert or delete on payments
      for each row execute function apply_payment_change();
    create trigger institute_daily_collections after update of time_zone on institute
      for each row when (old.time_zone <> new.time_zone) execute function apply_time_zone_change();

    select rebuild_daily_collections();
  `);
}

export async function down(knex) {
  await knex.raw(`
    drop function apply_time_zone_change, apply_payment_change, rebuild_daily_collections cascade;
    drop table daily_collections;
  `);
}
