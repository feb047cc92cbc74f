import { postApproval, postCancellation } from '@/test/support/lot';
import { postCheckout } from '@/test/support/parking';

const FLOW_COUNT = 6;

/** Concurrent checkouts, approvals and refunds, with a record of what the server acknowledged. */
export async function createWorkload(server) {
  const instantZone = await server.createZone({ totalSpaces: 10_000 });
  const approvalZone = await server.createZone({
    name: 'Secure Lot',
    totalSpaces: 10_000,
    mode: 'approval',
  });
  const staff = await server.createUser({ role: 'staff' });
  /** Booking id to the statuses that it may have, given the replies received. */
  const allowedStatuses = new Map();
  let plateCount = 0;

  async function runFlow(target, driver, flowIndex) {
    const client = target.connectAs(driver);
    const isRequest = flowIndex % 3 === 0;
    const checkout = await postCheckout(client, isRequest ? approvalZone : instantZone, {
      plate: `T${++plateCount}`,
    });
    if (checkout.status !== 201) return;
    const [booking] = checkout.body.bookings;
    allowedStatuses.set(booking.id, [booking.status]);
    if (flowIndex % 3 === 1) return;

    const nextStatus = isRequest ? 'confirmed' : 'cancelled';
    allowedStatuses.set(booking.id, [booking.status, nextStatus]);
    const { status } = await (isRequest
      ? postApproval(target.connectAs(staff), booking)
      : postCancellation(client, booking));
    if (status === 200) allowedStatuses.set(booking.id, [nextStatus]);
  }

  return {
    allowedStatuses,
    /** Repeats the flows against `target` while `injectFault` runs. */
    async runDuring(target, injectFault) {
      let isRunning = true;
      const loops = Array.from({ length: FLOW_COUNT }, async (_, flowIndex) => {
        const driver = await server.createUser();
        while (isRunning) {
          await runFlow(target, driver, flowIndex).catch((error) => {
            // fetch rejects with a TypeError when the connection is lost.
            if (!(error instanceof TypeError)) throw error;
          });
        }
      });
      await injectFault().finally(() => (isRunning = false));
      await Promise.all(loops);
    },
  };
}
