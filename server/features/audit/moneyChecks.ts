import { sql } from 'drizzle-orm';

const paymentsMatchShares = sql`
  select format('Payment %s (order %s): its shares do not add up to it', id, order_no) as problem
  from payments
    left join (
      select payment_id as id, sum(amount_cents) as amount, sum(refunded_cents) as refunded
      from payment_shares group by payment_id
    ) shares using (id)
  where shares.amount is distinct from amount_cents
    or shares.refunded is distinct from refunded_cents + deferred_refund_cents`;

const paymentsMatchRefunds = sql`
  select format('Payment %s (order %s): its refunds do not add up to it', id, order_no) as problem
  from payments
    left join (
      select payment_id as id,
        sum(amount_cents) filter (where status in ('pending', 'succeeded')) as issued,
        sum(amount_cents) filter (where status = 'deferred') as deferred
      from refunds group by payment_id
    ) totals using (id)
  where coalesce(totals.issued, 0) <> refunded_cents
    or coalesce(totals.deferred, 0) <> deferred_refund_cents`;

const refundsMatchShares = sql`
  select format('Refund %s: its shares do not add up to it', id) as problem
  from refunds
    left join (
      select refund_id as id, sum(amount_cents) as amount from refund_shares group by refund_id
    ) shares using (id)
  where shares.amount is distinct from amount_cents`;

/** Money kept plus money owed is the price of a stay that stands, and zero for any other booking. */
const bookingsMatchMoney = sql`
  select format('Booking %s (order %s, %s): %s cents kept and %s owed for a total of %s',
    id, order_no, status, coalesce(money.kept, 0), owed_cents, total_cents) as problem
  from bookings
    left join (
      select shares.booking_id as id,
        sum(case when returned_at is null then shares.amount_cents else 0 end - shares.refunded_cents) as kept
      from payment_shares shares join payments on payments.id = shares.payment_id
      where charged_at is not null
      group by shares.booking_id
    ) money using (id)
  where coalesce(money.kept, 0) + owed_cents
    <> case when status in ('confirmed', 'active', 'completed') then total_cents else 0 end`;

const holdsHaveOpenPayments = sql`
  select format('Booking %s (order %s) is held without a payment in progress',
    bookings.id, bookings.order_no) as problem
  from bookings join payments on payments.id = bookings.payment_id
  where bookings.status = 'held' and (operation is null or next_check_at is null)`;

const authorizationsHaveRequests = sql`
  select format('Payment %s (order %s) is authorized without a pending request', id, order_no) as problem
  from payments
  where status = 'authorized' and operation is null and not exists (
    select from bookings where bookings.payment_id = payments.id and bookings.status = 'pending_approval'
  )`;

export function listMoneyChecks(now: Date) {
  const nothingIsStuck = sql`
    select format('Payment %s (order %s): %s has been unresolved for over a day', id, order_no, operation) as problem
    from payments
    where operation is not null and operation_started_at < ${now}::timestamptz - interval '1 day'
    union all
    select format('Refund %s has been pending for over a week', id)
    from refunds
    where status = 'pending' and issued_at < ${now}::timestamptz - interval '7 days'`;
  return [
    paymentsMatchShares,
    paymentsMatchRefunds,
    refundsMatchShares,
    bookingsMatchMoney,
    holdsHaveOpenPayments,
    authorizationsHaveRequests,
    nothingIsStuck,
  ];
}
