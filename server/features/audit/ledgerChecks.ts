import { sql } from 'drizzle-orm';

// The audit restates in SQL which rows hold a space, so that it shares no code with the writers.

/** Recounts every quarter hour from bookings, offers and closures, and compares each ledger day. */
const ledgerMatchesRows = sql`
  with holds as (
    select zone_id, 1 as spaces, ceil(date_part('epoch', "end") / 900)::int as end_quarter,
      case when extends_booking_id is null
        then floor(date_part('epoch', least(start, checked_in_at)) / 900)
        else ceil(date_part('epoch', start) / 900)
      end::int as start_quarter
    from bookings
    where status in ('held', 'pending_approval', 'confirmed', 'active')
      or (status = 'completed' and not left_early)
    union all
    select offered_zone_id, 1, ceil(date_part('epoch', "end") / 900)::int,
      floor(date_part('epoch', start) / 900)::int
    from waitlist_entries where status = 'offered'
    union all
    select zone_id, spaces, ceil(date_part('epoch', "end") / 900)::int,
      floor(date_part('epoch', start) / 900)::int
    from zone_closures
  ),
  steps as (
    select zone_id, quarter,
      sum(sum(change)) over (partition by zone_id order by quarter)::int as used,
      lead(quarter) over (partition by zone_id order by quarter) as next_quarter
    from holds, lateral (values (start_quarter, spaces), (end_quarter, -spaces)) edge(quarter, change)
    group by zone_id, quarter
  ),
  expected as (
    select zone_id, generate_series(quarter, next_quarter - 1) as quarter, used
    from steps where used <> 0
  ),
  stored as (
    select zone_id, day * 96 + index::int - 1 as quarter, used
    from capacity_days, unnest(counts) with ordinality as entry(used, index)
    where used <> 0
  )
  select format('Zone %s: the ledger differs from its bookings in %s quarter hours of %s UTC',
    zone_id, count(*), date '1970-01-01' + quarter / 96) as problem
  from expected full join stored using (zone_id, quarter)
  where expected.used is distinct from stored.used
  group by zone_id, quarter / 96`;

const peaksMatchCounts = sql`
  select format('Zone %s: the peak of %s UTC differs from its counts',
    zone_id, date '1970-01-01' + day) as problem
  from capacity_days
  where peak <> (select max(used) from unnest(counts) as used)`;

export function listLedgerChecks(now: Date) {
  const noZoneIsOverbooked = sql`
    select distinct format('Zone %s is overbooked on %s UTC', zone_id, date '1970-01-01' + day) as problem
    from capacity_days
      join zones on zones.id = zone_id and peak > total_spaces,
      unnest(counts) with ordinality as entry(used, index)
    where used > total_spaces and (day * 96 + index) * 900 > date_part('epoch', ${now}::timestamptz)`;
  return [ledgerMatchesRows, peaksMatchCounts, noZoneIsOverbooked];
}
