import { expect, expectAccessible, test } from '../support';
import { addMeasuredTerminal, getTerminalCard } from '../support/livePort';

test('a guest sees the wait, turn time and update time of a terminal', async ({
  app,
  page,
  server,
}) => {
  await addMeasuredTerminal(server);

  await app.open('/');

  await expect(getTerminalCard(page)).toContainText(
    /15 minPre-gate wait40 minTurn timeUpdated 11:58/,
  );
  await expectAccessible(page);
});
