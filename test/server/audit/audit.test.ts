import { expect, test } from 'vitest';
import { postCancellation, queryRows, setUpLot } from '@/test/support/lot';
import { bookStay, SERIES } from '@/test/support/parking';

const { server, driver, zone } = setUpLot();

test.each([
  ['a lost ledger day', 'delete from capacity_days', 'the ledger differs'],
  [
    'a stray ledger count',
    'update capacity_days set counts[90] = 1, peak = 1',
    'the ledger differs',
  ],
  [
    'a moved booking',
    `update bookings set "end" = "end" + interval '1 minute'`,
    'the ledger differs',
  ],
  ['a wrong peak', 'update capacity_days set peak = 0', 'differs from its counts'],
  ['an overbooked zone', 'update zones set total_spaces = 0', 'is overbooked'],
  [
    'a changed payment',
    'update payments set amount_cents = amount_cents + 1',
    'its shares do not add up',
  ],
  ['a lost refund', `update refunds set status = 'cancelled'`, 'its refunds do not add up'],
  ['a changed refund share', 'update refund_shares set amount_cents = 1', /^Refund .* its shares/m],
  [
    'a cancellation without a refund',
    `update bookings set status = 'cancelled'`,
    '1654 cents kept',
  ],
  ['a booking without a charge', 'update payments set charged_at = null', ': 0 cents kept'],
  ['a debt without a return', 'update bookings set owed_cents = 5', '5 owed'],
  ['an abandoned hold', `update bookings set status = 'held'`, 'held without a payment'],
  [
    'an abandoned authorization',
    `update payments set status = 'authorized'`,
    'without a pending request',
  ],
  [
    'an unresolved call',
    `update payments set operation = 'charge', operation_started_at = '2027-05-01'`,
    'unresolved for over a day',
  ],
  [
    'an unresolved refund',
    `update refunds set status = 'pending', issued_at = '2027-05-01'`,
    'pending for over a week',
  ],
])('the audit reports %s', async (_name, corruptingSql, expectedProblem) => {
  const { bookings } = await bookStay(driver, zone, SERIES);
  await postCancellation(driver, bookings[3]);
  await queryRows(server, corruptingSql);

  const problems = await server.findAuditProblems();

  // The fixture requires a clean audit after each test.
  await server.reset();
  expect(problems.join('\n')).toMatch(expectedProblem);
});
