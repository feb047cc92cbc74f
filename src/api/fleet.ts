import { fleetEndpoints } from '@/contract/fleet';
import { baseApi } from './baseApi';
import { defineMutation, defineQuery } from './definitions';

const fleetApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getRoster: defineQuery(build, fleetEndpoints.getRoster, ['Fleet']),
    createRosterDriver: defineMutation(build, fleetEndpoints.createRosterDriver, ['Fleet']),
    updateRosterDriver: defineMutation(build, fleetEndpoints.updateRosterDriver, ['Fleet']),
    deleteRosterDriver: defineMutation(build, fleetEndpoints.deleteRosterDriver, ['Fleet']),
    createRosterTruck: defineMutation(build, fleetEndpoints.createRosterTruck, ['Fleet']),
    updateRosterTruck: defineMutation(build, fleetEndpoints.updateRosterTruck, ['Fleet']),
    deleteRosterTruck: defineMutation(build, fleetEndpoints.deleteRosterTruck, ['Fleet']),
  }),
});

export const {
  useGetRosterQuery,
  useCreateRosterDriverMutation,
  useUpdateRosterDriverMutation,
  useDeleteRosterDriverMutation,
  useCreateRosterTruckMutation,
  useUpdateRosterTruckMutation,
  useDeleteRosterTruckMutation,
} = fleetApi;
