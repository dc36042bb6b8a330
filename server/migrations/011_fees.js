const INVOICE_TABLES = `
  create table fee_plans (
    id uuid primary key,
    batch_id uuid not null references batches on delete cascade,
    name text not null,
    kind text not null check (kind in ('once', 'instalments', 'monthly')),
    amount_minor bigint not null check (amount_minor > 0),
    currency char(3) not null,
    tax_rate_bp integer not null check (tax_rate_bp between 0 and 10000),
    created_at timestamptz not null,
    stopped_at timestamptz
  );
  create index fee_plans_batch_index on fee_plans (batch_id);

  -- An instalment is invoiced to the students who are in the batch from starts_at to ends_at.
  create table fee_instalments (
    id uuid primary key default gen_random_uuid(),
    plan_id uuid not null references fee_plans on delete cascade,
    description text not null,
    base_minor bigint not null check (base_minor > 0),
    preceding_minor bigint not null,
    due_at timestamptz not null,
    starts_at timestamptz not null,
    ends_at timestamptz,
    is_raised boolean not null default false
  );
  create index fee_instalments_plan_index on fee_instalments (plan_id);
  create index fee_instalments_pending_index on fee_instalments (starts_at) where not is_raised;

  create table scholarships (
    student_id uuid primary key references users on delete cascade,
    label text not null,
    rate_bp integer not null check (rate_bp between 1 and 10000)
  );

  create table invoices (
    id uuid primary key default gen_random_uuid(),
    student_id uuid references users on delete set null,
    batch_id uuid references batches on delete set null,
    instalment_id uuid references fee_instalments on delete set null,
    is_split_balance boolean not null default false,
    description text not null,
    base_minor bigint not null,
    discount_minor bigint not null default 0,
    discount_label text,
    has_manual_discount boolean not null default false,
    tax_rate_bp integer not null default 0,
    tax_minor bigint not null default 0 check (tax_minor >= 0),
    amount_minor bigint not null,
    currency char(3) not null,
    due_at timestamptz not null,
    status text not null default 'due'
      check (status in ('due', 'processing', 'paid', 'failed', 'refunded', 'waived', 'void')),
    status_reason text,
    payment_id uuid,
    payment_ref text,
    paid_at timestamptz,
    reminder_stage smallint not null default 0,
    created_at timestamptz not null default now(),
    check (discount_minor between 0 and base_minor),
    check (amount_minor = base_minor - discount_minor + tax_minor),
    check (status = 'void' or (status = 'waived') = (amount_minor = 0)),
    check ((status in ('paid', 'refunded')) = (payment_id is not null))
  );
  create unique index invoices_instalment_index on invoices (instalment_id, student_id)
    where not is_split_balance;
  create index invoices_student_index on invoices (student_id, due_at);
  create index invoices_batch_index on invoices (batch_id, due_at, id);
  create index invoices_due_index on invoices (due_at, id);
  create index invoices_status_index on invoices (status, due_at, id);
  create index invoices_unpaid_index on invoices (due_at, id)
    where status in ('due', 'processing', 'failed') and student_id is not null;
  create index invoices_dues_report_index on invoices (batch_id, due_at) include (amount_minor)
    where status in ('due', 'processing', 'failed') and student_id is not null;

  create view unpaid_invoices as
    select * from invoices
    where status in ('due', 'processing', 'failed') and student_id is not null;
`;

const PAYMENT_TABLES = `
  -- One row per payment page. The id is also the payment's id at the gateway.
  create table payment_sessions (
    id text primary key,
    invoice_id uuid not null references invoices on delete cascade,
    amount_minor bigint not null,
    currency char(3) not null,
    status text not null default 'open'
      check (status in ('open', 'processing', 'failed', 'cancelled', 'succeeded')),
    payment_url text not null,
    return_url text not null,
    created_at timestamptz not null,
    next_check_at timestamptz
  );
  create index payment_sessions_invoice_index on payment_sessions (invoice_id);
  create unique index payment_sessions_active_index on payment_sessions (invoice_id)
    where status in ('open', 'processing');
  create index payment_sessions_check_index on payment_sessions (next_check_at)
    where next_check_at is not null;

  -- Unlike a sequence, this counter rolls back with its transaction, so it leaves no gaps.
  create table receipt_counter (
    is_singleton boolean primary key default true check (is_singleton),
    last_number bigint not null default 0
  );
  insert into receipt_counter default values;

  create table payments (
    id uuid primary key default gen_random_uuid(),
    invoice_id uuid not null references invoices on delete cascade,
    session_id text unique,
    method text not null
      check (method in ('card', 'upi', 'online', 'cash', 'cheque', 'bank_transfer')),
    reference text not null,
    amount_minor bigint not null check (amount_minor > 0),
    currency char(3) not null,
    paid_at timestamptz not null,
    receipt_number bigint not null unique,
    receipt jsonb not null
  );
  create index payments_invoice_index on payments (invoice_id);
  create index payments_paid_index on payments (paid_at) include (method, amount_minor);
  create index payments_reference_index on payments (reference);

  create table payment_reviews (
    payment_id uuid primary key references payments on delete cascade,
    reason text not null check (
      reason in ('duplicate', 'after_cancel', 'invoice_changed', 'refund_failed', 'excess_refund')),
    decision text
  );
  create index payment_reviews_open_index on payment_reviews (payment_id) where decision is null;

  create table refund_requests (
    id uuid primary key,
    payment_id uuid not null references payments on delete cascade,
    gateway_refund_id text unique,
    method text not null,
    amount_minor bigint not null check (amount_minor > 0),
    reason text not null,
    status text not null default 'pending' check (status in ('pending', 'succeeded', 'failed')),
    failure_reason text,
    created_at timestamptz not null
  );
  create index refund_requests_payment_index on refund_requests (payment_id);
  create index refund_requests_pending_index on refund_requests (created_at)
    where status = 'pending';

  -- A refund has the id of its request.
  create table refunds (
    id uuid primary key,
    payment_id uuid not null references payments on delete cascade,
    method text not null,
    amount_minor bigint not null check (amount_minor > 0),
    refunded_at timestamptz not null
  );
  create index refunds_payment_index on refunds (payment_id);
  create index refunds_refunded_index on refunds (refunded_at);
`;

// The only way out of the ledger is a cascade from the invoice of an erased student.
const LEDGER_TRIGGERS = `
  create function reject_ledger_change() returns trigger language plpgsql as $$
  begin
    raise exception '% on % is not allowed: the ledger is append-only', tg_op, tg_table_name;
  end $$;

  create trigger payments_append_only before update or truncate on payments
    execute function reject_ledger_change();
  create trigger refunds_append_only before update or truncate on refunds
    execute function reject_ledger_change();
  create trigger payments_cascade_only before delete on payments
    for each row when (pg_trigger_depth() = 0) execute function reject_ledger_change();
  create trigger refunds_cascade_only before delete on refunds
    for each row when (pg_trigger_depth() = 0) execute function reject_ledger_change();
  create trigger invoices_erased_only before delete on invoices
    for each row when (old.student_id is not null) execute function reject_ledger_change();

  create function check_refund_total() returns trigger language plpgsql as $$
  declare
    paid_minor bigint;
  begin
    select amount_minor into paid_minor from payments where id = new.payment_id for no key update;
    if (select sum(amount_minor) from refunds where payment_id = new.payment_id) > paid_minor then
      raise exception 'refunds of payment % exceed its amount_minor', new.payment_id;
    end if;
    return null;
  end $$;

  -- A gateway refund is exempt: its money has already moved, so it must be recorded.
  create trigger refunds_within_payment after insert on refunds
    for each row when (new.method in ('cash', 'cheque', 'bank_transfer'))
    execute function check_refund_total();
`;

export async function up(knex) {
  await knex.raw(INVOICE_TABLES + PAYMENT_TABLES + LEDGER_TRIGGERS);
}

export async function down(knex) {
  await knex.raw(`
    drop view unpaid_invoices;
    drop table refunds, refund_requests, payment_reviews, payments, receipt_counter,
      payment_sessions, invoices, scholarships, fee_instalments, fee_plans;
    drop function check_refund_total, reject_ledger_change;
  `);
}
