import { setTimeout as delay } from 'node:timers/promises';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { postCancellation } from '@/test/support/lot';
import {
  bookStay,
  getFreeSpaces,
  parsePortTime,
  postCheckout,
  STAY_TOTAL_CENTS,
} from '@/test/support/parking';
import { FCM_DEVICE } from '@/test/support/pushServers';
import { FAULT_SIZES, setUpCluster } from './cluster';
import { startOutageProxy } from './outageProxy';

const { server, services, startProcess } = setUpCluster();

/** Starts a server that reaches the services named by `urlSettings` through outage proxies. */
async function startWithProxies(urlSettings) {
  const { serviceTimeoutMs, outageMs } = FAULT_SIZES;
  const environment = {
    HYPERSWITCH_TIMEOUT_MS: serviceTimeoutMs,
    SMTP_TIMEOUT_MS: serviceTimeoutMs,
    PUSH_TIMEOUT_MS: serviceTimeoutMs,
  };
  const proxies = [];
  for (const [settingName, service] of Object.entries(urlSettings)) {
    const proxy = await startOutageProxy(service.environment[settingName]);
    onTestFinished(proxy.stop);
    proxies.push(proxy);
    environment[settingName] = proxy.url;
  }
  const target = await startProcess(environment);

  return {
    driver: target.connectAs(await server.createUser()),
    zone: await server.createZone(),
    async runDuringOutage(mode, work) {
      for (const proxy of proxies) proxy.setMode(mode);
      const [result] = await Promise.all([work(), delay(outageMs)]);
      for (const proxy of proxies) proxy.setMode('up');
      return result;
    },
    /** Advances the clock until `assertRecovered` passes. */
    async waitForRecovery(assertRecovered) {
      let hour = 12;
      await vi.waitFor(
        async () => {
          await target.setClock(parsePortTime(`2027-05-31 ${++hour}:00`));
          await assertRecovered();
        },
        { interval: 1000, timeout: 30_000 },
      );
    },
  };
}

describe.each(['down', 'hanging'])('while a service is %s', (mode) => {
  test('a checkout stays pending, and then frees its space without a charge', async () => {
    const { driver, zone, runDuringOutage, waitForRecovery } = await startWithProxies({
      HYPERSWITCH_URL: services.hyperswitch,
    });

    const response = await runDuringOutage(mode, () => postCheckout(driver, zone));

    expect(response.body.error.code).toBe('payment_pending');
    await waitForRecovery(async () => expect(await getFreeSpaces(driver, zone)).toBe(1));
    expect(services.hyperswitch.books.listBookEntries()).toEqual([]);
  });

  test('a cancellation succeeds, and its refund follows', async () => {
    const { driver, zone, runDuringOutage, waitForRecovery } = await startWithProxies({
      HYPERSWITCH_URL: services.hyperswitch,
    });
    const { booking } = await bookStay(driver, zone);

    const response = await runDuringOutage(mode, () => postCancellation(driver, booking));

    expect(response.status).toBe(200);
    await waitForRecovery(() =>
      expect(services.hyperswitch.books.listBookEntries()).toMatchObject([
        { refundedCents: STAY_TOTAL_CENTS },
      ]),
    );
  });

  test('a booking succeeds, and its e-mail and push follow', async () => {
    const { driver, zone, runDuringOutage, waitForRecovery } = await startWithProxies({
      SMTP_URL: services.smtp,
      FCM_URL: services.push,
    });
    await driver.put('/me/push-device', FCM_DEVICE);

    const response = await runDuringOutage(mode, () => postCheckout(driver, zone));

    expect(response.status).toBe(201);
    await waitForRecovery(() => {
      expect(services.smtp.received).toHaveLength(1);
      expect(services.push.fcm.messages).toHaveLength(1);
    });
  });
});
