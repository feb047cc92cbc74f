import { staffActionEndpoints } from '@/contract/staffActions';
import { staffMemberEndpoints } from '@/contract/staffMembers';
import { baseApi } from './baseApi';
import { defineMutation, definePagedQuery } from './definitions';

const staffApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listStaffMembers: definePagedQuery(build, staffMemberEndpoints.listStaffMembers, ['Staff']),
    appointStaffMember: defineMutation(build, staffMemberEndpoints.appointStaffMember, ['Staff']),
    removeStaffMember: defineMutation(build, staffMemberEndpoints.removeStaffMember, ['Staff']),
    listStaffActions: definePagedQuery(build, staffActionEndpoints.listStaffActions, ['Staff']),
  }),
});

export const {
  useListStaffMembersInfiniteQuery,
  useAppointStaffMemberMutation,
  useRemoveStaffMemberMutation,
  useListStaffActionsInfiniteQuery,
} = staffApi;
