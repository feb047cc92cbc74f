import { waitlistEndpoints } from '@/contract/waitlist';
import { defineRoute } from '@/server/http/route';
import { getEntry, listOwnEntries } from './listing';
import { joinWaitlist, leaveWaitlist } from './membership';

export const waitlistRoutes = [
  defineRoute(waitlistEndpoints.listWaitlist, async (context, { user }) => ({
    items: await listOwnEntries(context, user.id),
  })),
  defineRoute(waitlistEndpoints.joinWaitlist, async (context, { user, body }) =>
    getEntry(context, await joinWaitlist(context, user.id, body)),
  ),
  defineRoute(waitlistEndpoints.leaveWaitlist, (context, { user, params }) =>
    leaveWaitlist(context, user.id, params.id),
  ),
];
