import { addReadings, addTerminal } from '@/test/support/liveData';

/** Adds Pier 300 with a total of 55 minutes, observed two minutes before the test clock. */
export async function addMeasuredTerminal(server) {
  const terminal = await addTerminal(server);
  await addReadings(server, terminal, [['2027-05-31 11:58', 15, 40]]);
  return terminal;
}

export function getTerminalCard(page) {
  return page.getByRole('button', { name: /^Pier 300/ });
}

export function getOfflineBanner(page) {
  return page.getByRole('status').filter({ hasText: 'Offline' });
}
