import { fleetEndpoints } from '@/contract/fleet';
import { defineRoute } from '@/server/http/route';
import { createDriver, updateDriver } from './drivers';
import { deleteRosterRow, editRoster, getRoster } from './roster';
import { rosterDrivers, rosterTrucks } from './tables';
import { createTruck, updateTruck } from './trucks';

export const fleetRoutes = [
  defineRoute(fleetEndpoints.getRoster, ({ db }, { user }) => getRoster(db, user.id)),
  defineRoute(fleetEndpoints.createRosterDriver, ({ db }, { user, body }) =>
    editRoster(db, user.id, (tx) => createDriver(tx, user.id, body)),
  ),
  defineRoute(fleetEndpoints.updateRosterDriver, ({ db }, { user, params, body }) =>
    editRoster(db, user.id, (tx) => updateDriver(tx, user.id, params.id, body)),
  ),
  defineRoute(fleetEndpoints.deleteRosterDriver, ({ db }, { user, params }) =>
    deleteRosterRow(db, rosterDrivers, user.id, params.id),
  ),
  defineRoute(fleetEndpoints.createRosterTruck, ({ db }, { user, body }) =>
    editRoster(db, user.id, (tx) => createTruck(tx, user.id, body)),
  ),
  defineRoute(fleetEndpoints.updateRosterTruck, ({ db }, { user, params, body }) =>
    editRoster(db, user.id, (tx) => updateTruck(tx, user.id, params.id, body)),
  ),
  defineRoute(fleetEndpoints.deleteRosterTruck, ({ db }, { user, params }) =>
    deleteRosterRow(db, rosterTrucks, user.id, params.id),
  ),
];
