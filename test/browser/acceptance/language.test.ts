import { expect, test } from '../support';

const SPANISH_TABS = [/Terminales/, /Buques/, /Tráfico/, /Estacionar/, /Cuenta/];

for (const role of ['guest', 'driver']) {
  test(`Spanish relabels a ${role}'s tabs at once and persists after a restart`, async ({
    app,
    page,
    server,
  }) => {
    await app.open('/account', {
      session: role === 'guest' ? undefined : await server.createUser(),
    });
    await page.getByRole('button', { name: 'Settings' }).click();

    await page.getByRole('radio', { name: 'Español' }).click();
    await page.getByRole('button', { name: 'Atrás' }).click();
    await expect(page.getByRole('tab')).toHaveText(SPANISH_TABS);

    await page.reload();
    await expect(page.getByRole('tab')).toHaveText(SPANISH_TABS);
  });
}
