import { zoneEndpoints } from '@/contract/zones';
import { defineRoute } from '@/server/http/route';
import { listZones } from './catalog';
import { createClosure, liftClosure, listClosures } from './closures';
import { createZone, updateZone } from './editing';
import { getZoneOccupancy } from './occupancy';
import { getZone, toZone } from './queries';
import { getZoneQuote, searchZones } from './search';

export const zoneRoutes = [
  defineRoute(zoneEndpoints.searchZones, async (context, { query }) => ({
    items: await searchZones(context, query),
  })),
  defineRoute(zoneEndpoints.getZone, async ({ db }, { params }) =>
    toZone(await getZone(db, params.id)),
  ),
  defineRoute(zoneEndpoints.getZoneQuote, (context, { params, query }) =>
    getZoneQuote(context, params.id, query),
  ),
  defineRoute(zoneEndpoints.listAllZones, async ({ db }) => ({
    items: (await listZones(db)).map(toZone),
  })),
  defineRoute(zoneEndpoints.createZone, async (context, { user, body }) =>
    toZone(await createZone(context, user.id, body)),
  ),
  defineRoute(zoneEndpoints.updateZone, async (context, { user, params, body }) =>
    toZone(await updateZone(context, user.id, params.id, body)),
  ),
  defineRoute(zoneEndpoints.getZoneOccupancy, (context, { params, query }) =>
    getZoneOccupancy(context, params.id, query.dayCount),
  ),
  defineRoute(zoneEndpoints.listClosures, async (context, { params }) => ({
    items: await listClosures(context, params.id),
  })),
  defineRoute(zoneEndpoints.createClosure, (context, { user, params, body }) =>
    createClosure(context, user.id, params.id, body),
  ),
  defineRoute(zoneEndpoints.liftClosure, (context, { user, params }) =>
    liftClosure(context, user.id, params.id),
  ),
];
