import { expect, expectAccessible, test } from '../support';
import { chooseOption } from '../support/parking';

test('lists only the zones that take both the equipment and the power', async ({
  app,
  page,
  server,
}) => {
  await server.createZone({ name: 'Reefer Yard', sizes: ['reefer53'], power: ['reefer480V'] });
  await server.createZone({ name: 'Unpowered Lot', power: ['none'] });
  await server.createZone({
    name: 'Short Lot',
    sizes: ['chassis40'],
    power: ['none', 'reefer480V'],
  });
  await app.open('/parking', { session: await server.createUser() });

  await chooseOption(page, 'Equipment', '53 ft reefer');
  await chooseOption(page, 'Power', '480 V reefer');

  await expect(page.getByTestId('zone-card')).toHaveText([/^Reefer Yard/]);
  await expectAccessible(page);
});
