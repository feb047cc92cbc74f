import { vesselEndpoints } from '@/contract/vessels';
import { defineRoute } from '@/server/http/route';
import { listVessels } from './queries';

export const vesselRoutes = [
  defineRoute(vesselEndpoints.listVessels, (context, { query }) => listVessels(context, query)),
];
