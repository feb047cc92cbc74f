import { waitlistEndpoints } from '@/contract/waitlist';
import { baseApi } from './baseApi';
import { defineMutation, defineQuery } from './definitions';

const waitlistApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listWaitlist: defineQuery(build, waitlistEndpoints.listWaitlist, ['Waitlist']),
    joinWaitlist: defineMutation(build, waitlistEndpoints.joinWaitlist, ['Waitlist', 'Zones']),
    leaveWaitlist: defineMutation(build, waitlistEndpoints.leaveWaitlist, ['Waitlist', 'Zones']),
  }),
});

export const { useListWaitlistQuery, useJoinWaitlistMutation, useLeaveWaitlistMutation } =
  waitlistApi;
